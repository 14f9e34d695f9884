import { readdirSync } from 'node:fs';
import { expect } from '@playwright/test';
import { ROOT, test } from './commands';

test(
  'npm start ends on any signal, and starts again at once',
  { tag: '@quick' },
  async ({ folder, start, request }) => {
    let port = '0';
    async function signal(whom: 'npm' | 'group', name: NodeJS.Signals) {
      const { url, pid, ended } = await start(ROOT, ['npm', 'start'], { PORT: port });
      port = new URL(url).port;
      expect(await (await request.get(url)).text()).toContain('id="root"');
      process.kill(whom === 'npm' ? pid : -pid, name);
      return { code: await ended, left: readdirSync(folder) };
    }

    expect((await signal('group', 'SIGKILL')).left).toContain('lock');
    expect(await signal('npm', 'SIGTERM')).toEqual({ code: 0, left: ['postgres'] });
    // As Ctrl-C does.
    expect(await signal('group', 'SIGINT')).toEqual({ code: 0, left: ['postgres'] });
    expect(await signal('npm', 'SIGKILL')).toEqual({ code: null, left: ['postgres'] });
  },
);
