import { SAME_MEAL_MS, type Patch, type TrackedBolus } from '@companion/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import Syringe from 'lucide-react-native/icons/syringe';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Body, Caption, Headline, Strong } from '@/components/Text';
import { Screen } from '@/layouts/Screen.layout';
import { formatDayAndClock } from '@/lib/time';
import type { Tone } from '@/lib/tone';
import { useArmed } from '@/lib/useArmed';
import { useUnloadGuard } from '@/lib/useUnloadGuard';
import type { RouteProps } from '@/navigation/routes';
import { usePatient } from '@/stores/engine';
import { usePumpNow } from '@/stores/pump';
import { SpeedSwitch } from '@/screens/app/simulator/SpeedSwitch';
import { DoseRing } from './components/DoseRing';
import { CancelBolusButton, CheckPatchButton } from './components/PatchActions';
import { describeProgress } from './describe-progress';

function StateHeadline({ title, tone }: { title: string; tone: Tone }): ReactNode {
  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    // Narrow enough that the longest headline breaks at its dash.
    <View className="max-w-[252px] self-center">
      <Headline
        role="heading"
        aria-live="assertive"
        testID="bolus-state"
        tone={tone}
        className="text-center"
      >
        {title}
      </Headline>
    </View>
  );
}

interface NextStepsProps {
  tracked: TrackedBolus;
  patch?: Patch;
  unheard?: boolean;
  nowMs: number;
}

function NextSteps({ tracked, patch, unheard, nowMs }: NextStepsProps): ReactNode {
  const navigation = useNavigation();
  const { id, bolus, open } = tracked;
  const toPairing = (): void => navigation.navigate('Pairing');
  if (open) {
    return (
      unheard && (
        <>
          <CheckPatchButton />
          <Button label="Replace patch" variant="quiet" size="small" onPress={toPairing} />
        </>
      )
    );
  }
  if (bolus.state !== 'failed') return null;
  if (patch?.condition !== 'ok') {
    return (
      <Button
        label={patch ? 'Replace patch' : 'Pair a patch'}
        variant="secondary"
        onPress={toPairing}
      />
    );
  }
  if (bolus.unconfirmed || nowMs - Date.parse(bolus.createdAt) > SAME_MEAL_MS) return null;
  const tryAgain = (): void => navigation.dispatch(StackActions.replace('Bolus', { retryOf: id }));
  return <Button label="Try again" variant="secondary" onPress={tryAgain} />;
}

/** It takes the place of Cancel, so a second tap on Cancel must not close the outcome unread. */
function DoneButton({ id }: { id: string }): ReactNode {
  const navigation = useNavigation();
  const { pump } = usePatient();
  const armed = useArmed();
  function done(): void {
    pump.dismissBolus(id);
    navigation.dispatch(StackActions.popTo('Tabs'));
  }
  return <Button label="Done" disabled={!armed} onPress={done} />;
}

export function BolusProgressScreen({ route }: RouteProps<'BolusProgress'>): ReactNode {
  const { boluses, patch, nowMs } = usePumpNow();
  const tracked = boluses.find(({ id }) => id === route.params.id);
  useUnloadGuard(tracked?.open ?? false);
  if (!tracked) {
    return (
      <Screen title="Bolus">
        <EmptyState
          icon={Syringe}
          title="This bolus is over"
          message="You can find it in History."
        />
      </Screen>
    );
  }

  const { id, bolus, open, cancel } = tracked;
  const { title, tone: kind, lines, next, unheard } = describeProgress(tracked, patch);
  const tone = kind === 'info' ? 'accent' : kind;
  const [lead, ...details] = lines;

  // The page scrolls by itself, so that Cancel stays in view at any text size.
  return (
    <Screen
      title="Bolus"
      scroll={false}
      footer={open ? <CancelBolusButton cancel={cancel} /> : <DoneButton id={id} />}
    >
      <ScrollView tabIndex={0} contentContainerClassName="gap-4 p-4">
        <Card
          testID="bolus-progress"
          outline={tone === 'good' ? undefined : tone}
          className="gap-4 py-5"
        >
          <View className="gap-1">
            <StateHeadline title={title} tone={tone} />
            <Strong className="text-center">{lead}</Strong>
          </View>
          <DoseRing bolus={bolus} tone={tone} lastKnown={unheard} small={next !== undefined} />
          {details.map((line) => (
            <Body key={line} className="text-center text-sm">
              {line}
            </Body>
          ))}
          <Caption className="text-center">{formatDayAndClock(bolus.createdAt, nowMs)}</Caption>
        </Card>
        {next && (
          <Notice testID="bolus-next" tone={kind} title="What now" message={next}>
            <NextSteps tracked={tracked} patch={patch} unheard={unheard} nowMs={nowMs} />
          </Notice>
        )}
        {open && !bolus.unconfirmed && <SpeedSwitch />}
      </ScrollView>
    </Screen>
  );
}
