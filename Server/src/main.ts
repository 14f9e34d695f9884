import { optionsFromEnv, startServer } from './index';

function explain(error: unknown): string {
  const { code, message } = error as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE') return 'This port is in use. Set PORT to another.';
  if (code === 'ECONNREFUSED') return 'Nothing answers at DATABASE_URL. Is PostgreSQL running?';
  return message;
}

try {
  const server = await startServer(optionsFromEnv(process.env));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void server.close().then(() => process.exit(0)));
  }
  console.log(`Insulin Patch Companion is running at ${server.url}`);
} catch (error) {
  console.error(`The server could not start. ${explain(error)}`);
  process.exit(1);
}
