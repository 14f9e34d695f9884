import { readFileSync } from 'node:fs';
import { suggestBolus, type SuggestionInput } from '@companion/core';
import { expect, test } from 'vitest';

const cases: { input: SuggestionInput; suggestedU: number; activeU: number }[] = JSON.parse(
  readFileSync(new URL('../../../shared/vectors/bolus.json', import.meta.url), 'utf8'),
);

test('C1–C3: all 300 reference suggestions are exact', () => {
  expect(cases).toHaveLength(300);
  for (const { input, suggestedU, activeU } of cases) {
    expect(suggestBolus(input)).toMatchObject({ suggestedU, activeU: expect.closeTo(activeU, 12) });
  }
});
