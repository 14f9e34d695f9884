import type { PlantedFault } from '../planted-fault';

const AGES = 'model/time/ages.ts';
const BINDING = 'insulin/pump/binding.ts';
const BLOCKS = 'insulin/pump/blocks.ts';
const CALCULATOR = 'insulin/calculator/calculator.ts';
const DRAFT = 'insulin/calculator/draft.ts';
const GATE = 'insulin/pump/gate.ts';
const PROPOSAL = 'insulin/calculator/proposal.ts';
const RECHECK = 'insulin/calculator/recheck.ts';
const REPORTS = 'insulin/pump/reports.ts';
const TRUST = 'devices/glucose/trust.ts';

export const DOSE_FAULTS: PlantedFault[] = [
  {
    name: 'D1: a bolus is sent though it could not be saved',
    edits: [[GATE, "!isSaved || !records.find('bolus', id)", 'false']],
  },
  {
    name: 'D1: one review can be sent twice',
    edits: [
      [
        CALCULATOR,
        'return (known.outcome ??= deliver(review, known));\n    },\n  };',
        'return deliver(review, known); } };',
      ],
    ],
  },
  {
    name: 'D1: another dose than the confirmed one is sent',
    edits: [
      [GATE, 'pulses: toPulses(order.requestedU)', 'pulses: toPulses(order.suggestedU) || 1'],
    ],
  },
  {
    name: 'D2: a bolus that was cut short is recorded in full',
    edits: [[REPORTS, 'deliveredU: toUnits(event.pulses)', 'deliveredU: entry.details.requestedU']],
  },
  {
    name: 'D3: unconfirmed insulin is not shown',
    edits: [['insulin/pump/doses.ts', 'toUnits(unconfirmedPulses)', '0']],
  },
  {
    name: 'D3: a bolus with no answer is called not given',
    edits: [
      [
        GATE,
        "setBolusStatus(saved, entry, { kind: 'unconfirmed' })",
        "failBolus(pump, entry, 'neverReceived')",
      ],
    ],
  },
  {
    name: 'D4: a second dose passes while one is unconfirmed',
    edits: [[BLOCKS, "bolus === 'unconfirmed'", 'false']],
  },
  {
    name: 'D4: a second dose passes while one is pending',
    edits: [[BLOCKS, "bolus === 'pending'", 'false']],
  },
  {
    name: 'D4: a second dose passes while one is running',
    edits: [[BLOCKS, "status.kind === 'delivering'", 'false']],
  },
  {
    name: 'D4: the status is trusted before the history is whole',
    edits: [[REPORTS, 'patch.eventsRead === status.eventCount', 'true']],
  },
  {
    name: 'D4: a bolus that was pending at a restart stays pending',
    edits: [['insulin/pump/pump.ts', "bolus?.status.kind === 'pending'", 'false']],
  },
  {
    name: 'D5: a command carries no deadline',
    edits: [
      [GATE, 'const deadlineMs = to.clockMs + COMMAND_LIFE_MS', 'const deadlineMs = NO_DEADLINE'],
    ],
  },
  {
    name: 'D7: a waiting basal change undoes a stop',
    edits: [['insulin/basal/basal.ts', 'stopsAsked !== stopsBefore', 'false']],
  },
  {
    name: 'D6: a bolus that was open at a removal is called over',
    edits: [['insulin/pump/commands.ts', "{ kind: 'outcomeUnknown' }", "{ kind: 'cancelled' }"]],
  },
  {
    name: 'D7: a cancel is not sent',
    edits: [[BINDING, 'bolus?.cancel && commandIdOf(bolus)', '0']],
  },
  {
    name: 'D7: a 0% temp basal waits for an open bolus',
    edits: [[GATE, 'patchBlock(pump)', 'bolusBlock(pump)']],
  },
  {
    name: 'D9: an event that is read twice is applied twice',
    edits: [[REPORTS, 'status.firstEvent + index !== patch.eventsRead', 'false']],
  },
  {
    name: 'D11: frames are not authenticated',
    edits: [['devices/patch/frames.ts', 'equalBytes(frame.slice(-TAG_BYTES), tag(body))', 'true']],
  },
  {
    name: 'D11: a new phone fills in a dose at once',
    edits: [[CALCULATOR, 'pump.isHistoryIncomplete()', 'false']],
  },
  {
    name: "D13: a damaged slot costs the patch's key",
    edits: [['insulin/pump/load.ts', 'saved.patch ??= binding &&', 'binding &&']],
  },
  {
    name: 'D14: a refused screen lock is ignored',
    edits: [[CALCULATOR, '!(await known.askToUnlock()).ok', 'false']],
  },
  {
    name: "C4: doses age by the phone's date",
    edits: [[AGES, 'age(uptimeMs - bootMs)', 'age(clock.wallMs() - wallMs)']],
  },
  {
    name: 'T2: an unsure age is not asked about',
    edits: [['insulin/pump/doses.ts', 'dose.unsureMs > UNSURE_LIMIT_MS &&', 'false &&']],
  },
  {
    name: 'C5: a dose far over the suggestion is confirmed once',
    edits: [[CALCULATOR, 'confirmations >= 2', 'true']],
  },
  {
    name: 'C7: a review never grows old',
    edits: [[RECHECK, 'reviewAgeMs > REVIEW_LIFE_MS', 'false']],
  },
  {
    name: 'C7: a review stands after more insulin',
    edits: [[RECHECK, 'beforeU === nowU', 'true']],
  },
  {
    name: 'C9: a dose over the maximum passes',
    edits: [[BLOCKS, 'doseU > maxU', 'false']],
  },
  {
    name: 'C14: injections are not active insulin',
    edits: [
      [
        'insulin/pump/doses.ts',
        "record.type === 'bolus' || record.type === 'injection'",
        "record.type === 'bolus'",
      ],
    ],
  },
  {
    name: 'T2: a reading from before a restart is filled in',
    edits: [[TRUST, 'ageUnsure || ageUnproven', 'ageUnsure']],
  },
  {
    name: 'T4: a dose from elsewhere is aged by its date alone',
    edits: [['model/time/dates.ts', 'Math.min(byDateMs, sentAgeMs ?? Infinity)', 'byDateMs']],
  },
  {
    name: 'C5: the first confirmation counts as both',
    edits: [[DRAFT, 'return accept(undefined);', 'return calculator.unlockAndSend(review, 2);']],
  },
  {
    name: 'C6: a flagged reading is dosed from',
    edits: [[TRUST, 'offScale ?? flag', 'offScale']],
  },
  {
    name: 'C6: a reading off the scale is dosed from',
    edits: [[TRUST, 'offScale ?? flag', 'flag']],
  },
  {
    name: 'C6: the newer of two readings that disagree is used',
    edits: [['insulin/calculator/glucose-choice.ts', 'valueOf(a) - valueOf(b)', '0']],
  },
  {
    name: 'C7: a review stands after a change of settings',
    edits: [
      [
        RECHECK,
        "formulaSettings(now)) return 'settingsChanged'",
        'formulaSettings(now)) return undefined',
      ],
    ],
  },
  {
    name: 'C8: a dose is filled in during a low',
    edits: [[PROPOSAL, 'ASK_TWICE.concat', 'ASK_TWICE.slice(1).concat']],
  },
  {
    name: 'C13: a logged meal is logged again with its bolus',
    edits: [[CALCULATOR, 'meals.entryFor(carbsG, known.form.mealId)', 'meals.entryFor(carbsG)']],
  },
  {
    name: 'C13: a second dose is filled in for one meal',
    edits: [['insulin/calculator/notices.ts', 'meal?.bolusCompleted', 'false']],
  },
  {
    name: 'C15: the ratio follows the clock of the phone',
    edits: [[CALCULATOR, 'pump.patchTimeOfDayMs()', '(clock.wallMs() % 86_400_000)']],
  },
];
