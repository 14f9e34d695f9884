import { therapyLabel, type GlucoseUnit, type TherapyField } from '@companion/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { NumberField } from '@/components/fields/TextField';
import { Title } from '@/components/Text';
import { useCramped } from '@/lib/useCramped';
import type { Form } from '@/lib/useForm';

function Pair({ left, right }: { left: ReactNode; right: ReactNode }): ReactNode {
  const cramped = useCramped();
  const half = cramped ? undefined : 'min-w-35 flex-1';
  return (
    <View className={cramped ? 'gap-3' : 'flex-row flex-wrap gap-3'}>
      <View className={half}>{left}</View>
      <View className={half}>{right}</View>
    </View>
  );
}

interface TherapyFieldsProps {
  form: Pick<Form<TherapyField>, 'field'>;
  unit: GlucoseUnit;
  /** Goes under the carb ratio. */
  children: ReactNode;
}

export function TherapyFields({ form, unit, children }: TherapyFieldsProps): ReactNode {
  const field = (name: TherapyField, hint?: string): ReactNode => (
    <NumberField {...therapyLabel(name, unit)} hint={hint} {...form.field(name)} />
  );
  return (
    <>
      <Card>
        <Title>Target range</Title>
        <Pair
          left={field('targetLow', 'Under this, no dose is filled in.')}
          right={field('targetHigh', 'Corrections aim for this value.')}
        />
      </Card>
      <Card>
        <Title>Bolus calculation</Title>
        {field('carbRatio', 'Grams of carbs that 1 U covers.')}
        {children}
        {field('sensitivity', 'How far 1 U lowers your glucose.')}
        {field('actionHours', 'How long a dose counts as active insulin.')}
      </Card>
      <Card>
        <Title>Limits</Title>
        <Pair left={field('maxBolus')} right={field('maxBasal')} />
      </Card>
    </>
  );
}
