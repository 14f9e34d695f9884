import type { Page } from '@playwright/test';
import { format } from 'date-fns/format';
import {
  DAY_MS,
  iso,
  MINUTE_MS,
  patientWith,
  radio,
  reading,
  recentEvents,
  record,
  rows,
} from './history-support';
import {
  button,
  expect,
  expectAccessible,
  expectFits,
  heading,
  openSimulator,
  openTab,
  screenshots,
  seedPatient,
  test,
  text,
  useLargeText,
} from './support';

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
  await seedPatient(page, { devices: [], therapy: false });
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
    reading(old[0]! - 9 * DAY_MS, 700),
    reading(old[0]! - 9 * DAY_MS + MINUTE_MS, 10),
    ...old.flatMap((atMs) => [
      reading(atMs, 90),
      record('carb', { grams: 50, takenAt: iso(atMs) }),
    ]),
  ]);
  await openTab(page, 'Trends');
  await expect(page.getByTestId('average-glucose')).toHaveText(/180mg\/dL.*cover 3%/);
  await expect(page.getByTestId('time-in-range')).toHaveText(/50%Standard range\s70–180 mg\/dL/);
  await expect(page.getByTestId('daily-dose')).toHaveText(
    /3\.00UBasal0\.50 ULast recorded.*Bolus2\.50 U.*up to 2\.00 U unconfirmed/,
  );
  await expect(page.getByTestId('daily-carbs')).toContainText('60g');
  await expect(page.getByTestId('daily-exercise')).toContainText('45min');
  await expect(
    page.getByRole('img', { name: /Lowest 60 mg\/dL, highest 410 mg\/dL/ }),
  ).toBeVisible();
  await expect(page.getByTestId('glucose-ranges')).toContainText(
    '0%Very low<5425%Low54–6950%In range70–1800%High181–25025%Very high>250',
  );
  const runs = await drawnRuns(page);
  expect(runs).toHaveLength(2);
  expect(Math.max(...runs)).toBeLessThan(6);
  await expectAccessible(page, 'Trends');

  await radio(page, 'Period').click();
  await page.getByLabel('To', { exact: true }).fill('2024-03-04');
  await expect(text(page, 'The first day is after the last.')).toBeVisible();
  await page.getByLabel('From', { exact: true }).fill('2024-03-01');
  await expect(page.getByTestId('average-glucose')).toContainText('90mg/dL');
  await expect(page.getByTestId('daily-carbs')).toContainText('67gOver 1.5 days with records');
  const topOf = async (id: string) => (await page.getByTestId(id).boundingBox())!.y;
  expect(await topOf('daily-dose')).toBeLessThan(await topOf('trend-chart'));
  await page.getByLabel('From', { exact: true }).fill('2024-02-21');
  await expect(text(page, /^Lowest LOW, highest HIGH$/)).toBeVisible();
  await page.getByLabel('From', { exact: true }).fill('2024-03-04');
  await expect(text(page, 'No data in this period')).toBeVisible();
});

test('a day shows each dose and meal with its amount, and steps back and forward', async ({
  page,
}) => {
  const noonMs = new Date().setHours(-36, 0, 0, 0);
  const meal = (minutes: number, grams: number, doseU: number) => {
    const at = iso(noonMs + minutes * MINUTE_MS);
    const amounts = { suggestedU: doseU, requestedU: doseU, deliveredU: doseU };
    return [
      record('carb', { grams, takenAt: at }),
      record('bolus', { ...amounts, state: 'completed', createdAt: at }),
    ];
  };
  await patientWith(page, [...meal(5, 60, 6), ...meal(45, 30, 3)]);
  await openTab(page, 'Trends');
  await expect(button(page, 'Next day')).toBeDisabled();
  await button(page, 'Previous day').click();
  await expect(page.getByTestId('shown-day')).toHaveText('Yesterday');
  await button(page, 'Previous day').click();
  const amounts = page.getByTestId('bolus-marks').locator('text', { hasText: /./ });
  await expect(amounts).toHaveText(['6.00', '3.00']);
  await expect(page.getByTestId('carb-marks')).toContainText('6030');
  const [first, second] = await Promise.all(
    (await amounts.all()).map((each) => each.boundingBox()),
  );
  expect(second!.x).toBeGreaterThan(first!.x);
  expect(Math.abs(second!.y - first!.y)).toBeGreaterThanOrEqual(first!.height);
  await button(page, 'Next day').click();
  await button(page, 'Next day').click();
  await expect(page.getByTestId('shown-day')).toHaveText('Last 24 hours');
});

test('a period and History’s Today move on at midnight', async ({ page }) => {
  await page.clock.install();
  await patientWith(page, [record('carb', { grams: 20, takenAt: iso(Date.now()) })]);
  await openTab(page, 'Trends');
  await radio(page, 'Period').click();
  const [last, today] = [page.getByLabel('To', { exact: true }), Date.now()];
  await expect(last).toHaveValue(format(today, 'yyyy-MM-dd'));
  await page.clock.fastForward(DAY_MS);
  await expect(last).toHaveValue(format(today + DAY_MS, 'yyyy-MM-dd'));
  await expect(radio(page, '14 d')).toBeChecked();
  await openTab(page, 'History');
  await expect(heading(page, 'Yesterday')).toBeVisible();
  await page.clock.fastForward(DAY_MS);
  await expect(heading(page, new RegExp(format(today, 'd MMM')))).toBeVisible();
});

test('sample history fills Trends, and is neither active insulin nor an alarm', async ({
  page,
}) => {
  await seedPatient(page);
  await openSimulator(page);
  await button(page, 'Fill two weeks of history').click();
  await expect(text(page, /^Added \d+ records/)).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('active-insulin')).toHaveText(/^0\.00 UActive insulin$/i);
  await openTab(page, 'Trends');
  await radio(page, 'Period').click();
  await expect(page.getByTestId('trend-chart')).toContainText('Simulated');
  await expect(page.getByTestId('daily-dose')).toContainText(/Basal20\.\d\d U/);
  await screenshots(page, 'trends-sample');
  await openTab(page, 'History');
  await radio(page, 'Alarms').click();
  await expect(text(page, 'No events yet')).toBeVisible();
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
