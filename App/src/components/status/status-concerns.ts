import { formatDuration, isLastKnown, type Status } from '@companion/core';
import Bandage from 'lucide-react-native/icons/bandage';
import BellOff from 'lucide-react-native/icons/bell-off';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Percent from 'lucide-react-native/icons/percent';
import Syringe from 'lucide-react-native/icons/syringe';
import { formatAge, formatWhenIn } from '@/lib/time';
import type { Concern } from '../concerns/concern';

const CAUSES = {
  occluded: 'Patch blocked',
  empty: 'Patch empty',
  expired: 'Patch expired',
  noProgram: 'No basal program',
  noPatch: 'No patch',
};

export function noInsulinConcern(status?: Status): Concern | undefined {
  if (!status?.noInsulin) return undefined;
  const { cause, ageMs, injectionsLeftMs = 0 } = status.noInsulin;
  const id = 'no-insulin';
  const since = isLastKnown(status) ? 'when last heard' : `since ${formatWhenIn(-ageMs)}`;
  if (injectionsLeftMs > 0) {
    const title = `Using injections until ${formatWhenIn(injectionsLeftMs)}`;
    return { id, tone: 'caution', icon: Syringe, title, detail: `No patch insulin ${since}` };
  }
  const detail = `${CAUSES[cause]} · ${formatAge(ageMs)}`;
  return { id, tone: 'warning', icon: DropletOff, title: `No insulin ${since}`, detail };
}

export function tempBasalLine(status?: Status): Concern | undefined {
  const temp = status?.tempBasal;
  if (!temp || temp.leftMs <= 0 || isLastKnown(status)) return undefined;
  const title = `Temp basal ${temp.percent}% · ${formatDuration(temp.leftMs)} left`;
  return { id: 'temp-basal-line', tone: 'accent', icon: Percent, minor: true, title };
}

/** For a follower. The dosing phone says which patch, and what to do. */
export function oldPatchLine(status?: Status): Concern | undefined {
  if (!status?.oldPatchMayDeliver) return undefined;
  return {
    id: 'old-patch',
    tone: 'caution',
    icon: Bandage,
    minor: true,
    title: 'A patch may still be delivering',
    message: 'The dosing phone does not control it, so its insulin is not shown here.',
  };
}

/** A caregiver's pause, for the patient and the other caregivers (A14). */
export function pauseLine(id: string, name: string, leftMs: number): Concern | undefined {
  if (leftMs <= 0) return undefined;
  return {
    id: `paused-${id}`,
    tone: 'caution',
    icon: BellOff,
    minor: true,
    title: `${name} has paused alarms until ${formatWhenIn(leftMs)}`,
    message: 'Until then, only a very low sounds on their phone.',
  };
}
