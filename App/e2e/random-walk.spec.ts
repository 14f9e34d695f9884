import { createDice } from '@companion/simulator/testing';
import type { Page } from '@playwright/test';
import {
  expect,
  newUser,
  seedAccount,
  seedCaregiver,
  seedPatient,
  seedShare,
  test,
} from './support';

// `WALK_STEPS=1000 WALK_SEED=7 npm run test:browser -- random-walk` takes a long walk in each role.
const STEPS = Number(process.env.WALK_STEPS ?? 50);
const SEED = Number(process.env.WALK_SEED ?? 1);
/** A walk this long must come to every screen and sheet. */
const LONG_WALK = 1000;

const EVERYONE = ['Home', 'Trends', 'History', 'Alerts', 'Settings', 'Account', 'Safety notice'];
const PLACES = {
  patient: [...EVERYONE, 'Bolus', 'Temp basal', 'Log', 'Basal programs', 'Sharing', 'Simulator'],
  caregiver: EVERYONE,
};

const TYPED = ['1', '2', '30', '45', '50', '120', '0,5', '310', '', 'x', 'someone@example.com'];
/** Answering these would end the walk. */
const ENDS_THE_WALK = 'Sign out?';
/** The walk takes one of these when it has stayed long in one place. */
const WAYS_OUT = /^(Back|Close|Discard|Home|Trends|History)$/;
/** Left to chance, a walk confirms no bolus. While it heads for one it takes the first that shows. */
const TO_A_BOLUS = [
  /^(Yes, deliver|Deliver|Review bolus|Done|Acknowledge|Dismiss)/,
  /^(Pair a patch|Replace patch|Find devices)$|patch SIM-.*Pair$/is,
  /^(Discard|Keep editing|Close|Back)$/,
  /^Bolus$/,
  /^Home$/,
];
/** The simulator's faults can block every bolus, so they come only after these steps. */
const CALM_STEPS = (2 * STEPS) / 3;
/** Keeping the calm pace confirms twice the boluses that are demanded. */
const STEPS_PER_BOLUS = { calm: 16, demanded: 50 };
const CRASHED = /could not be shown/;

interface Control {
  name: string;
  isField: boolean;
  /** A field that is empty or wrong, or a choice that has not been made. */
  needsInput: boolean;
}

declare const window: Window & {
  __REACT_DEVTOOLS_GLOBAL_HOOK__: object;
  commits: number;
  controls: HTMLElement[];
};

/** Runs in the page. React reports each render to this hook, in a production build too. */
function countCommits() {
  window.commits = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => (window.commits += 1),
  };
}

/** Runs in the page. Waits for a pause in rendering, then tells where it is and what can be used. */
async function look() {
  const first = window.commits;
  for (let seen = -1; seen !== window.commits;) {
    if (window.commits - first > 500) throw new Error('The page renders without end.');
    seen = window.commits;
    await new Promise((resolve) => setTimeout(resolve, 40));
  }
  const usable = (selector: string, within: ParentNode = document) =>
    [...within.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[inert], [aria-hidden=true]'),
    );
  const nameOf = (element?: HTMLElement) => element?.ariaLabel ?? element?.innerText ?? '';
  const layer = usable('[role=dialog], [role=alertdialog]').at(-1);
  const roles = ['button', 'tab', 'radio', 'switch', 'checkbox'].map((role) => `[role=${role}]`);
  const all = usable(`button, input, ${roles.join()}`, layer);
  window.controls = all.filter((element) => element.ariaDisabled !== 'true');
  return {
    hasDisabled: all.length > window.controls.length,
    place: nameOf(layer ?? usable('[role=heading]')[0]),
    text: document.body.innerText,
    showsProgress: usable('[data-testid=bolus-progress]').length > 0,
    controls: window.controls.map((element) => ({
      name: nameOf(element),
      needsInput:
        element instanceof HTMLInputElement
          ? element.value === '' || element.ariaInvalid === 'true'
          : element.matches('[role=radiogroup]:not(:has([aria-checked=true])) *'),
      isField: element.matches(
        'input:is([type=text], [type=email], [type=password], :not([type]))',
      ),
    })),
  };
}

/** Runs in the page. A spot that was just tapped takes no second tap for a moment, so it waits. */
async function centreOf(index: number) {
  const element = window.controls[index]!;
  element.scrollIntoView({ block: 'center' });
  const { x, y, width, height } = element.getBoundingClientRect();
  const centre = { x: x + width / 2, y: y + height / 2 };
  for (let waits = 0; waits < 12; waits += 1) {
    if (!element.isConnected || element.contains(document.elementFromPoint(centre.x, centre.y)))
      break;
    await new Promise((resolve) => setTimeout(resolve, 50));
  }
  return centre;
}

function nextToABolus(place: string, controls: Control[]) {
  const unfilled = controls.find(({ needsInput }) => place === 'Bolus' && needsInput);
  const named = TO_A_BOLUS.flatMap((way) => controls.filter(({ name }) => way.test(name)));
  // History has a filter of that name too.
  return unfilled ?? named.find(({ name }) => name !== 'Bolus' || place === 'Home');
}

