import type { Page } from '@playwright/test';
import {
  apiFor,
  DAY_MS,
  iso,
  MINUTE_MS,
  radio,
  reading,
  record,
  rows,
  sheet,
} from './history-support';
import {
  button,
  expect,
  expectAccessible,
  expectFits,
  field,
  heading,
  openTab,
  registerCaregiver,
  registerPatient,
  screenshots,
  test,
  text,
  useLargeText,
} from './support';

const ago = (minutes: number) => iso(Date.now() - minutes * MINUTE_MS);

/** One of each kind of event in the last hours, and two runs of readings with a gap between. */
function recentEvents() {
  const calculation = { carbsU: 6, correctionU: 1, activeU: 0.5 };
  const therapy = { carbRatio: 10, sensitivity: 50, targetHigh: 180 };
  const bolus = { carbsG: 60, glucoseMgdl: 230, suggestedU: 6.5, requestedU: 6 };
  return [
    record('bolus', {
      ...bolus,
      calculation: { ...calculation, ...therapy },
      deliveredU: 2.5,
      state: 'cancelled',
      createdAt: ago(30),
    }),
    record('carb', { grams: 60, takenAt: ago(31) }),
    record('exercise', { minutes: 45, intensity: 'mid', startedAt: ago(90) }),
    record('basalSpan', { startedAt: ago(120), endedAt: ago(90), rateUph: 1, deliveredU: 0.5 }),
    record('tempBasal', { percent: 50, durationMin: 60, startedAt: ago(180), state: 'completed' }),
    record('bolus', {
      suggestedU: 0,
      requestedU: 2,
      deliveredU: 0,
      state: 'failed',
      failure: 'patchRemoved',
      unconfirmed: true,
      createdAt: ago(700),
    }),
    record('alarm', {
      level: 'caution',
      code: 'glucose_low',
      message: 'Glucose is 60 mg/dL.',
      valueMgdl: 60,
      raisedAt: ago(600),
      acknowledgedAt: ago(599),
      endedAt: ago(585),
    }),
    record('device', { kind: 'meter', serial: 'SIM-M1', pairedAt: ago(800), state: 'removed' }),
    reading(Date.now() - 600 * MINUTE_MS, 60),
    reading(Date.now() - 585 * MINUTE_MS, 70),
    reading(Date.now() - 215 * MINUTE_MS, 180),
    reading(Date.now() - 200 * MINUTE_MS, 410),
  ];
}

async function patientWith(page: Page, records: object[]) {
  const patient = await registerPatient(page);
  await (await apiFor(page, patient)).push(records);
  await page.reload();
}

/** The width in pixels of each drawn piece of the glucose line. */
function drawnRuns(page: Page) {
  return page.getByTestId('glucose-line').evaluate((line) => {
    const paths = [...line.querySelectorAll('path')];
    const drawn = paths.filter((path) => path.getAttribute('stroke') !== 'transparent');
    return drawn.map((path) => Math.round(path.getBBox().width)).filter((width) => width > 0);
  });
}

test('Acceptance 2: with no data, Trends and History show their empty messages', async ({
  page,
}) => {
  await registerPatient(page);
  await openTab(page, 'Trends');
  await expect(text(page, 'No data in this period')).toBeVisible();
  await screenshots(page, 'trends-empty');
  await openTab(page, 'History');
  await expect(text(page, 'No events yet')).toBeVisible();
  await screenshots(page, 'history-empty');
});

test('Trends sums up a day or a chosen period, and leaves gaps as gaps', async ({ page }) => {
  const old = ['2024-03-01T12:00Z', '2024-03-02T12:00Z'].map((at) => Date.parse(at));
  await patientWith(page, [
    ...recentEvents(),
    reading(old[0]! - 9 * DAY_MS, 300),
    ...old.flatMap((atMs) => [
      reading(atMs, 90),
      record('carb', { grams: 50, takenAt: iso(atMs) }),
    ]),
  ]);
  await openTab(page, 'Trends');
  await expect(page.getByTestId('average-glucose')).toHaveText(/180mg\/dL.*cover 3%/);
  await expect(page.getByTestId('time-in-range')).toHaveText(/50%Standard range\s70–180 mg\/dL/);
  await expect(page.getByTestId('daily-dose')).toHaveText(
    /3\.00UBasal0\.50 UBolus2\.50 U.*up to 2\.00 U unconfirmed/,
  );
  await expect(page.getByTestId('daily-carbs')).toContainText('60g');
  await expect(page.getByTestId('daily-exercise')).toContainText('45min');
  await expect(page.getByRole('img', { name: /Lowest 60, highest 410 mg\/dL/ })).toBeVisible();
  const runs = await drawnRuns(page);
  expect(runs).toHaveLength(2);
  expect(Math.max(...runs)).toBeLessThan(6);
  await expectAccessible(page, 'Trends');

  await radio(page, 'Period').click();
  await page.getByLabel('To', { exact: true }).fill('2024-03-04');
  await expect(text(page, 'The first day is after the last.')).toBeVisible();
  await page.getByLabel('From', { exact: true }).fill('2024-03-01');
  await expect(page.getByTestId('average-glucose')).toContainText('90mg/dL');
  await expect(page.getByTestId('daily-carbs')).toContainText('25g');
  await page.getByLabel('From', { exact: true }).fill('2024-03-04');
  await expect(text(page, 'No data in this period')).toBeVisible();
});

