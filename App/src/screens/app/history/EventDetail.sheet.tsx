import {
  describeAlarm,
  describeRejection,
  isSimulated,
  recordMs,
  type HistoryEvent,
} from '@companion/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SimulatedMark, UnsyncedMark } from '@/components/Badge';
import { BolusCalculation } from '@/components/bolus/BolusCalculation';
import { BolusOutcome } from '@/components/bolus/BolusOutcome';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { Caption, Overline } from '@/components/Text';
import { ValueLine } from '@/components/ValueLine';
import { formatDayAndClock } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { useEngine, useGlucoseUnit } from '@/stores/engine';
import { DeleteEntry } from '../log/components/DeleteEntry';
import { EntryForm } from '../log/components/EntryForm';
import { describeEvent } from './describe-event';
import { eventFacts, readingCautions } from './event-facts';

interface EventDetailProps {
  /** As it was when it was tapped. */
  opened: HistoryEvent;
  /** The list that it came from, as it is now. */
  listed: HistoryEvent[];
  onClose: () => void;
}

function Facts({ event }: { event: HistoryEvent }): ReactNode {
  const unit = useGlucoseUnit();
  const nowMs = useNow();
  const cautions = event.type === 'glucose' ? readingCautions(event.data) : [];
  return (
    <>
      {event.type === 'bolus' && <BolusOutcome bolus={event.data} />}
      {event.type === 'alarm' && (
        <Notice tone={event.data.level} message={describeAlarm(event.data, unit).body} />
      )}
      {cautions.length > 0 && <Notice tone="caution" message={cautions.join(' ')} />}
      <Card>
        <ValueLine label="Time" value={formatDayAndClock(recordMs(event), nowMs)} />
        {eventFacts(event, unit).map(
          ([label, value]) => !!value && <ValueLine key={label} label={label} value={value} />,
        )}
        {(isSimulated(event) || event.synced === false) && (
          <View className="flex-row flex-wrap gap-2">
            {isSimulated(event) && <SimulatedMark />}
            <UnsyncedMark synced={event.synced ?? true} rejected={event.rejected} />
          </View>
        )}
        {event.rejected !== undefined && <Caption>{describeRejection(event.rejected)}</Caption>}
      </Card>
      {event.type === 'bolus' && event.data.calculation && (
        <Card>
          <Overline role="heading">Calculation</Overline>
          <BolusCalculation {...event.data} calculation={event.data.calculation} />
        </Card>
      )}
    </>
  );
}

function Detail({ opened, listed, onClose }: EventDetailProps): ReactNode {
  const current = listed.find(({ id }) => id === opened.id);
  const event = current ?? opened;
  const { role, records } = useEngine();
  const [editing, setEditing] = useState(false);
  const isEntry = event.type === 'carb' || event.type === 'exercise' || event.type === 'injection';
  if (role !== 'patient' && isEntry && !current) {
    return <Notice tone="caution" message="The patient has moved or deleted this entry." />;
  }
  if (role !== 'patient' || !isEntry) return <Facts event={event} />;
  // Another phone may have moved it out of the list.
  const held = records.find(event.type, event.id);
  if (editing) return <EntryForm entry={held ?? event} onSaved={onClose} />;
  if (records.isDeleted(event.type, event.id)) {
    return <Notice tone="caution" message="This entry was deleted on another device." />;
  }
  return (
    <>
      <Facts event={held ?? event} />
      {held ? (
        <>
          <Button label="Edit" icon={Pencil} onPress={() => setEditing(true)} />
          <DeleteEntry entry={held} onDeleted={onClose} />
        </>
      ) : (
        <Caption>
          You can change this entry once this phone has finished loading your history.
        </Caption>
      )}
    </>
  );
}

export function EventDetailSheet(props: EventDetailProps): ReactNode {
  const { title } = describeEvent(props.opened, useGlucoseUnit());
  return (
    <Sheet open title={title} onClose={props.onClose}>
      <Detail {...props} />
    </Sheet>
  );
}
