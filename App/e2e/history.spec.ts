import {
  ago,
  apiFor,
  DAY_MS,
  iso,
  MINUTE_MS,
  patientWith,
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
  openSimulator,
  openTab,
  patientWithPatch,
  registerCaregiver,
  registerPatient,
  screenshots,
  test,
  text,
} from './support';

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

  // Reads down the screen, then brings the last row read near the top, as a reader would.
  const readInOrder = await page.getByTestId('history-list').evaluate(async (list, total) => {
    const scroller = [list, ...list.querySelectorAll('div')].find(
      (element) => getComputedStyle(element).overflowY === 'auto',
    )!;
    let read = 0;
    while (read < total) {
      await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));
      const edges = scroller.getBoundingClientRect();
      const tops = new Map<number, number>();
      for (const row of list.querySelectorAll('[data-testid=event-carb]')) {
        const { top, bottom } = row.getBoundingClientRect();
        const index = Math.round(10 * parseFloat(row.lastElementChild!.textContent));
        if (bottom > edges.top && top < edges.bottom) tops.set(index, top - edges.top);
      }
      // An unread row that has left the top was jumped over. One not yet drawn is waited for.
      if ([...tops].some(([index, top]) => index > read && top <= 0)) break;
      while (tops.has(read)) read += 1;
      scroller.scrollTop += Math.max(0, (tops.get(read - 1) ?? 0) - 100);
    }
    return read;
  }, count);
  expect(readInOrder).toBe(count);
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

test('a covered History draws and asks for nothing, so the screen over it opens', async ({
  page,
}) => {
  await patientWithPatch(page);
  await openSimulator(page);
  await button(page, 'Fill two weeks of history').click();
  await expect(text(page, /^Added \d+ records/)).toBeVisible();
  await button(page, 'Close').click();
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
