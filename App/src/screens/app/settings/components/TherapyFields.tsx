import type { GlucoseUnit, TherapyField } from '@companion/core';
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
  form: Form<TherapyField>;
  unit: GlucoseUnit;
}

export function TherapyFields({ form, unit }: TherapyFieldsProps): ReactNode {
  return (
    <>
      <Card>
        <Title>Target range</Title>
        <Pair
          left={<NumberField label="Low target" unit={unit} {...form.field('targetLow')} />}
          right={<NumberField label="High target" unit={unit} {...form.field('targetHigh')} />}
        />
      </Card>
      <Card>
        <Title>Bolus calculation</Title>
        <NumberField
          label="Carb ratio"
          unit="g/U"
          hint="Grams of carbs that 1 U covers."
          {...form.field('carbRatio')}
        />
        <NumberField
          label="Sensitivity factor"
          unit={`${unit} per U`}
          hint="How far 1 U lowers your glucose."
          {...form.field('sensitivity')}
        />
        <NumberField
          label="Insulin action time"
          unit="h"
          hint="How long a bolus counts as active insulin."
          {...form.field('actionHours')}
        />
      </Card>
      <Card>
        <Title>Limits</Title>
        <Pair
          left={<NumberField label="Maximum bolus" unit="U" {...form.field('maxBolus')} />}
          right={<NumberField label="Maximum basal" unit="U/h" {...form.field('maxBasal')} />}
        />
      </Card>
    </>
  );
}
