import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { listPatches } from '../../../scripts/patches.js';
import { installPhone } from './fake-phone';

const require = createRequire(import.meta.url);
const APP = fileURLToPath(new URL('../..', import.meta.url));
const read = (path: string) => readFileSync(`${APP}/${path}`, 'utf8');

/** What Expo hands to Gradle or CocoaPods. */
async function autolink(platform: 'android' | 'apple') {
  const command = [require.resolve('expo/bin/autolinking'), 'resolve', '-p', platform, '--json'];
  const { stdout } = await promisify(execFile)(process.execPath, command, { cwd: APP });
  const { configuration, modules } = JSON.parse(stdout);
  const find = (name: string) =>
    modules.find(({ packageName }: { packageName: string }) => packageName === name);
  return { configuration, find };
}

describe('the Android build', () => {
  it('compiles every patched library from its patched source, and links our module', async () => {
    const { configuration, find } = await autolink('android');
    const patches = listPatches();
    expect(patches.map(({ library }) => library)).toEqual(['expo-audio', 'expo-notifications']);
    for (const { library, version, file, isApplied } of patches) {
      expect(isApplied, `${library} is not patched: run npm install`).toBe(true);
      const { packageVersion, projects } = find(library);
      expect(packageVersion).toBe(version);
      expect(projects[0].sourceDir.endsWith(`${file.split('/src/')[0]}`)).toBe(true);
      expect(configuration.buildFromSource).toContain(projects[0].name);
    }
    expect(find('alarm-support').projects[0].modules).toHaveLength(1);
  });

  it('A7: after a restart, starts the task that the app registers, as the library expects', async () => {
    const source = read(
      'modules/alarm-support/android/src/main/java/expo/modules/alarmsupport/RestartReceiver.kt',
    );
    const service = /setClassName\(context, "(.+)"\)/.exec(source)![1]!.replaceAll('.', '/');
    const library = '../node_modules/react-native-background-actions/android/src/main/java';
    const reader = [service, service.replace(/\w+$/, 'BackgroundTaskOptions')]
      .map((name) => read(`${library}/${name}.java`))
      .join();
    const extras = [...source.matchAll(/Extra\("(\w+)"/g)].map(([, name]) => name);
    expect(extras).toHaveLength(5);
    for (const name of extras) expect(reader).toMatch(new RegExp(`extras\\.get\\w+\\("${name}"`));

    const phone = installPhone('android');
    await import('@/services/background.service');
    expect([...phone.tasks.keys()]).toEqual([/"taskName", "(\w+)"/.exec(source)![1]]);
  });
});

it('the iOS build stops under the iOS 27 SDK, and names the Xcode that works', async () => {
  expect((await autolink('apple')).find('alarm-support').pods).toMatchObject([
    { podName: 'AlarmSupport' },
  ]);
  expect(read('modules/alarm-support/ios/AlarmSupport.podspec')).toContain("'*.{m,swift}'");
  expect(read('modules/alarm-support/ios/XcodeCheck.m')).toMatch(
    /^#if __IPHONE_OS_VERSION_MAX_ALLOWED >= 270000\n#error "Build with Xcode 26\./m,
  );
});
