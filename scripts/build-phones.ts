// Bundles the app for Android and iOS, which catches imports that only a browser accepts.
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expoExport, ROOT } from './expo';

const PLATFORMS = ['android', 'ios'];
/** Words from the simulator's panel and from its sensor. */
const SIMULATOR_WORDS = ['Never acknowledges', 'The sensor has no such characteristic'];

const output = join(ROOT, 'App/.expo/phone-bundles');
const wantsSimulator = process.env.EXPO_PUBLIC_SIMULATOR === '1';

// Hermes's compiler is not published for every processor that this may run on.
expoExport([
  ...PLATFORMS.flatMap((name) => ['--platform', name]),
  '--no-bytecode',
  '--no-minify',
  '--output-dir',
  output,
]);

for (const platform of PLATFORMS) {
  const folder = join(output, '_expo/static/js', platform);
  const code = readdirSync(folder)
    .map((file) => readFileSync(join(folder, file), 'utf8'))
    .join();
  if (SIMULATOR_WORDS.some((words) => code.includes(words) !== wantsSimulator)) {
    throw new Error(`The ${platform} bundle ${wantsSimulator ? 'lacks' : 'holds'} the simulator.`);
  }
}
rmSync(output, { recursive: true });
console.error(
  `The Android and iOS bundles build, ${wantsSimulator ? 'with' : 'without'} the simulator.`,
);
