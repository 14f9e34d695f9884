import type { Alert } from '@companion/core';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from '@/components/Button';
import { navigationRef } from '@/navigation/routes';
import { openLogSheet } from '@/stores/log-sheet';

type NextStep = NonNullable<Alert['nextStep']>;

const changePatch = (): void => navigationRef.navigate('PatchChange');

const STEPS: Record<NextStep, { label: string; take: () => void }> = {
  logCarbs: { label: 'Log carbs', take: openLogSheet },
  replacePatch: { label: 'Replace patch', take: changePatch },
  pairPatch: { label: 'Pair a new patch', take: changePatch },
  startBasal: {
    label: 'Start basal',
    take: () => navigationRef.navigate('PatchChange', { keepPatch: true }),
  },
};

type ButtonProps = ComponentProps<typeof Button>;

interface NextStepButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'disabled'> {
  step: NextStep;
  /** Runs before the step is taken. */
  onPress?: () => void;
}

/** The one thing that the app can do about an alarm. It is never treatment advice. */
export function NextStepButton({ step, onPress, ...look }: NextStepButtonProps): ReactNode {
  const { label, take } = STEPS[step];
  function press(): void {
    onPress?.();
    take();
  }
  return <Button label={label} size="small" {...look} onPress={press} />;
}
