import { buildReleaseBundle, MAX_BYTECODE_MEGABYTES, PLATFORMS } from './releaseBundle';

async function main(): Promise<void> {
  const apiUrl = process.env.PHIN_API_URL;
  if (!apiUrl) {
    console.error("Set PHIN_API_URL to the server's address: PHIN_API_URL=https://api.example.com npm run bundle");
    process.exit(1);
  }

  for (const platform of PLATFORMS) {
    const megabytes = await buildReleaseBundle(platform, apiUrl);
    console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode (limit ${MAX_BYTECODE_MEGABYTES} MB)`);
    if (megabytes > MAX_BYTECODE_MEGABYTES) process.exitCode = 1;
  }
}

void main();
