import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { Language, Parser } from 'web-tree-sitter';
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

const languages = new Map<string, Language>();

async function parse(path: string, source = read(path)) {
  await Parser.init();
  const grammar = `tree-sitter-wasms/out/tree-sitter-${path.endsWith('.kt') ? 'kotlin' : 'swift'}.wasm`;
  if (!languages.has(grammar))
    languages.set(grammar, await Language.load(require.resolve(grammar)));
  return new Parser().setLanguage(languages.get(grammar)!).parse(source)!.rootNode;
}

const OWN_FILES = readdirSync(`${APP}/modules`, { recursive: true, encoding: 'utf8' })
  .filter((name) => /\.(kt|swift)$/.test(name) && !/\bbuild\b/.test(name))
  .map((name) => `modules/${name}`);
const PATCHED_FILES = new Set(listPatches().map(({ file }) => `../${file}`));
const ownFile = (name: string) => OWN_FILES.find((path) => path.endsWith(name))!;

describe('the Kotlin and Swift', () => {
  it.each([...OWN_FILES, ...PATCHED_FILES])(
    '%s parses, and would not with a bracket gone',
    async (path) => {
      expect((await parse(path)).hasError).toBe(false);
      expect((await parse(path, read(path).replace(') {', ' {'))).hasError).toBe(true);
    },
  );

  it.each(['kt', 'swift'])(
    'AlarmSupportModule.%s has the functions that TypeScript declares',
    async (ending) => {
      const declared = [
        ...read('src/services/alarm-support.ts').matchAll(/^ {2}(\w+)\(.*\): (Promise)?/gm),
      ].map(([, name, isAsync]) => `${isAsync ? 'Async' : ''}Function("${name}")`);
      const defined = (await parse(ownFile(`AlarmSupportModule.${ending}`)))
        .descendantsOfType('call_expression')
        .flatMap((call) => /^(Name|Function|AsyncFunction)\("\w+"\)/.exec(call!.text)?.[0] ?? []);
      expect(new Set(defined)).toEqual(new Set(['Name("AlarmSupport")', ...declared]));
    },
  );

  it('the restart receiver returns at once in a development build', async () => {
    const [body] = (await parse(ownFile('RestartReceiver.kt'))).descendantsOfType('statements');
    expect(body!.firstNamedChild!.text).toMatch(/^if .*FLAG_DEBUGGABLE\) != 0\) return\b/);
  });
});

describe('the Android build', () => {
  it('compiles every patched library from its patched source, and links our module', async () => {
    const { configuration, find } = await autolink('android');
    const patches = listPatches();
    expect(new Set(patches.map(({ library }) => library))).toEqual(
      new Set(['expo-audio', 'expo-notifications']),
    );
    for (const { library, version, file, isApplied } of patches) {
      expect(isApplied, `${library} is not patched: run npm install`).toBe(true);
      const { packageVersion, projects } = find(library);
      expect(packageVersion).toBe(version);
      expect(projects[0].sourceDir.endsWith(`${file.split('/src/')[0]}`)).toBe(true);
      expect(configuration.buildFromSource).toContain(projects[0].name);
    }
    expect(find('alarm-support').projects[0].modules).toHaveLength(1);
  });

  it('A6: books no notification by the date', () => {
    const scheduler = read(
      '../node_modules/expo-notifications/android/src/main/java/expo/modules/notifications/service/delegates/ExpoSchedulingDelegate.kt',
    );
    expect(new Set(scheduler.match(/\w+_WAKEUP/g))).toEqual(new Set(['ELAPSED_REALTIME_WAKEUP']));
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
