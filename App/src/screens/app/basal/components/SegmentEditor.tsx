import type { ProgramField, ProgramForm } from '@companion/core';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { FieldMessage } from '@/components/fields/Field';
import { NumberField } from '@/components/fields/TextField';
import { Caption, Strong } from '@/components/Text';
import { formatMinuteOfDay } from '@/lib/time';
import { useCramped } from '@/lib/useCramped';
import { START_MINUTES, StartTimeSheet } from '../StartTime.sheet';

type Segment = ProgramForm['segments'][number];

interface SegmentEditorProps {
  segments: Segment[];
  errors: Partial<Record<ProgramField, string>>;
  onChange: (segments: Segment[]) => void;
}

export function SegmentEditor({ segments, errors, onChange }: SegmentEditorProps): ReactNode {
  const cramped = useCramped();
  // The segment whose start is being picked. A new one is not in the table yet.
  const [placing, setPlacing] = useState<Partial<Segment>>();
  const without = (left?: Partial<Segment>): Segment[] =>
    segments.filter(({ startMinute }) => startMinute !== left?.startMinute);

  function put(segment: Segment, replaced?: Partial<Segment>): void {
    onChange([...without(replaced), segment].sort((a, b) => a.startMinute - b.startMinute));
    setPlacing(undefined);
  }

  return (
    <>
      <Caption>Each rate runs from its start until the next, and the last until midnight.</Caption>
      {/* On a narrow phone, a unit inside each field would squeeze its digits. */}
      {!cramped && (
        <View className="-mb-1 flex-row gap-2">
          <View className="min-w-22">
            <Strong className="text-center text-sm">Start</Strong>
          </View>
          <Strong className="text-sm">Rate (U/h)</Strong>
        </View>
      )}
      {segments.map((segment, index) => {
        const start = formatMinuteOfDay(segment.startMinute);
        const rateField = (
          <NumberField
            label={`Rate from ${start}`}
            hideLabel
            unit={cramped ? 'U/h' : undefined}
            value={segment.rate}
            onChangeText={(rate) => put({ ...segment, rate }, segment)}
          />
        );
        return (
          <View key={segment.startMinute} className="gap-1.5">
            <View className="flex-row items-center gap-2">
              <View className="min-w-22">
                {index === 0 ? (
                  <Strong className="text-center">{start}</Strong>
                ) : (
                  <Button
                    label={start}
                    accessibleName={`Change start ${start}`}
                    variant="secondary"
                    onPress={() => setPlacing(segment)}
                  />
                )}
              </View>
              <View className="flex-1">{!cramped && rateField}</View>
              <View className="w-11">
                {index > 0 && (
                  <IconButton
                    icon={Trash2}
                    label={`Remove segment ${start}`}
                    onPress={() => onChange(without(segment))}
                  />
                )}
              </View>
            </View>
            {cramped && rateField}
            <FieldMessage error={errors[`segment${index}`]} />
          </View>
        );
      })}
      {segments.length < START_MINUTES.length && (
        <Button
          label="Add segment"
          icon={Plus}
          variant="quiet"
          size="small"
          onPress={() => setPlacing({})}
        />
      )}
      <StartTimeSheet
        open={placing !== undefined}
        taken={without(placing).map(({ startMinute }) => startMinute)}
        onPick={(startMinute) => put({ startMinute, rate: placing?.rate ?? '' }, placing)}
        onClose={() => setPlacing(undefined)}
      />
    </>
  );
}
