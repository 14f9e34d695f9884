import { formatHours, LIMITS, type Hours, type StretchForm } from '@companion/core';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton, MinorButton } from '@/components/Button';
import { NumberField } from '@/components/fields/TextField';
import { Caption } from '@/components/Text';
import { formatMinuteOfDay } from '@/lib/time';
import { StartTimeSheet } from '../../basal/StartTime.sheet';

interface TherapyStretchesProps {
  stretches: StretchForm[];
  errors: Partial<Record<`stretch${number}`, string>>;
  onChange: (stretches: StretchForm[]) => void;
}

/** The times of day that have a carb ratio of their own (C15). */
export function TherapyStretches(props: TherapyStretchesProps): ReactNode {
  const { stretches, errors, onChange } = props;
  // The stretch whose hours are being picked, start first. A new one is not in the list yet.
  const [placing, setPlacing] = useState<{ index: number; startMinute?: number }>();
  const from = placing?.startMinute;

  function put(index: number, hours: Hours, carbRatio = stretches[index]?.carbRatio ?? ''): void {
    const next = [...stretches];
    next[index] = { ...hours, carbRatio };
    onChange(next);
  }

  function pick(minute: number): void {
    if (!placing) return;
    if (from === undefined) return setPlacing({ ...placing, startMinute: minute });
    put(placing.index, { startMinute: from, endMinute: minute });
    setPlacing(undefined);
  }

  return (
    <>
      {stretches.map((stretch, index) => {
        const hours = formatHours(stretch, formatMinuteOfDay);
        return (
          <View key={index} className="gap-2 border-t border-border pt-3">
            <View className="flex-row items-center justify-between gap-2">
              <MinorButton
                label={hours}
                accessibleName={`Change the hours ${hours}`}
                className="shrink"
                onPress={() => setPlacing({ index })}
              />
              <IconButton
                icon={Trash2}
                label={`Remove the ratio for ${hours}`}
                onPress={() => onChange(stretches.filter((other) => other !== stretch))}
              />
            </View>
            <NumberField
              label={`Carb ratio for ${hours}`}
              hideLabel
              unit="g/U"
              value={stretch.carbRatio}
              error={errors[`stretch${index}`]}
              onChangeText={(text) => put(index, stretch, text)}
            />
          </View>
        );
      })}
      {stretches.length > 0 && (
        <Caption>These hours follow the patch’s clock. The first ratio holds outside them.</Caption>
      )}
      {stretches.length < LIMITS.ratioStretches && (
        <Button
          label="Add a ratio for a time of day"
          icon={Plus}
          variant="quiet"
          size="small"
          onPress={() => setPlacing({ index: stretches.length })}
        />
      )}
      <StartTimeSheet
        open={placing !== undefined}
        title={
          from === undefined ? 'This ratio starts at' : `From ${formatMinuteOfDay(from)} until`
        }
        taken={from === undefined ? [] : [from]}
        onPick={pick}
        onClose={() => setPlacing(undefined)}
      />
    </>
  );
}
