import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { describeBolus } from '@/components/bolus/describe-bolus';
import { Button } from '@/components/Button';
import { Caption } from '@/components/Text';
import { usePatient } from '@/stores/engine';
import { CancelBolusButton } from '../../bolus/components/PatchActions';
import { CANCEL_NEWS } from '../../bolus/describe-progress';

/** The running bolus. It stays once that has ended, to show how, and so that no button moves. */
export function CancelBolus(): ReactNode {
  const { pump } = usePatient();
  const boluses = useStore(pump.state, (state) => state.boluses);
  const openId = boluses.find(({ open }) => open)?.id;
  const [id, setId] = useState(openId);
  if (openId !== undefined && openId !== id) setId(openId);

  const tracked = boluses.find((bolus) => bolus.id === id);
  if (!tracked || (tracked.dismissed && !tracked.open)) return null;
  const { bolus, open, cancel } = tracked;
  const { title, lines } = describeBolus(bolus);
  const news = open && cancel ? CANCEL_NEWS[cancel] : undefined;
  return (
    <View className="gap-2">
      <Caption
        aria-live="polite"
        tone={news ? 'warning' : 'default'}
        maxFontSizeMultiplier={1.3}
        className="text-center font-medium web:text-[min(0.875rem,18px)]"
      >
        {news ?? `Bolus: ${title}. ${lines[0]}`}
      </Caption>
      {open ? (
        <CancelBolusButton cancel={cancel} />
      ) : (
        <Button label="Bolus ended" variant="secondary" disabled onPress={() => undefined} />
      )}
    </View>
  );
}
