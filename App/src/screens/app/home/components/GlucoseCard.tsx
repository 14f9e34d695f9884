import { formatUnits } from '@companion/core';
import Activity from 'lucide-react-native/icons/activity';
import Droplet from 'lucide-react-native/icons/droplet';
import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Figure, FigureRow } from '@/components/Figure';
import { GlucoseDisplay } from '@/components/GlucoseDisplay';
import { Title } from '@/components/Text';
import { formatDuration } from '@/lib/time';
import { usePatient } from '@/stores/engine';
import { usePumpNow } from '@/stores/pump';
import { ManualGlucoseSheet } from '../../glucose/ManualGlucose.sheet';
import { useAlarmActive } from '../hooks/useAlarmActive';
import { GlucoseSources } from './GlucoseSources';

function amount(units: number | undefined, unit: string): { value: string; unit?: string } {
  return units === undefined ? { value: '–' } : { value: formatUnits(units), unit };
}

export function GlucoseCard(): ReactNode {
  const { glucose, settings, pump, basal } = usePatient();
  const { patch, tempBasal, basalCommand, nowMs } = usePumpNow();
  const [entering, setEntering] = useState(false);
  const { glucoseUnit, therapy } = settings.state.getState();
  const { activeU, unconfirmedU } = pump.insulinOnBoard();
  const rateUph = basal.rateNowUph();
  const reservoirLow = useAlarmActive('reservoir_low');
  const noBasal = patch !== undefined && rateUph === undefined;
  const temp = tempBasal && tempBasal.endsAtMs > nowMs ? tempBasal : undefined;
  const empty = patch?.condition === 'empty';
  const basalNote =
    basalCommand?.state === 'unconfirmed'
      ? 'change unconfirmed'
      : noBasal
        ? 'not running'
        : undefined;
  const level = empty ? 'empty' : reservoirLow ? 'low' : undefined;
  return (
    <Card className="gap-0 pb-5">
      <View className="flex-row items-center justify-between pl-1">
        <Title>Glucose</Title>
        <IconButton icon={Plus} label="Enter glucose" onPress={() => setEntering(true)} />
      </View>
      <View className="gap-5">
        <GlucoseDisplay latest={glucose.latest()} unit={glucoseUnit} target={therapy} />
        <GlucoseSources />
        <FigureRow>
          <Figure
            testID="active-insulin"
            icon={Activity}
            label="Active insulin"
            {...amount(activeU, 'U')}
            tone={unconfirmedU > 0 ? 'warning' : undefined}
            note={unconfirmedU > 0 ? `up to ${formatUnits(unconfirmedU)} U unconfirmed` : undefined}
          />
          <Figure
            testID="basal-rate"
            icon={Gauge}
            label={temp ? 'Temp basal' : 'Basal'}
            {...amount(rateUph, 'U/h')}
            tone={basalNote && 'warning'}
            note={basalNote ?? (temp && `${formatDuration(temp.endsAtMs - nowMs)} left`)}
          />
          <Figure
            testID="reservoir"
            icon={Droplet}
            label="Reservoir"
            {...amount(patch?.reservoirU, 'U')}
            tone={empty ? 'warning' : reservoirLow ? 'caution' : undefined}
            note={patch && patch.link !== 'connected' ? 'last known' : level}
          />
        </FigureRow>
      </View>
      <ManualGlucoseSheet open={entering} onClose={() => setEntering(false)} />
    </Card>
  );
}
