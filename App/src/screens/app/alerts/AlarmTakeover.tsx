import type { Alert } from '@companion/core';
import Check from 'lucide-react-native/icons/check';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { SimulatedMark } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Layer } from '@/components/overlays/Layer';
import { Body, Caption, Headline, Overline, Title } from '@/components/Text';
import { useCramped } from '@/lib/useCramped';
import { useNow } from '@/lib/useNow';
import { startSiren } from '@/services/siren.service';
import { useEngine } from '@/stores/engine';
import { AlertProgress } from './components/AlertProgress';
import { CancelBolus } from './components/CancelBolus';
import { useNoticeTaps } from './hooks/useNoticeTaps';
import { useTapGuard } from './hooks/useTapGuard';
import { StopUseCards } from './StopUseCards';
import { ANSWER_LABELS, describeTime, titleOf } from './wording';

function Warning({ alert, armed }: { alert: Alert; armed: boolean }): ReactNode {
  const { alerts, role } = useEngine();
  const hasStopUse = useStore(alerts.state, (state) => state.stopUse.length > 0);
  const cramped = useCramped();
  const nowMs = useNow();
  return (
    <>
      <ScrollView contentContainerClassName="grow" tabIndex={Platform.OS === 'web' ? 0 : undefined}>
        <View className="grow items-center justify-center gap-2 rounded-b-4xl bg-danger px-4 pt-safe-offset-6 pb-6">
          {!cramped && <Icon icon={OctagonAlert} tone="inverse" size={48} />}
          <Overline tone="inverse" className="text-center">
            {hasStopUse ? 'Warning · stop-use notice below' : 'Warning'}
          </Overline>
          <Headline role="heading" tone="inverse" className="max-w-full text-center">
            {alert.title}
          </Headline>
          {alert.patientName !== undefined && (
            <Title role={undefined} tone="inverse" className="max-w-full text-center">
              {alert.patientName}
            </Title>
          )}
          <Body tone="inverse" className="max-w-[528px] text-center text-lg">
            {alert.body}
          </Body>
          <Caption tone="inverse" className="text-center">
            {describeTime(alert, nowMs)}
            {!alert.active && ' · It has since ended'}
          </Caption>
        </View>
        <View className="w-full max-w-[560px] gap-4 self-center px-4 pt-4">
          <StopUseCards takeover={{ armed }} />
          <View className="flex-row flex-wrap justify-center gap-2">
            <AlertProgress alert={alert} />
            {alert.alarm.simulated && <SimulatedMark />}
          </View>
        </View>
      </ScrollView>
      {/* Cancel lies lowest, where the bolus screen has it, and works from the first moment. */}
      <View className="w-full max-w-[560px] gap-3 self-center px-4 pt-3 pb-safe-offset-4">
        <Button
          label={ANSWER_LABELS[role]}
          icon={Check}
          size="large"
          disabled={!armed}
          onPress={() => alerts.answer(alert.id)}
        />
        {role === 'patient' && <CancelBolus />}
      </View>
    </>
  );
}

/** A warning covers everything, with sound and vibration, until it is answered. */
export function AlarmTakeover(): ReactNode {
  const takeover = useStore(useEngine().alerts.state, (state) => state.takeover);
  const { shown, armed, onTouch } = useTapGuard(takeover);
  const sounding = takeover !== undefined;
  const spoken = takeover && `Warning. ${titleOf(takeover)}. ${takeover.body}`;

  useNoticeTaps();
  useEffect(() => (sounding ? startSiren() : undefined), [sounding]);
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
