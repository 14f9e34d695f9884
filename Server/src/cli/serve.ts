import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { optionsFromEnv, startServer } from '../index';

const BROWSER_BUILD = fileURLToPath(new URL('../../../App/dist', import.meta.url));

export async function serve(): Promise<void> {
  const options = optionsFromEnv(process.env);
  if (existsSync(BROWSER_BUILD)) options.webDir ??= BROWSER_BUILD;
  const server = await startServer(options);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void server.close().then(() => process.exit(0)));
  }
  console.log(`Insulin Patch Companion is running at ${server.url}`);
}
