import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { Strong } from '@/components/Text';
import { useCaregiver } from '@/stores/engine';

export function PatientPicker(): ReactNode {
  const { care } = useCaregiver();
  const { patients, selectedId } = useStore(care.state);
  if (patients.length < 2) return null;
  return (
    <View role="radiogroup" aria-label="Patient" className="flex-row flex-wrap gap-2">
      {patients.map(({ id, displayName }) => (
        <Pressable
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          className={cn(
            'min-h-11 max-w-full justify-center rounded-3xl px-4 py-2 active:opacity-70',
            id === selectedId ? 'bg-accent' : 'bg-default',
          )}
          onPress={() => care.select(id)}
        >
          <Strong tone={id === selectedId ? 'inverse' : 'default'}>{displayName}</Strong>
        </Pressable>
      ))}
    </View>
  );
}
