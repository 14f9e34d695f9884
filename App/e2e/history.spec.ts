import { HOUR_MS } from '@companion/core';
import { EXAMPLE_THERAPY } from '@companion/simulator/testing';
import type { Page } from '@playwright/test';
import {
  ago,
  DAY_MS,
  iso,
  MINUTE_MS,
  patientWith,
  publish,
  radio,
  reading,
  recentEvents,
  record,
  rows,
  sheet,
} from './history-support';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  newUser,
  openTab,
  part,
  screenshots,
  seedAccount,
  seedCaregiver,
  seedPatient,
  test,
  text,
} from './support';

/** The list reuses its rows, so their order in the page is not their order on screen. */
async function topToBottom(page: Page) {
  const all = await page.getByTestId(/^(event|run)-/).evaluateAll((found: HTMLElement[]) =>
    found.map((row) => ({
      id: row.dataset.testid!,
      words: row.textContent,
      top: row.getBoundingClientRect().top,
    })),
  );
  return all.sort((a, b) => a.top - b.top);
}

/**
 * Reads carb rows numbered by their grams, from one number to another in either direction, and
 * scrolls as a reader would. Gives the number reached before a row was jumped over.
 */
function readInOrder(page: Page, from: number, to: number) {
  return page.getByTestId('history-list').evaluate(
    async (list, [first, last]) => {
      const scroller = [list, ...list.querySelectorAll('div')].find(
        (element) => getComputedStyle(element).overflowY === 'auto',
      )!;
      const step = Math.sign(last - first);
      let next = first;
      for (let found = false; next !== last;) {
        await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));
        const edges = scroller.getBoundingClientRect();
        /** Each row's distance from the edge at which rows leave the screen. */
        const distances = new Map<number, number>();
        for (const row of list.querySelectorAll('[data-testid=event-carb]')) {
          const { top, bottom } = row.getBoundingClientRect();
          const index = Math.round(100 * parseFloat(row.lastElementChild!.textContent));
          if (bottom <= edges.top || top >= edges.bottom) continue;
          distances.set(index, step > 0 ? top - edges.top : edges.bottom - bottom);
        }
        found ||= distances.has(first);
        if (!found) {
          const [[index, px] = [first, 0]] = distances;
          scroller.scrollTop += (first - index) * 69 + px * step - 100 * step;
          continue;
        }
        // An unread row that has left the screen was jumped over. One not yet drawn is waited for.
        if ([...distances].some(([index, px]) => (index - next) * step > 0 && px <= 0)) break;
        while (next !== last && distances.has(next)) next += step;
        scroller.scrollTop += step * Math.max(0, (distances.get(next - step) ?? 0) - 100);
      }
      return next;
    },
    [from, to] as const,
  );
}

test('History lists every type newest first, filters them and opens their detail', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 1400 });
  await patientWith(page, recentEvents());
  await openTab(page, 'History');
  await expect(rows(page, 'device')).toBeVisible();
  const listed = (await topToBottom(page)).filter(({ id }) => !id.endsWith('glucose'));
  expect(listed.map(({ id }) => id.replace('event-', '')).join(' ')).toBe(
    'bolus carb exercise basalSpan tempBasal alarm bolus device',
  );
  const log = (await button(page, 'Log carbs or exercise').boundingBox())!;
  const list = (await page.getByTestId('history-list').boundingBox())!;
  expect(log.y + log.height, 'The Log button covers no row').toBeLessThanOrEqual(list.y);
  await expectAccessible(page, 'History');
  await screenshots(page, 'history');

  await radio(page, 'Bolus').click();
  await expect(page.getByTestId(/^event-/)).toHaveText([
    /Cancelled2\.50 U/,
    /Outcome unknown, unconfirmed.*up to 2\.00 U/,
  ]);
  await rows(page, 'bolus').first().click();
  const detail = sheet(page, 'Bolus');
  await expect(detail).toContainText('Suggested6.50 URequested6.00 UDelivered2.50 U');
  await expect(detail).toContainText('6.00 U60 g ÷ 10');
  await expect(detail).toContainText('+ 1.00 U(230 − 180) ÷ 50');
  await expect(detail).toContainText(/Active( insulin)?− 0\.50 U/);
  await expect(detail.getByRole('button')).toHaveAccessibleName('Close');
  await screenshots(page, 'bolus-detail');
});

