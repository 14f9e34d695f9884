import { test } from 'vitest';
import { play } from './scenario';
import { CAREGIVER } from './scenarios/caregiver';
import { CONDITIONS } from './scenarios/conditions';
import { RECORDS } from './scenarios/records';
import { SOUNDS } from './scenarios/sounds';

for (const scenario of [...SOUNDS, ...RECORDS, ...CONDITIONS, ...CAREGIVER]) {
  test(scenario.title, () => play(scenario));
}
