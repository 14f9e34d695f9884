// Bundles the app for Android and iOS, which catches imports that only a browser accepts,
// and compiles the Android bundle to bytecode, which catches syntax that Hermes does not.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { expoExport, ROOT } from './expo';

const PLATFORMS = ['android', 'ios'];
/** Words from the simulator's panel and from its sensor. */
const SIMULATOR_WORDS = ['Never acknowledges', 'The sensor has no such characteristic'];

const output = join(ROOT, 'App/.expo/phone-bundles');
const wantsSimulator = process.env.EXPO_PUBLIC_SIMULATOR === '1';

/** Hermes's compiler is published for these machines only. */
const COMPILERS: Record<string, string | undefined> = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};
const COMPILER = COMPILERS[`${process.platform} ${process.arch}`];

function compile(compiler: string, bundle: string): void {
  const folder = dirname(createRequire(import.meta.url).resolve('hermes-compiler/package.json'));
  // Optimising takes most of the time, and finds no more errors.
  const options = ['-emit-binary', '-O0', '-w', '-out', `${bundle}.hbc`, bundle];
  execFileSync(join(folder, 'hermesc', compiler), options, { stdio: 'inherit' });
}

expoExport([
  ...PLATFORMS.flatMap((name) => ['--platform', name]),
  '--no-bytecode',
  '--no-minify',
  '--output-dir',
  output,
]);

for (const platform of PLATFORMS) {
  const folder = join(output, '_expo/static/js', platform);
  const bundles = readdirSync(folder).map((file) => join(folder, file));
  const code = bundles.map((bundle) => readFileSync(bundle, 'utf8')).join();
  if (SIMULATOR_WORDS.some((words) => code.includes(words) !== wantsSimulator)) {
    throw new Error(`The ${platform} bundle ${wantsSimulator ? 'lacks' : 'holds'} the simulator.`);
  }
  if (platform === 'android' && COMPILER) bundles.forEach((bundle) => compile(COMPILER, bundle));
}
rmSync(output, { recursive: true });
console.error(
  `The Android and iOS bundles build, ${wantsSimulator ? 'with' : 'without'} the simulator.`,
);
console.error(
  COMPILER
    ? 'The Android bundle compiles to Hermes bytecode.'
    : 'Hermes has no compiler for this machine, so no bytecode was made.',
);