test('History lists every type newest first, filters them and opens their detail', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 1400 });
  await patientWith(page, recentEvents());
  await openTab(page, 'History');
  await expect(rows(page, 'device')).toBeVisible();
  const listed = await page
    .getByTestId(/^event-/)
    .evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.dataset.testid!.slice(6)),
    );
  expect(listed.filter((type) => type !== 'glucose').join(' ')).toBe(
    'bolus carb exercise basalSpan tempBasal alarm bolus device',
  );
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
  await expect(detail).toContainText('60 g ÷ 10 g per U');
  await expect(detail).toContainText('+ 1.00 U(230 − 180 mg/dL) ÷ 50 mg/dL per U');
  await expect(detail).toContainText('Active insulin− 0.50 U');
  await expect(detail.getByRole('button')).toHaveAccessibleName('Close');
  await screenshots(page, 'bolus-detail');
});

test('History loads page after page as it is scrolled, and skips no event', async ({ page }) => {
  const count = 450;
  const nowMs = Date.now();
  const entries = Array.from({ length: count }, (_, index) =>
    record('carb', { grams: index / 10, takenAt: iso(nowMs - (index + 1) * 10 * MINUTE_MS) }),
  );
  await page.setViewportSize({ width: 390, height: 2000 });
  await patientWith(page, entries);
  await openTab(page, 'History');
  await expect(rows(page, 'carb').first()).toBeVisible();

  // Scrolls most of a screen at a time until the last entry shows, and counts those on the way.
  const seenCount = await page.getByTestId('history-list').evaluate(async (list, lastIndex) => {
    const scroller = [list, ...list.querySelectorAll('div')].find(
      (element) => getComputedStyle(element).overflowY === 'auto',
    )!;
    const seen = new Set<number>();
    while (!seen.has(lastIndex)) {
      const edges = scroller.getBoundingClientRect();
      let drawnTo = edges.top;
      for (const row of list.querySelectorAll('[data-testid=event-carb]')) {
        const { top, bottom } = row.getBoundingClientRect();
        if (bottom <= edges.top || top >= edges.bottom) continue;
        seen.add(Math.round(10 * parseFloat(row.lastElementChild!.textContent)));
        drawnTo = Math.max(drawnTo, bottom);
      }
      if (edges.bottom - drawnTo < 200) scroller.scrollTop += edges.height - 500;
      await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));
    }
    return seen.size;
  }, count - 1);
  expect(seenCount).toBe(count);
});

test('Trends, History and the Log fit a small phone with large text', async ({ page }) => {
  await useLargeText(page);
  await patientWith(page, recentEvents());
  await openTab(page, 'Trends');
  await radio(page, 'Period').click();
  await expect(page.getByTestId('daily-dose')).toContainText('Bolus');
  await expectFits(page, 'Trends');
  await openTab(page, 'History');
  await expect(rows(page, 'bolus').first()).toBeVisible();
  await expectFits(page, 'History');
  await screenshots(page, 'history-large');
  await rows(page, 'bolus').first().click();
  await expectFits(page, 'a bolus');
  await button(page, 'Close').click();
  await button(page, 'Log carbs or exercise').click();
  await radio(page, 'Exercise').click();
  await expectFits(page, 'Log');
});

test('Acceptance 7: a caregiver who enters the code sees the history read-only, with no Bluetooth prompt', async ({
  page,
  newPhone,
  context,
}) => {
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'bluetooth', {
      get() {
        throw new Error('Bluetooth was asked for');
      },
    });
  });
  const caregiver = await registerCaregiver(page, { unit: 'mmol/L' });
  const patientPhone = await newPhone();
  const api = await apiFor(patientPhone, await registerPatient(patientPhone));
  const therapy = { carbRatio: 10, sensitivity: 50, actionHours: 4, maxBolus: 10, maxBasal: 3 };
  const range = { targetLow: 90, targetHigh: 198, glucoseUnit: 'mg/dL', updatedAt: ago(0) };
  await api.send('PUT', '/settings', { ...therapy, ...range });
  const older = Array.from({ length: 700 }, (_, index) =>
    reading(Date.now() - 2 * DAY_MS - index * 5 * MINUTE_MS, 108),
  );
  await api.push([...recentEvents(), ...older]);
  const share = await api.send('POST', '/shares', { inviteEmail: caregiver.email });

  await field(page, 'Enter invite code').fill(share.code);
  await button(page, 'Link patient').click();
  await expect(rows(page, 'carb')).toContainText('60 g');
  const watched = page.getByTestId('watched-patient').filter({ visible: true });
  await expect(watched).toHaveText(/Test patient.*Read-only.*Stale.*Last reading 3 h 20 min ago/);
  await expect(button(page, 'Log carbs or exercise')).toHaveCount(0);
  await expect(text(page, /Bluetooth/)).toHaveCount(0);
  await screenshots(page, 'caregiver-history');
  await rows(page, 'carb').click();
  await expect(sheet(page, 'Carbs').getByRole('button')).toHaveAccessibleName('Close');
  await button(page, 'Close').click();

  await openTab(page, 'Trends');
  await expect(page.getByTestId('average-glucose')).toContainText('10.0mmol/L');
  await expect(page.getByTestId('time-in-range')).toHaveText(/25%Target range\s5\.0–11\.0 mmol\/L/);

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
