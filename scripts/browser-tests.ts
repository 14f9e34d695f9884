import { spawnSync } from 'node:child_process';
import { buildWeb } from './build-web';
import { findChromium, PLAYWRIGHT_CLI } from './chromium';
import { ROOT } from './expo';

const env = { ...process.env, CHROMIUM_PATH: findChromium() };
buildWeb();
const { status } = spawnSync(process.execPath, [PLAYWRIGHT_CLI, 'test', ...process.argv.slice(2)], {
  cwd: ROOT,
  env,
  stdio: 'inherit',
});
process.exit(status ?? 1);
