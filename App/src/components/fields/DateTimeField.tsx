import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { cn } from 'heroui-native/utils';
import { useEffect, type ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { uses24HourClock } from '@/lib/hour-cycle';
import { formatClock, formatDay } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { useAlarmShowing } from '@/stores/layers';
import { Body } from '../Text';
import { Field, FIELD_BOX } from './Field';
import type { DateTimeFieldProps } from './types';

export function DateTimeField(props: DateTimeFieldProps): ReactNode {
  const { mode, valueMs, onChange, maxMs, ...field } = props;
  const nowMs = useNow();
  const picker = {
    value: new Date(valueMs),
    maximumDate: maxMs === undefined ? undefined : new Date(maxMs),
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };

  // The system's picker is a window of its own, which would lie over an alarm.
  const alarmShowing = useAlarmShowing();
  useEffect(() => {
    if (!alarmShowing || Platform.OS !== 'android') return;
    void DateTimePickerAndroid.dismiss('date');
    void DateTimePickerAndroid.dismiss('time');
  }, [alarmShowing]);

  if (Platform.OS === 'ios') {
    return (
      <Field {...field}>
        <View className="min-h-11 items-start justify-center">
          {!alarmShowing && (
            <DateTimePicker {...picker} mode={mode} accessibilityLabel={field.label} />
          )}
        </View>
      </Field>
    );
  }

  const part = (partMode: 'date' | 'time', text: string): ReactNode => (
    <Pressable
      role="button"
      aria-label={`${field.label}, ${text}`}
      className={cn(FIELD_BOX, 'grow justify-center px-4 active:opacity-70')}
      onPress={() =>
        DateTimePickerAndroid.open({ ...picker, mode: partMode, is24Hour: uses24HourClock() })
      }
    >
      <Body>{text}</Body>
    </Pressable>
  );
  return (
    <Field {...field}>
      <View className="flex-row flex-wrap gap-2">
        {part('date', formatDay(valueMs, nowMs))}
        {mode === 'datetime' && part('time', formatClock(valueMs))}
      </View>
    </Field>
  );
}
