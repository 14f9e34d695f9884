import type { Page } from '@playwright/test';
import {
  DAY_MS,
  iso,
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
  openSimulator,
  openTab,
  patientWithPatch,
  registerPatient,
  screenshots,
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

test('sample history fills Trends, and is neither active insulin nor an alarm', async ({
  page,
}) => {
  await patientWithPatch(page);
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
