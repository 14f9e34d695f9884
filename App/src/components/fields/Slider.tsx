import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useToneColor } from '@/lib/tone';
import type { SliderProps } from './types';

export function Slider(props: SliderProps): ReactNode {
  const accent = useToneColor('accent');
  const muted = useToneColor('muted');
  return (
    <NativeSlider
      accessibilityLabel={props.label}
      accessibilityValue={{ text: props.valueText }}
      value={props.value}
      minimumValue={props.min}
      maximumValue={props.max}
      step={props.step}
      minimumTrackTintColor={accent}
      maximumTrackTintColor={muted}
      thumbTintColor={accent}
      style={{ height: 44 }}
      onValueChange={props.onChange}
    />
  );
}
