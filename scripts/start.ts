import { buildWeb, WEB_DIR } from './build-web';

buildWeb();
process.env.WEB_DIR ??= WEB_DIR;

// The server runs in this process, so it gets signals first-hand and can leave no orphan.
await import(new URL('../Server/src/main.ts', import.meta.url).href);
