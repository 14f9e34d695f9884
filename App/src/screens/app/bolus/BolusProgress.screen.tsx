import { formatAmount, formatUnits, type TrackedBolus } from '@companion/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import Syringe from 'lucide-react-native/icons/syringe';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Body, Caption, Display, Headline, Strong, Title } from '@/components/Text';
import { Screen } from '@/layouts/Screen.layout';
import { formatDayAndClock } from '@/lib/time';
import { TONES, type Tone } from '@/lib/tone';
import { useArmed } from '@/lib/useArmed';
import { useUnloadGuard } from '@/lib/useUnloadGuard';
import type { RouteProps } from '@/navigation/routes';
import { usePatient } from '@/stores/engine';
import { usePumpNow } from '@/stores/pump';
import { simulatorControls } from '@/screens/app/simulator/controls';
import { DoseRing } from './components/DoseRing';
import {
  CancelBolusButton,
  ChangePatchButton,
  CheckPatchButton,
  TryAgainButton,
} from './components/PatchActions';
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

function UnconfirmedAmount({ units }: { units: number }): ReactNode {
  return (
    <View accessible className="items-center">
      <Strong className="text-center">Unconfirmed: up to </Strong>
      <Display testID="unconfirmed-amount">
        {formatUnits(units)}
        <Headline> U </Headline>
      </Display>
      <Strong className="text-center">may have been given.</Strong>
    </View>
  );
}

/** It takes the place of Cancel, so a second tap on Cancel must not close the outcome unread. */
function DoneButton({ id, bolus }: TrackedBolus): ReactNode {
  const navigation = useNavigation();
  const { pump } = usePatient();
  const armed = useArmed();
  function done(): void {
    pump.dismissBolus(id);
    navigation.dispatch(StackActions.popTo('Tabs'));
  }
  const variant = bolus.state === 'failed' ? 'secondary' : 'primary';
  return <Button label="Done" variant={variant} disabled={!armed} onPress={done} />;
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

  const { bolus, open, cancel } = tracked;
  const { title, tone: kind, lines, next, unheard, timeLeft } = describeProgress(tracked, patch);
  const tone = kind === 'info' ? 'accent' : kind;
  const [lead, ...details] = lines;
  const hasFailed = !open && bolus.state === 'failed';
  const isShownAbove = bolus.unconfirmed || bolus.state === 'completed';

  // The page scrolls by itself, so that Cancel stays in view at any text size.
  return (
    <Screen
      title="Bolus"
      scroll={false}
      footer={open ? <CancelBolusButton cancel={cancel} /> : <DoneButton {...tracked} />}
    >
      <ScrollView tabIndex={0} contentContainerClassName="gap-4 p-4">
        <Card
          testID="bolus-progress"
          outline={tone === 'good' ? undefined : tone}
          className="gap-3 py-5"
        >
          <StateHeadline title={title} tone={tone} />
          {bolus.unconfirmed ? (
            <UnconfirmedAmount units={bolus.requestedU} />
          ) : (
            <DoseRing bolus={bolus} tone={tone} lastKnown={unheard} small={unheard === true} />
          )}
          {!isShownAbove && (
            <Title role={undefined} className="text-center">
              {timeLeft ?? lead}
            </Title>
          )}
          {details.map((line) => (
            <Body key={line} tone="muted" className="text-center">
              {line}
            </Body>
          ))}
          {next && (
            <View className={`rounded-2xl px-4 py-3 ${TONES[tone].tint}`}>
              <Strong testID="bolus-next" className="text-center">
                {next}
              </Strong>
            </View>
          )}
          <Caption className="text-center">
            {bolus.carbsG ? `For ${formatAmount(bolus.carbsG)} g · ` : ''}
            {formatDayAndClock(bolus.createdAt, nowMs)}
          </Caption>
        </Card>
        {unheard && <CheckPatchButton />}
        {unheard && <ChangePatchButton variant="quiet" size="small" />}
        {hasFailed && patch?.condition !== 'ok' && <ChangePatchButton variant="primary" />}
        {hasFailed && patch?.condition === 'ok' && <TryAgainButton id={tracked.id} />}
        {open && !unheard && simulatorControls && <simulatorControls.FastSwitch />}
      </ScrollView>
    </Screen>
  );
}
