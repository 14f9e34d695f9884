import type { Alert, StopUseNotice } from '@companion/core';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Layer } from '@/components/overlays/Layer';
import { Body, Headline } from '@/components/Text';
import { ErrorBoundary, PartBoundary } from '@/layouts/Boundaries';
import { useCramped } from '@/lib/useCramped';
import { useEngine } from '@/stores/engine';
import { isPartOf } from './alert-concerns';
import { AlertProgress } from './components/AlertProgress';
import { CancelBolus } from './components/CancelBolus';
import { NextStepButton } from './components/NextStepButton';
import { StopUseCard } from './components/StopUseCard';
import { WarningPanel } from './components/WarningPanel';
import { useNotificationTaps } from './hooks/useNotificationTaps';
import { useTapGuard } from './hooks/useTapGuard';
import { ANSWER_LABELS, titleOf } from './wording';

const COLUMN = 'w-full max-w-[560px] gap-3 self-center px-4 pt-3';

interface WarningProps {
  alert: Alert;
  armed: boolean;
}

function Details({ alert, armed, notice }: WarningProps & { notice?: StopUseNotice }): ReactNode {
  return (
    <>
      <WarningPanel alert={alert} compact={notice !== undefined} />
      <View className={`${COLUMN} web:empty:hidden`}>
        {notice && <StopUseCard notice={notice} underWarning disabled={!armed} />}
        <AlertProgress alert={alert} className="text-center font-medium" />
      </View>
    </>
  );
}

/** Stands in if the details cannot be drawn, so that the warning can still be read and answered. */
function BareWarning({ alert }: { alert: Alert }): ReactNode {
  return (
    <View className="grow justify-center gap-2 bg-danger p-safe-offset-4">
      <Headline role="heading" tone="inverse" className="text-center">
        {titleOf(alert)}
      </Headline>
      <Body tone="inverse" className="text-center">
        {alert.body}
      </Body>
    </View>
  );
}

function Warning({ alert, armed }: WarningProps): ReactNode {
  const { alerts, role } = useEngine();
  const cramped = useCramped();
  const notice = useStore(alerts.state).stopUse.find(
    ({ patientId, isPast }) => patientId === alert.alarm.userId && !isPast,
  );
  const answer = (): void => alerts.answer(alert.id);
  // The notice has a next step of its own, and on a small phone there is room for only one.
  const nextStep = alert.nextStep && !(isPartOf(alert, notice) && notice?.offers.stopBasal) && (
    <NextStepButton
      step={alert.nextStep}
      variant="secondary"
      size="medium"
      disabled={!armed}
      onPress={answer}
    />
  );
  return (
    <>
      <ScrollView contentContainerClassName="grow" tabIndex={Platform.OS === 'web' ? 0 : undefined}>
        <ErrorBoundary key={alert.id} fallback={() => <BareWarning alert={alert} />}>
          <Details alert={alert} armed={armed} notice={notice} />
        </ErrorBoundary>
        {cramped && <View className={COLUMN}>{nextStep}</View>}
      </ScrollView>
      {/* Cancel lies lowest, where the bolus screen has it, and works from the first moment. */}
      <View className={`${COLUMN} pb-safe-offset-4`}>
        {!cramped && nextStep}
        <Button
          label={ANSWER_LABELS[role]}
          icon={Check}
          size="large"
          disabled={!armed}
          onPress={answer}
        />
        {role === 'patient' && (
          <PartBoundary name="The bolus">
            <CancelBolus />
          </PartBoundary>
        )}
      </View>
    </>
  );
}

/** A warning covers everything until it is answered or ends. The engine plays its siren. */
export function AlarmTakeover(): ReactNode {
  const takeover = useStore(useEngine().alerts.state, (state) => state.takeover);
  const { shown, armed, onTouch } = useTapGuard(takeover);
  useNotificationTaps();
  const spoken = takeover && `Warning. ${titleOf(takeover)}. ${takeover.body}`;
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  if (!shown) return null;
  return (
    <Layer kind="alarm" label={`Warning: ${titleOf(shown)}`}>
      <View
        className="flex-1 bg-background"
        onStartShouldSetResponderCapture={() => {
          onTouch();
          return false;
        }}
      >
        <Warning alert={shown} armed={armed} />
      </View>
    </Layer>
  );
}
