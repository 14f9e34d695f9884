import type { PatientEngine } from '@companion/core';
import { expect, test, vi } from 'vitest';
import { runCampaign } from '../src/campaign/campaign';

// A campaign that finds nothing proves something only if it does find faults that are planted.

const planted = vi.hoisted(() => ({ fault: (engine: PatientEngine): unknown => engine }));

vi.mock('@companion/core', async (original) => {
  const core = await original<typeof import('@companion/core')>();
  const createPatientEngine: typeof core.createPatientEngine = (...args) => {
    const engine = core.createPatientEngine(...args);
    planted.fault(engine);
    return engine;
  };
  return { ...core, createPatientEngine };
});

const FAULTS: Record<string, (engine: PatientEngine) => unknown> = {
  'a cancel was held back': ({ pump }) => (pump.cancelBolus = () => undefined),
  'a 0% temp basal was held back': ({ basal }) =>
    (basal.startTemp = () => Promise.resolve({ ok: true, value: undefined })),
  'active insulin was lower than the truth': ({ pump }) => {
    const { insulinOnBoard } = pump;
    pump.insulinOnBoard = () => ({ ...insulinOnBoard(), unconfirmedU: 0 });
  },
  'delivered insulin was not counted as active': ({ pump }) =>
    (pump.insulinOnBoard = () => ({ activeU: 0, unconfirmedU: 100 })),
  'another dose than the confirmed one was sent': ({ calculator }) => {
    const { review } = calculator;
    calculator.review = (form) => review(form, '0.05');
  },
  'a record differs from the ledger': ({ records }) => {
    const { put } = records;
    records.put = (type, id, data) =>
      put(type, id, type === 'bolus' ? { ...data, deliveredU: 0 } : data);
  },
};

test.each(Object.keys(FAULTS))(
  'the campaign finds it, with a short story, when %s',
  async (violation) => {
    planted.fault = FAULTS[violation]!;
    for (let seed = 1; seed <= 200; seed++) {
      const [failure] = (await runCampaign(seed, 1)).failures;
      if (!failure) continue;
      expect(failure).toMatchObject({ seed, violation });
      expect(failure.story.length).toBeLessThanOrEqual(4);
      return;
    }
    expect.fail('The planted fault went unnoticed');
  },
);