test('History scrolls on by itself past what it holds and back, and skips no event', async ({
  page,
}) => {
  const nowMs = Date.now();
  const entries = Array.from({ length: 6300 }, (_, index) =>
    record('carb', { grams: index / 100, takenAt: iso(nowMs - (index + 1) * 2 * MINUTE_MS) }),
  );
  await page.setViewportSize({ width: 390, height: 1400 });
  await patientWith(page, entries);
  await openTab(page, 'History');
  await expect(rows(page, 'carb').first()).toBeVisible();
  expect(await readInOrder(page, 0, 450)).toBe(450);
  expect(await readInOrder(page, 5850, 6300)).toBe(6300);
  expect(await readInOrder(page, 5750, 5350)).toBe(5350);

  const inView = (grams: string) => rows(page, 'carb').getByText(grams, { exact: true });
  // A fling reaches the top of what is held before the newer page has been added.
  await page.getByTestId('history-list').evaluate((list) => {
    for (const element of [list, ...list.querySelectorAll('div')]) element.scrollTop = 0;
  });
  await expect(inView('50.99 g')).toBeAttached();
  await expect(inView('51.1 g')).toBeInViewport();

  await openTab(page, 'Home');
  await openTab(page, 'History');
  await expect(inView('51.1 g')).toBeInViewport();
  await openTab(page, 'History');
  await expect(inView('0 g')).toBeInViewport();
});

test('All folds sensor readings into rows that open, and a doubtful reading says so', async ({
  page,
}) => {
  const noonMs = new Date().setHours(-12, 0, 0, 0);
  const at = (minutes: number) => noonMs + minutes * MINUTE_MS;
  const result = { valueMgdl: 480, trend: 'flat', source: 'meter', takenAt: iso(at(-5)) };
  const meal = record('carb', { grams: 20, takenAt: iso(at(150)) });
  const patient = await patientWith(page, [
    ...Array.from({ length: 48 }, (_, index) => {
      const [startedAt, endedAt] = [index, index + 1].map((half) => iso(at(30 * half - 36 * 60)));
      return record('basalSpan', { startedAt, endedAt, rateUph: 1, deliveredU: 0.5 });
    }),
    reading(at(-24 * 60), 10),
    reading(at(-23 * 60), 700),
    ...Array.from({ length: 24 }, (_, index) => reading(at(index * 5), 100 + index)),
    record('injection', { doseU: 4, takenAt: iso(at(62)) }),
    record('glucose', { ...result, flag: 'temperature', ageUnsure: true }),
  ]);
  await openTab(page, 'History');
  await expect
    .poll(async () => (await topToBottom(page)).map(({ words }) => words))
    .toEqual([
      '11 sensor readings13:05–13:55113–123mg/dL',
      'Injection13:024.00 U',
      '13 sensor readings12:00–13:00100–112mg/dL',
      'Glucose11:55 · Meter · Too hot or cold · Time unsure480 mg/dL',
      'BasalAll day24.00 U',
      '2 sensor readings12:00–13:00LOW–HIGH',
    ]);
  await rows(page, 'glucose').click();
  await expect(sheet(page, 'Glucose')).toContainText(/may be wrong.*older than the time shown/);
  await button(page, 'Close').click();
  await button(page, /^11 sensor readings/).click();
  await expect(rows(page, 'glucose').getByText('123 mg/dL')).toBeInViewport();

  await test.step('another phone adds an entry above the open fold, then deletes it', async () => {
    await patient.push([meal]);
    await expect(rows(page, 'carb')).toBeVisible();
    await expect(rows(page, 'glucose').getByText('123 mg/dL')).toBeInViewport();
    await rows(page, 'carb').click();
    await expect(button(page, 'Edit')).toBeVisible();
    await patient.push([{ ...meal, deleted: true, updatedAt: ago(0) }]);
    await expect(sheet(page, 'Carbs')).toContainText('This entry was deleted on another device.');
    await button(page, 'Close').click();
  });

  await test.step('C14: an injection has its filter, and can be deleted', async () => {
    await radio(page, 'Injections').click();
    await rows(page, 'injection').click();
    await expect(button(page, 'Edit')).toBeVisible();
    await button(page, /^Delete/).click();
    await button(page.getByRole('dialog', { name: /^Delete/ }), /^Delete/).click();
    await expect(text(page, 'No events yet')).toBeVisible();
  });
});

