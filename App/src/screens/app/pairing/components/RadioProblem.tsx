import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useBluetoothProblem } from '../../readiness/useBluetoothProblem';

/** Why Bluetooth cannot be used, and the fix. It shows nothing while all is well. */
export function RadioProblem(): ReactNode {
  const problem = useBluetoothProblem();
  if (!problem) return null;
  const { title, message, fix } = problem;
  return (
    <Notice testID="bluetooth" tone="caution" icon={BluetoothOff} title={title} message={message}>
      {fix && <Button label={fix.label} size="small" onPress={fix.apply} />}
    </Notice>
  );
}
