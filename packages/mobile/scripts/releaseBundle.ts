import { execFile } from 'node:child_process';
import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

export const PLATFORMS = ['android', 'ios'] as const;
export const MAX_BYTECODE_MEGABYTES = 8;

const PACKAGE_DIRECTORY = path.resolve(__dirname, '..');
const WORKSPACE_DIRECTORY = path.resolve(PACKAGE_DIRECTORY, '../..');
const REACT_NATIVE_CLI = path.join(WORKSPACE_DIRECTORY, 'node_modules/react-native/cli.js');
const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runProcess = promisify(execFile);

/** Returns the workspace-relative paths of the `sourcePaths` that are neither product code nor a dependency. */
export function findForbiddenSources(sourcePaths: string[], workspaceDirectory: string): string[] {
  return sourcePaths
    .filter((sourcePath) => path.isAbsolute(sourcePath))
    .map((sourcePath) => path.relative(workspaceDirectory, sourcePath).split(path.sep))
    .filter((segments) => !segments.includes('node_modules'))
    .filter((segments) => segments[0] !== 'packages' || segments.includes('testing'))
    .map((segments) => segments.join('/'));
}

async function validateSources(sourceMapPath: string): Promise<void> {
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8')) as { sources: string[] };
  const forbiddenSources = findForbiddenSources(sources, WORKSPACE_DIRECTORY);
  if (forbiddenSources.length > 0) {
    throw new Error(`The release bundle contains development code: ${forbiddenSources.join(', ')}`);
  }
}

async function compileBytecode(bundlePath: string, bytecodePath: string): Promise<void> {
  const compiler = HERMES_COMPILERS[process.platform];
  if (!compiler) throw new Error(`hermes-compiler has no binary for the platform ${process.platform}`);
  const compilerPath = path.join(WORKSPACE_DIRECTORY, 'node_modules/hermes-compiler/hermesc', compiler);
  await runProcess(compilerPath, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath]);
}

/**
 * Builds dist/<platform>/index.hbc with the Metro and Hermes options of a Gradle release build, and resolves to its
 * size in megabytes. Rejects when the bundle contains development code.
 */
export async function buildReleaseBundle(platform: (typeof PLATFORMS)[number], apiUrl: string): Promise<number> {
  const outputDirectory = path.join(PACKAGE_DIRECTORY, 'dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });

  const options = [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ];
  await runProcess(process.execPath, [REACT_NATIVE_CLI, 'bundle', ...options], {
    cwd: PACKAGE_DIRECTORY,
    env: { ...process.env, PHIN_API_URL: apiUrl },
  });
  await validateSources(sourceMapPath);
  await compileBytecode(bundlePath, bytecodePath);
  return (await stat(bytecodePath)).size / 1e6;
}