/** What the bolus form accepts in that field. */
function sensibleText({ name }: Control, step: number) {
  if (name.startsWith('Glucose')) return name.includes('mmol') ? '6,1' : '110';
  return name === 'Dose' ? '.1' : `${1 + (step % 9)}`;
}

async function walk(page: Page, role: keyof typeof PLACES, errors: string[]) {
  const dice = createDice(SEED);
  const uses = new Map<string, number>();
  const places = new Set<string>();
  const trail: string[] = [];
  let stay = 0;
  let boluses = 0;
  page.on('console', (message) => {
    // A refused request is an answer, and the browser logs it all the same.
    const isRefusal = /responded with a status of 4\d\d/.test(message.text());
    if (message.type() === 'error' && !isRefusal) errors.push(message.text());
  });

  for (let step = 0; step < STEPS; step += 1) {
    let seen = await page.evaluate(look);
    // A button that confirms or answers wakes only after a moment, so that a stray tap misses it.
    const isNewPlace = seen.place !== trail.at(-1)?.split(': ')[0];
    const lookedMs = Date.now();
    const wakesByMs = () => lookedMs + (seen.controls.length === 0 ? 5000 : isNewPlace ? 700 : 0);
    while (seen.hasDisabled && Date.now() < wakesByMs()) seen = await page.evaluate(look);
    const { place, text, controls } = seen;
    const where = `Seed ${SEED}, step ${step}, after ${trail.slice(-12).join(' > ')}`;
    expect(text, where).not.toMatch(CRASHED);
    expect(errors, where).toEqual([]);
    places.add(place);
    if (seen.showsProgress && /: (Yes, )?deliver /i.test(trail.at(-1) ?? '')) boluses += 1;

    // Rows that differ only in their figures count as one, and the less used one is likelier.
    const keyOf = ({ name }: Control) => `${place}: ${name.replace(/[\d\s]+/g, ' ').slice(0, 24)}`;
    const isCalm = step < CALM_STEPS;
    const barred = [place === ENDS_THE_WALK && 'Sign out', isCalm && 'Simulator'];
    const allowed = controls.filter(({ name }) => !barred.includes(name));
    expect(allowed, where).not.toEqual([]);
    stay = place === trail.at(-1)?.split(': ')[0] ? stay + 1 : 0;
    const exits = allowed.filter(({ name }) => WAYS_OUT.test(name));
    const wantsBolus = isCalm
      ? boluses < step / STEPS_PER_BOLUS.calm
      : step % STEPS_PER_BOLUS.demanded < 10;
    const aim = role === 'patient' && wantsBolus && dice.chance(90) && nextToABolus(place, allowed);
    const free = stay > dice.int(3, 12) && exits.length > 0 ? exits : allowed;
    // While a place has not been seen, a way to it or to Settings is likelier than the rest.
    const unseen = PLACES[role].filter((one) => !places.has(one));
    const wayThere = [...unseen, unseen.length > 0 && 'Settings']
      .map((one) => allowed.find(({ name }) => one && name.startsWith(one)))
      .find(Boolean);
    const choices = aim ? [aim] : wayThere && dice.chance(50) ? [wayThere] : free;
    const keys = [...new Set(choices.map(keyOf))];
    const drawn = keys.map(() => dice.pick(keys));
    const [key] = drawn.sort((a, b) => (uses.get(a) ?? 0) - (uses.get(b) ?? 0));
    const control = dice.pick(allowed.filter((one) => keyOf(one) === key));
    uses.set(key!, (uses.get(key!) ?? 0) + 1);
    trail.push(key!);

    const { x, y } = await page.evaluate(centreOf, controls.indexOf(control));
    await page.mouse.click(x, y);
    if (!control.isField) continue;
    await page.keyboard.press('ControlOrMeta+A');
    await page.keyboard.insertText(aim ? sensibleText(control, step) : dice.pick(TYPED));
  }
  if (role === 'patient') console.log(`Boluses confirmed in ${STEPS} steps: ${boluses}`);
  if (STEPS >= LONG_WALK) console.log(role, [...places].sort().join(', '));
  expect([...places]).toEqual(expect.arrayContaining(STEPS >= LONG_WALK ? PLACES[role] : ['Home']));
  expect(places.size).toBeGreaterThan(3);
  return { boluses, trail };
}

test.setTimeout(130_000 + STEPS * 1000);

test('a patient with 90 days of history meets no fault on a random walk', async ({
  page,
  pageErrors,
}) => {
  await page.addInitScript(countCommits);
  const patient = await seedPatient(page, { days: 90, fast: true });
  await seedShare(patient, await seedAccount(newUser('caregiver')));
  const { boluses, trail } = await walk(page, 'patient', pageErrors);
  expect(boluses, trail.join(' > ')).toBeGreaterThanOrEqual(
    Math.floor(STEPS / STEPS_PER_BOLUS.demanded),
  );
});

test('their caregiver meets none either', async ({ page, newPhone, pageErrors }) => {
  const patient = await seedPatient(await newPhone(), { days: 90 });
  await page.addInitScript(countCommits);
  await seedCaregiver(page, [patient]);
  await walk(page, 'caregiver', pageErrors);
});
