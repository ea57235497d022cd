import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const PRODUCTION_ENTRY_POINT = new URL('../main.ts', import.meta.url);
/** As in `npm start`. */
const HEAP_LIMIT_ARGUMENT = '--max-old-space-size=1024';
const LISTENING_PATTERN = /"API listening at (http:[^"]+)"/;

export interface ServerProcess {
  url: string;
  pid: number;
  /** Sends `signal` and resolves with the exit code once the process has ended. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts the production entry point in its own process, on a free loopback port. The caller must stop it. */
export async function startServerProcess(
  environment: Record<string, string> & { DATABASE_URL: string },
  entryPoint = PRODUCTION_ENTRY_POINT,
): Promise<ServerProcess> {
  const loaderArguments = entryPoint.pathname.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [HEAP_LIMIT_ARGUMENT, ...loaderArguments, fileURLToPath(entryPoint)], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      AUTH_SECRET: 'test-secret-of-at-least-32-characters',
      // Required at start-up, but contacted only to send mail. A test that sends mail passes its own server.
      SMTP_URL: 'smtp://127.0.0.1:1',
      MAIL_FROM: 'Phin <no-reply@phin.test>',
      RATE_LIMIT_PER_MINUTE: '100000000',
      ...environment,
    },
  });
  const exit = once(child, 'exit');
  const outputLines = createInterface({ input: child.stdout });

  for await (const line of outputLines) {
    const url = LISTENING_PATTERN.exec(line)?.[1];
    if (url === undefined || child.pid === undefined) continue;
    outputLines.close();
    // Discards the rest of the log, so that a full pipe never blocks the server.
    child.stdout.resume();
    return {
      url,
      pid: child.pid,
      async stop(signal = 'SIGKILL') {
        child.kill(signal);
        await exit;
        return child.exitCode;
      },
    };
  }
  throw new Error('The server process exited before it listened');
}
