// Bundles the app for Android and iOS, which catches imports that only a browser accepts.
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { expoExport, ROOT } from './expo';

const output = join(ROOT, 'App/.expo/phone-bundles');

// Hermes's compiler is not published for every processor that this may run on.
expoExport(['--platform', 'android', '--platform', 'ios', '--no-bytecode', '--output-dir', output]);
rmSync(output, { recursive: true });
console.error('The Android and iOS bundles build.');
