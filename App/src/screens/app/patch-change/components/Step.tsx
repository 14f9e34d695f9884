import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { TintedIcon } from '@/components/Icon';
import { Body, Caption, Title } from '@/components/Text';
import { Screen } from '@/layouts/Screen.layout';
import type { Tone } from '@/lib/tone';
import { useCramped } from '@/lib/useCramped';

const STEPS = ['Remove', 'Pair', 'Basal'] as const;

interface StepProps {
  step: (typeof STEPS)[number];
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

/** One step of a patch change: how far along it is, what to do, and the button for it. */
export function Step(props: StepProps): ReactNode {
  const { step, icon, tone, title, message, footer, children } = props;
  const cramped = useCramped();
  const current = STEPS.indexOf(step);
  return (
    <Screen title="Change patch" footer={footer}>
      <View
        role="img"
        aria-label={`Step ${current + 1} of ${STEPS.length}`}
        className="flex-row gap-2 px-1"
      >
        {STEPS.map((name, index) => (
          <View key={name} className="flex-1 gap-1.5">
            <View
              className={cn('h-1.5 rounded-full', index > current ? 'bg-border' : 'bg-accent')}
            />
            {!cramped && (
              <Caption tone={name === step ? 'default' : 'muted'} className="font-medium">
                {name}
              </Caption>
            )}
          </View>
        ))}
      </View>
      <Card testID="patch-step" className="items-center gap-2 px-5 py-6">
        {!cramped && <TintedIcon icon={icon} tone={tone} size={72} />}
        <Title aria-live="polite" className="mt-1 text-center">
          {title}
        </Title>
        <Body tone="muted" className="text-center">
          {message}
        </Body>
      </Card>
      {children}
    </Screen>
  );
}
