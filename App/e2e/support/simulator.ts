import { expect, type Locator, type Page } from '@playwright/test';

type Kind = 'patch' | 'sensor' | 'meter';
type RadioFault = 'out of range' | `frames ${'late' | 'repeated' | 'reordered' | 'damaged'}`;

export type SimulatorSwitch =
  | 'Never acknowledges'
  | 'Answers nothing'
  | 'Drops its replies'
  | 'Ignores Cancel'
  | 'Fast delivery'
  | 'Second patch nearby'
  | 'Pause the sensor'
  | 'Sends only when asked'
  | 'Meter out of range'
  | `${'Patch' | 'Sensor'} ${RadioFault}`
  | `Bluetooth ${'off' | 'denied' | 'unsupported'}`;

export type PatchEvent =
  'Leave 9 U' | 'Leave 1 U' | 'Empty it' | 'Occlude' | 'Expire in 7 h' | 'Expire now';

/** The devices that Pairing has found. */
export function offers(page: Page, kind: Kind = 'patch'): Locator {
  return page.getByRole('button', { name: new RegExp(`${kind} SIM-.* Pair$`) });
}

/** On the Pairing screen, which it leaves open. */
export async function pairDevices(page: Page, kinds: Kind[] = ['patch', 'sensor']): Promise<void> {
  const find = page.getByRole('button', { name: 'Find devices' });
  await expect(find.or(offers(page, kinds[0]).first())).toBeVisible();
  if (await find.isVisible()) await find.click();
  for (const kind of kinds) {
    await offers(page, kind).first().click();
    await expect(page.getByTestId(`paired-${kind}`)).toContainText('Connected');
  }
}

export async function openSimulator(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: 'Simulator', exact: true }).click();
  return page.getByRole('dialog', { name: 'Simulator' });
}

/** An alarm that the change brings can cover the panel, so this presses Close even beneath one. */
async function closeSimulator(page: Page): Promise<void> {
  const panel = page.locator('[role=dialog][aria-label=Simulator]');
  await panel.locator('[aria-label=Close]').dispatchEvent('click');
  await expect(panel).toHaveCount(0);
}

/** Always in mg/dL. Sending closes the panel. */
export async function sendReading(
  page: Page,
  mgdl: number,
  from: 'sensor' | 'meter' = 'sensor',
  flag?: 'Calibrate' | 'Too cold',
): Promise<void> {
  const panel = await openSimulator(page);
  if (flag) await panel.getByRole('radio', { name: flag }).click();
  await panel.getByRole('textbox', { name: 'Reading to send' }).fill(`${mgdl}`);
  await panel.getByRole('button', { name: `Send from ${from}` }).click();
  await expect(panel).toBeHidden();
}

export async function setFault(page: Page, name: SimulatorSwitch, on = true): Promise<void> {
  const control = (await openSimulator(page)).getByRole('switch', { name });
  if ((await control.isChecked()) !== on) await control.click();
  await closeSimulator(page);
}

export function setFast(page: Page, on = true): Promise<void> {
  return setFault(page, 'Fast delivery', on);
}

export async function causeOnPatch(page: Page, name: PatchEvent): Promise<void> {
  await (await openSimulator(page)).getByRole('button', { name }).click();
  await closeSimulator(page);
}

/** What the patch itself has delivered as boluses, and how many bolus commands reached it. */
export async function readLedger(page: Page): Promise<{ bolusU: number; commands: number }> {
  const panel = await openSimulator(page);
  const figure = async (id: string): Promise<number> =>
    parseFloat(await panel.getByTestId(id).innerText());
  const ledger = {
    bolusU: await figure('ledger-bolus'),
    commands: await figure('ledger-commands'),
  };
  await closeSimulator(page);
  return ledger;
}
