import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/Button';
import { Figure } from '@/components/Figure';
import { GlucoseHero, type HeroPart } from '@/components/glucose/GlucoseHero';
import { RECENT_SPAN_MS } from '@/components/glucose/GlucoseLine';
import { ActiveInsulinFigure, amount } from '@/components/InsulinFigures';
import { formatDuration } from '@/lib/time';
import { usePatient } from '@/stores/engine';
import { usePumpNow } from '@/stores/pump';
import { ManualGlucoseSheet } from '../../glucose/ManualGlucose.sheet';
import { useAlarmActive } from '../hooks/useAlarmActive';

function BasalFigure(): ReactNode {
  const { basal } = usePatient();
  const { patch, tempBasal, basalCommand, noInsulin, nowMs } = usePumpNow();
  const rateUph = basal.rateNowUph();
  const temp = tempBasal && tempBasal.endsAtMs > nowMs ? tempBasal : undefined;
  const stopped = patch !== undefined && (rateUph === undefined || noInsulin !== undefined);
  const problem =
    basalCommand?.state === 'unconfirmed' ? 'change unconfirmed' : stopped ? 'not running' : '';
  return (
    <Figure
      testID="basal-rate"
      label={temp ? 'Temp basal' : 'Basal'}
      {...amount(rateUph, 'U/h')}
      tone={problem ? 'warning' : undefined}
      note={problem || (temp && `${formatDuration(temp.endsAtMs - nowMs)} left`)}
    />
  );
}

function ReservoirFigure(): ReactNode {
  const { patch } = usePumpNow();
  const low = useAlarmActive('reservoir_low');
  const empty = patch?.condition === 'empty';
  const level = empty ? 'empty' : low ? 'low' : undefined;
  return (
    <Figure
      testID="reservoir"
      label="Reservoir"
      {...amount(patch?.reservoirU, 'U')}
      tone={empty ? 'warning' : low ? 'caution' : undefined}
      note={patch && patch.link !== 'connected' ? 'last known' : level}
    />
  );
}

export function GlucoseCard({ part }: { part: HeroPart }): ReactNode {
  const { glucose, settings, pump } = usePatient();
  const [entering, setEntering] = useState(false);
  usePumpNow();
  return (
    <>
      <GlucoseHero
        part={part}
        latest={glucose.latest()}
        recent={glucose.trace(RECENT_SPAN_MS)}
        changeMgdl={glucose.change()?.deltaMgdl}
        target={settings.state.getState().therapy}
        action={<IconButton icon={Plus} label="Enter glucose" onPress={() => setEntering(true)} />}
      >
        <ActiveInsulinFigure insulin={pump.insulinOnBoard()} />
        <BasalFigure />
        <ReservoirFigure />
      </GlucoseHero>
      <ManualGlucoseSheet open={entering} onClose={() => setEntering(false)} />
    </>
  );
}
