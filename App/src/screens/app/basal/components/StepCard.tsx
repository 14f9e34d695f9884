import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Slider } from '@/components/fields/Slider';
import type { SliderProps } from '@/components/fields/types';
import { Caption, Headline, Strong } from '@/components/Text';

/** A value in fixed steps. The buttons serve where a slider is too fine for a shaking hand. */
export function StepCard({ hint, ...slider }: SliderProps & { hint?: string }): ReactNode {
  const { label, valueText, value, min, max, step, onChange } = slider;
  const name = label.toLowerCase();
  return (
    <Card className="gap-1">
      <Strong className="text-center text-sm">{label}</Strong>
      <View className="flex-row items-center gap-2">
        <IconButton
          repeatable
          icon={Minus}
          label={`Decrease ${name}`}
          disabled={value <= min}
          onPress={() => onChange(value - step)}
        />
        <Headline aria-live="polite" className="flex-1 text-center">
          {valueText}
        </Headline>
        <IconButton
          repeatable
          icon={Plus}
          label={`Increase ${name}`}
          disabled={value >= max}
          onPress={() => onChange(value + step)}
        />
      </View>
      <Slider {...slider} />
      {hint && <Caption className="text-center">{hint}</Caption>}
    </Card>
  );
}
