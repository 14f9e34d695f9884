import {
  formatDuration,
  formatUnits,
  timeLeftMs,
  type Ages,
  type BasalCommand,
  type Pump,
  type PumpState,
  type TrackedBolus,
} from '@companion/core';
import Bandage from 'lucide-react-native/icons/bandage';
import Gauge from 'lucide-react-native/icons/gauge';
import Percent from 'lucide-react-native/icons/percent';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, MinorButton } from '@/components/Button';
import type { Concern } from '@/components/concerns/concern';
import { formatDayAndClock, formatWhenIn } from '@/lib/time';
import { useToneColor, type Tone } from '@/lib/tone';
import { navigationRef } from '@/navigation/routes';
import { NextStepButton } from '../alerts/components/NextStepButton';
import { BasalCommandAction, describeBasalCommand } from '../basal/components/BasalCommandNotice';
import { TryAgainButton } from '../bolus/components/PatchActions';
import { describeProgress } from '../bolus/describe-progress';

/** A share from 0 to 1. The figure beside it carries its meaning. */
function Bar({ share, tone }: { share: number; tone: Tone }): ReactNode {
  const backgroundColor = useToneColor(tone);
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-default">
      <View
        className="h-1.5 rounded-full"
        style={{ width: `${Math.min(Math.max(share, 0), 1) * 100}%`, backgroundColor }}
      />
    </View>
  );
}

/** A bolus that is running, or that ended in any way but a plain delivery. */
export function bolusConcern(tracked: TrackedBolus, { patch }: PumpState, pump: Pump): Concern {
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
    detail: `Bolus · ${timeLeft ?? formatDayAndClock(bolus.createdAt)}`,
    message: `${lines[0]} ${next ?? ''}`.trim(),
    open: () => navigationRef.navigate('BolusProgress', { id }),
    actions: open ? (
      bolus.state === 'delivering' && (
        <Bar share={bolus.deliveredU / bolus.requestedU} tone={tone} />
      )
    ) : (
      <>
        <TryAgainButton id={id} size="small" />
        <MinorButton label="Dismiss" onPress={() => pump.dismissBolus(id)} />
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
export function tempBasalConcern(state: PumpState, ages: Ages): Concern | undefined {
  const { tempBasal, tempBasalNotCarried: ended } = state;
  const open = (): void => navigationRef.navigate('TempBasal');
  const shared = { id: 'temp-basal-line', icon: Percent, minor: true, open };
  if (!tempBasal) {
    const title = `Your ${ended?.percent}% temp basal ended with the old patch`;
    return ended && { ...shared, tone: 'caution', title };
  }
  const { percent, end, cancel } = tempBasal;
  if (cancel === 'unanswered') {
    return { ...shared, tone: 'warning', title: `Temp basal ${percent}% may still be running` };
  }
  const leftMs = timeLeftMs(ages, end);
  const left =
    leftMs > 0 ? `${formatDuration(leftMs)} left` : `due to end at ${formatWhenIn(leftMs)}`;
  return { ...shared, tone: 'accent', title: `Temp basal ${percent}% · ${left}` };
}
