import type { Alert } from '@companion/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { use, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Caption, Strong } from '@/components/Text';
import { useArmed } from '@/lib/useArmed';
import { useCramped } from '@/lib/useCramped';
import { EngineContext, type Engine } from '@/stores/engine';
import { titleOf } from './wording';

// It shares the screen with a page, so its text grows less than the page's.
const MAX_FONT_SCALE = 1.25;

function Banner({ alert, onAnswer }: { alert: Alert; onAnswer: () => void }): ReactNode {
  // It can appear under a finger that was aimed at the page.
  const armed = useArmed();
  const cramped = useCramped();
  const title = titleOf(alert);
  const spoken = `Caution. ${title}. ${alert.body}`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);
  return (
    <View role="alert" testID="caution-banner" className="w-full max-w-[528px] self-center">
      <Tappable
        aria-label={`${spoken} OK`}
        disabled={!armed}
        className="min-h-16 flex-row items-center gap-3 rounded-3xl bg-warning py-2.5 pr-3 pl-4 active:opacity-80"
        onPress={onAnswer}
      >
        {!cramped && <Icon icon={TriangleAlert} tone="onAmber" size={24} />}
        <View className="flex-1">
          <Strong
            tone="onAmber"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="font-semibold web:text-[min(1rem,20px)] web:leading-[1.3]"
          >
            {title}
          </Strong>
          <Caption
            tone="onAmber"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="web:text-[min(0.875rem,17px)] web:leading-[1.3]"
          >
            {alert.body}
          </Caption>
        </View>
        <View className="h-11 min-w-14 items-center justify-center rounded-full bg-black">
          <Strong tone="inverse" allowFontScaling={false} className="text-[16px] leading-[20px]">
            OK
          </Strong>
        </View>
      </Tappable>
    </View>
  );
}

function Unanswered({ engine, className }: { engine: Engine; className?: string }): ReactNode {
  const { alerts } = engine;
  const alert = useStore(alerts.state, (state) => state.banner);
  if (!alert) return null;
  return (
    <View className={className}>
      <Banner key={alert.id} alert={alert} onAnswer={() => alerts.answer(alert.id)} />
    </View>
  );
}

/** The caution that is waiting for an answer (A13). Whatever is in front shows it. */
export function CautionBanner({ className }: { className?: string }): ReactNode {
  const engine = use(EngineContext);
  return engine && <Unanswered engine={engine} className={className} />;
}