test('each change of a program, a setting or a patch is an event, and a rejected record says why', async ({
  page,
}) => {
  await seedPatient(page, {
    devices: ['patch'],
    sinceMs: HOUR_MS,
    async prepare({ engine: { basal, settings, records, pump }, time }) {
      const form = (name: string, rate: string) => ({ name, segments: [{ startMinute: 0, rate }] });
      await time.advance(10 * MINUTE_MS);
      await time.until(basal.saveProgram(form('Everyday', '1'), basal.programs()[0]!.id));
      await time.advance(10 * MINUTE_MS);
      await basal.saveProgram(form('Sport', '0.5'), 'sport');
      await time.advance(MINUTE_MS);
      await time.until(basal.activate('sport'));
      await time.advance(10 * MINUTE_MS);
      settings.saveTherapy({ ...EXAMPLE_THERAPY, carbRatio: '12' });
      await time.advance(20 * MINUTE_MS);
      await time.until(pump.removePatch());
      const meal = records.put('carb', 'meal', { grams: 20, takenAt: iso(time.clock.wallMs()) });
      records.markSent([{ record: meal, rejected: 'data.takenAt: Invalid input' }]);
    },
  });
  await openTab(page, 'History');
  await expect(button(page, /^Patch removed/)).toBeVisible();
  await rows(page, 'carb').click();
  await expect(sheet(page, 'Carbs')).toContainText('It is saved on this phone only.');
  await expect(sheet(page, 'Carbs')).not.toContainText('Invalid');
  await button(page, 'Close').click();
  await radio(page, 'Programs and settings').click();
  await expect(rows(page, 'therapyChange')).toHaveCount(7);
  await expect(rows(page, 'basalProgram')).toHaveCount(0);
  expect((await topToBottom(page)).slice(0, 4).map(({ words }) => words)).toEqual(
    [
      /^Settings changed.*Carb ratio 10 → 12/,
      /started.*Sport/,
      /created.*Sport/,
      /edited.*Everyday/,
    ].map((words) => expect.stringMatching(words)),
  );
  await screenshots(page, 'history-changes');
  await button(page, /^Basal program edited/).click();
  await expect(sheet(page, 'Basal program edited')).toContainText('1.00 U/hDaily total24.00 U');
});

