// `npm start` runs this with `exec`, so that no shell keeps npm's signals from the server.
// Windows has no `exec`, and takes the command's second half.
import { setInterval } from 'node:timers';
import './install.js';

// npm cannot pass on a SIGKILL, and a server left behind would keep the port and the data folder.
const npmPid = process.ppid;
setInterval(() => process.ppid !== npmPid && process.kill(process.pid), 100).unref();

await import('tsx');
const { buildWeb } = await import('./build-web.ts');
buildWeb();
await import('../Server/src/main.ts');
