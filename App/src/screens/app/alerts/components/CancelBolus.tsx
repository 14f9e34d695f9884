import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { describeBolus } from '@/components/bolus/describe-bolus';
import { Button } from '@/components/Button';
import { Caption } from '@/components/Text';
import { usePatient } from '@/stores/engine';

const CANCEL_NEWS = {
  asked: 'Asking the patch to stop…',
  unanswered: 'The patch has not answered. Delivery may be continuing.',
};

/** The running bolus. It stays once that has ended, to show how, and so that no button moves. */
export function CancelBolus(): ReactNode {
  const { pump } = usePatient();
  const boluses = useStore(pump.state, (state) => state.boluses);
  const openId = boluses.find(({ open }) => open)?.id;
  const [id, setId] = useState(openId);
  if (openId !== undefined && openId !== id) setId(openId);

  const tracked = boluses.find((bolus) => bolus.id === id);
  if (!tracked) return null;
  const { bolus, open, cancel } = tracked;
  const { title, lines } = describeBolus(bolus);
  return (
    <View className="gap-2">
      <Caption tone="default" className="text-center font-medium">
        Bolus: {title}. {lines[0]}
      </Caption>
      {open && cancel && (
        <Caption role="alert" tone="warning" className="text-center font-medium">
          {CANCEL_NEWS[cancel]}
        </Caption>
      )}
      <Button
        label="Cancel bolus"
        icon={CircleStop}
        variant="danger"
        disabled={!open}
        onPress={() => pump.cancelBolus()}
      />
    </View>
  );
}