test('Acceptance 7: a caregiver who enters the code sees the history read-only, with no Bluetooth prompt', async ({
  page,
  context,
}) => {
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'bluetooth', {
      get() {
        throw new Error('Bluetooth was asked for');
      },
    });
  });
  const caregiver = await seedCaregiver(page, [], { unit: 'mmol/L' });
  const api = await seedAccount(newUser('patient'));
  await publish(api, 410, 200, { target: { targetLow: 90, targetHigh: 198 } });
  const older = Array.from({ length: 700 }, (_, index) =>
    reading(Date.now() - 2 * DAY_MS - index * 5 * MINUTE_MS, 108),
  );
  const recent = recentEvents();
  await api.push([...recent, ...older, record('injection', { doseU: 4, takenAt: ago(10) })]);
  const share = await api.send<{ id: string; code: string }>('POST', '/shares', {
    inviteEmail: caregiver.email,
  });

  await field(page, 'Enter invite code').fill(share.code);
  await button(page, 'Link patient').click();
  await expect(part(page, 'glucose')).toContainText('22.8');
  await openTab(page, 'History');
  await expect(rows(page, 'carb')).toContainText('60 g');
  await expect(rows(page, 'injection')).toContainText('4.00 U');
  const watched = page.getByTestId('watched-patient').filter({ visible: true });
  await expect(watched).toHaveText(/Test patient.*Read-only.*Stale.*Last reading 3 h 20 min ago/);
  await expect(button(page, 'Log carbs or exercise')).toHaveCount(0);
  await expect(text(page, /Bluetooth/)).toHaveCount(0);
  await screenshots(page, 'caregiver-history');
  await rows(page, 'carb').click();
  await expect(sheet(page, 'Carbs').getByRole('button')).toHaveAccessibleName('Close');
  const meal = recent.find(({ type }) => type === 'carb');
  await api.push([{ ...meal, deleted: true, updatedAt: ago(0) }]);
  await publish(api, 410, 200, { target: { targetLow: 90, targetHigh: 198 } });
  await expect(sheet(page, 'Carbs')).toContainText('The patient has moved or deleted this entry.');
  await button(page, 'Close').click();

  await openTab(page, 'Trends');
  await expect(page.getByTestId('average-glucose')).toContainText('10.0mmol/L');
  await expect(page.getByTestId('time-in-range')).toHaveText(/25%Target range\s5\.0–11\.0 mmol\/L/);
  await expect(page.getByTestId('daily-dose')).toContainText('6.50 UIncludes 4.00 U by injection');

  await test.step('offline, it says what is missing', async () => {
    await context.setOffline(true);
    await radio(page, 'Period').click();
    await expect(text(page, 'Some records are missing')).toBeVisible();
    await screenshots(page, 'caregiver-offline');
    await context.setOffline(false);
    await expect(text(page, 'Some records are missing')).toBeHidden();
    await expect(page.getByTestId('average-glucose')).toContainText('6.0mmol/L');
  });

  await test.step('S2: revoking clears the screen and the phone', async () => {
    await api.send('DELETE', `/shares/${share.id}`);
    await expect(heading(page, 'Test patient: access removed')).toBeVisible();
    await expect(page.getByTestId('trend-chart')).toHaveCount(0);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('valueMgdl');
  });
});

test('a covered History draws and asks for nothing, so the screen over it opens', async ({
  page,
}) => {
  await seedPatient(page, { days: 14 });
  await openTab(page, 'Trends');
  await expect(page.getByTestId('trend-chart')).toBeVisible();
  await openTab(page, 'History');
  await expect(rows(page, 'carb').or(rows(page, 'glucose')).first()).toBeVisible();
  await openTab(page, 'Home');
  await button(page, 'Settings').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  await expect(page.getByTestId(/^(event-|trend-chart)/)).toHaveCount(0);
  await openTab(page, 'History');
  await expect(rows(page, 'carb').or(rows(page, 'glucose')).first()).toBeVisible();
});

test('with the server down, a caregiver sees Home’s readings in Trends, and which namesake’s they are', async ({
  page,
  context,
}) => {
  const namesakes = await Promise.all([1, 2].map(() => seedAccount(newUser('patient'))));
  const trace = [140, 120, 100].map((valueMgdl, at) => ({
    valueMgdl,
    ageMs: (3 - at) * 5 * MINUTE_MS,
  }));
  const patient = namesakes[0]!;
  await publish(patient, 100, 5, { trace });
  await seedCaregiver(page, namesakes);
  await page.getByRole('radio', { name: patient.email }).click();
  await expect(text(page, /^100/).first()).toBeVisible();
  await context.setOffline(true);
  for (const tab of ['History', 'Trends'] as const) {
    await openTab(page, tab);
    await screenshots(page, `namesake-${tab}`);
  }
  const whose = `Test patient (${patient.email})`;
  await expect(page.getByTestId('watched-patient')).toContainText([whose, whose]);
  await expect(page.getByTestId('average-glucose')).toContainText('120mg/dL');
  await expect(text(page, 'Last reading 5 min ago').first()).toBeVisible();
  await expect(text(page, 'Some records are missing').first()).toBeVisible();
});
