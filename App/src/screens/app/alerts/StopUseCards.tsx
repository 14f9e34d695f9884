import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { TintedIcon } from '@/components/Icon';
import { Body, Caption, Title } from '@/components/Text';
import { formatDayAndClock } from '@/lib/time';
import { useCramped } from '@/lib/useCramped';
import { useNow } from '@/lib/useNow';
import { useEngine } from '@/stores/engine';
import { CancelBolus } from './components/CancelBolus';
import { PauseBasal } from './components/PauseBasal';

interface StopUseCardsProps {
  /** A takeover keeps Cancel in its footer, and holds other taps back at first. */
  takeover?: { armed: boolean };
}

/** Only a low offers to stop insulin: doing so in a high risks ketoacidosis. */
export function StopUseCards({ takeover }: StopUseCardsProps): ReactNode {
  const notices = useStore(useEngine().alerts.state, (state) => state.stopUse);
  const nowMs = useNow();
  const cramped = useCramped();
  return notices.map(({ side, title, body, raisedAt }) => (
    <Card key={side} outline="warning" testID={`stop-use-${side}`}>
      <View role="alert" className="gap-3">
        <View className="flex-row items-center gap-3">
          {!cramped && <TintedIcon icon={Hand} tone="warning" />}
          <View className="flex-1">
            <Title>{title}</Title>
            <Caption>{formatDayAndClock(raisedAt, nowMs)}</Caption>
          </View>
        </View>
        <Body>{body}</Body>
      </View>
      {side === 'low' && !takeover && <CancelBolus />}
      {side === 'low' && <PauseBasal disabled={takeover?.armed === false} />}
    </Card>
  ));
}
