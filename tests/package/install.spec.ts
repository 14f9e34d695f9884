import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, giveBolus, patientWithPatch, readLedger } from '../../App/e2e/support';
import { ROOT, run, test } from './commands';

const { name, version } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));

async function pack(checkout: string, folder: string) {
  await run(checkout, 'npm', ['pack', '--pack-destination', folder]);
  return join(folder, `${name}-${version}.tgz`);
}

/** Each gives what `npm install` is told to install. A clone holds only what is committed. */
const SOURCES = {
  checkout: (folder: string) => pack(ROOT, folder),
  async clone(folder: string) {
    await run(folder, 'git', ['clone', '--quiet', ROOT, 'clone']);
    return pack(join(folder, 'clone'), folder);
  },
  git: async () => `git+${pathToFileURL(ROOT).href.replace(/\/$/, '')}`,
};

const INSTALLS = [
  { title: 'the tarball, installed globally', source: 'checkout', global: true, tag: '@quick' },
  { title: 'a fresh clone’s tarball, installed locally', source: 'clone', global: false },
  { title: 'a git URL, installed locally', source: 'git', global: false },
  { title: 'a git URL, installed globally', source: 'git', global: true },
] as const;

async function install(folder: string, spec: string, global: boolean) {
  writeFileSync(join(folder, 'package.json'), '{}');
  await run(folder, 'npm', ['install', spec, ...(global ? ['-g', '--prefix', folder] : [])]);
  const modules = join(folder, global ? 'lib/node_modules' : 'node_modules');
  return {
    command: join(global ? join(folder, 'bin') : join(modules, '.bin'), name),
    home: join(modules, name),
    modules,
  };
}

for (const { title, source, global, ...details } of INSTALLS) {
  test(
    `${title}, delivers a bolus and resets a password`,
    details,
    async ({ folder, start, browser, request }) => {
      const spec = await SOURCES[source](folder);
      const { command, home, modules } = await install(folder, spec, global);
      expect(readdirSync(modules).filter((entry) => !entry.startsWith('.'))).toEqual([name]);
      expect(readdirSync(home)).not.toContain('node_modules');
      expect(readdirSync(join(home, 'Server'))).toEqual(['dist', 'migrations']);
      const licences = readFileSync(join(home, 'Server/dist/THIRD-PARTY-LICENSES.txt'), 'utf8');
      expect(licences).toMatch(/^=== hono .*\n\nMIT License/m);
      expect(await run(folder, command, ['--version'])).toBe(version);
      expect(await run(folder, command, ['--help'])).toContain('DATABASE_URL');
      await expect(run(folder, command, ['--port'])).rejects.toMatchObject({ code: 2 });

      const server = await start(folder, [command]);
      const page = await browser.newPage({ baseURL: server.url });
      const missing: string[] = [];
      page.on('response', (reply) => reply.status() === 404 && missing.push(reply.url()));
      const { email } = await patientWithPatch(page, ['patch']);
      await giveBolus(page, { carbs: '10' });
      expect((await readLedger(page)).bolusU).toBe(1);
      expect(missing).toEqual([]);
      await page.close();

      const password = 'a password from the operator';
      const reset = () => run(folder, command, ['reset-password', email], `${password}\r\n`);
      await expect(reset()).rejects.toThrow('Stop it, run this command again');
      process.kill(server.pid);
      expect(await server.ended).toBe(0);
      await reset();
      const { url } = await start(folder, [command]);
      const login = await request.post(`${url}/auth/login`, { data: { email, password } });
      expect(login.status()).toBe(200);
    },
  );
}
