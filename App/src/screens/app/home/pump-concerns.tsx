import {
  formatUnits,
  type BasalCommand,
  type Pump,
  type PumpState,
  type Status,
  type TrackedBolus,
} from '@companion/core';
import Bandage from 'lucide-react-native/icons/bandage';
import Gauge from 'lucide-react-native/icons/gauge';
import Percent from 'lucide-react-native/icons/percent';
import Syringe from 'lucide-react-native/icons/syringe';
import { Button } from '@/components/Button';
import type { Concern } from '@/components/concerns/concern';
import { tempBasalLine } from '@/components/status/status-concerns';
import { formatDayAndClock, formatWhen } from '@/lib/time';
import { navigationRef } from '@/navigation/routes';
import { NextStepButton } from '../alerts/components/NextStepButton';
import { BasalCommandAction, describeBasalCommand } from '../basal/components/BasalCommandNotice';
import { TryAgainButton } from '../bolus/components/PatchActions';
import { describeProgress } from '../bolus/describe-progress';
import { Bar } from './components/Bar';

type PumpNow = PumpState & { nowMs: number };

/** A bolus that is running, or that ended in any way but a plain delivery. */
export function bolusConcern(
  tracked: TrackedBolus,
  { patch, nowMs }: PumpNow,
  pump: Pump,
): Concern {
  const { id, bolus, open, notGivenU } = tracked;
  const { title, tone: kind, lines, next, timeLeft } = describeProgress(tracked, patch);
  const tone = kind === 'info' || kind === 'good' ? 'accent' : kind;
  const isCutShort = bolus.state === 'failed' && notGivenU > 0;
  const notGiven = `${formatUnits(notGivenU)} U was not given`;
  return {
    id: 'bolus-card',
    tone,
    icon: Syringe,
    title,
    line: `Bolus: ${title}. ${lines[0]}`,
    detail: `Bolus · ${timeLeft ?? formatDayAndClock(bolus.createdAt, nowMs)}`,
    message: `${lines[0]} ${next ?? ''}`.trim(),
    open: () => navigationRef.navigate('BolusProgress', { id }),
    actions: open ? (
      bolus.state === 'delivering' && (
        <Bar share={bolus.deliveredU / bolus.requestedU} tone={tone} />
      )
    ) : (
      <>
        <TryAgainButton id={id} size="small" />
        <Button
          label="Dismiss"
          variant="secondary"
          size="small"
          onPress={() => pump.dismissBolus(id)}
        />
      </>
    ),
    ...(isCutShort && { title: notGiven, line: `Bolus: ${notGiven}`, message: lines.join(' ') }),
  };
}

/** A patch that may be on the body, and that this phone does not, or should no longer, control. */
export function oldPatchConcern(state: PumpState): Concern | undefined {
  const { patch, awaitingOffBody, replacedElsewhere, patchElsewhere } = state;
  const shared = { id: 'old-patch', icon: Bandage, tone: 'warning' } as const;
  const finish = (label: string): Concern['actions'] => (
    <Button label={label} size="small" onPress={() => navigationRef.navigate('PatchChange')} />
  );
  if (awaitingOffBody) {
    return {
      ...shared,
      title: 'Take the old patch off',
      message: `${awaitingOffBody.serial} may still be delivering insulin.`,
      actions: finish('Finish removing it'),
    };
  }
  if (replacedElsewhere) {
    return {
      ...shared,
      title: 'Patch replaced from another phone',
      message: `If you still wear ${patch?.serial ?? 'the old patch'}, it may be delivering too. Stop it and take it off.`,
      actions: finish('Remove old patch'),
    };
  }
  if (!patchElsewhere || patch) return undefined;
  const { keyLost, serial } = patchElsewhere;
  return {
    ...shared,
    tone: keyLost ? 'warning' : 'caution',
    title: keyLost ? 'This phone cannot control the patch' : 'Patch on another phone',
    message: `${serial} may still be delivering. To dose from this phone, replace it.`,
    actions: <NextStepButton step="replacePatch" variant="secondary" />,
  };
}

export function basalCommandConcern(command: BasalCommand): Concern {
  const { tone, title } = describeBasalCommand(command);
  return {
    id: 'basal-command',
    tone: tone === 'info' ? 'accent' : tone,
    icon: Gauge,
    title,
    message: command.message,
    actions: <BasalCommandAction command={command} />,
  };
}

/** Cancelling a temp basal can raise insulin, so Home offers it only on the screen that this opens. */
export function tempBasalConcern(state: PumpNow, status?: Status): Concern | undefined {
  const { tempBasal, tempBasalNotCarried: ended, nowMs } = state;
  const open = (): void => navigationRef.navigate('TempBasal');
  const shared = { id: 'temp-basal-line', icon: Percent, minor: true, open };
  if (!tempBasal) {
    const title = `Your ${ended?.percent}% temp basal ended with the old patch`;
    return ended && { ...shared, tone: 'caution', title };
  }
  const { percent, endsAtMs, cancel } = tempBasal;
  if (cancel === 'unanswered') {
    return { ...shared, tone: 'warning', title: `Temp basal ${percent}% may still be running` };
  }
  const title = `Temp basal ${percent}% · due to end at ${formatWhen(endsAtMs, nowMs)}`;
  return { ...shared, tone: 'accent', title, ...tempBasalLine(status) };
}
