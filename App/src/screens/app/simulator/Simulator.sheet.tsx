import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/Button';
import { ListSection } from '@/components/List';
import { Sheet } from '@/components/overlays/Sheet';
import { SampleHistoryRow } from '../trends/components/SampleHistoryRow';
import { MeterControls } from './components/MeterControls';
import { FaultControls, BluetoothControls } from './components/RadioControls';
import { PatchControls } from './components/PatchControls';
import { ReadingControls } from './components/ReadingControls';

export { FastSwitch } from './components/PatchControls';

export function SimulatorSheet(): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton icon={FlaskConical} label="Simulator" onPress={() => setOpen(true)} />
      <Sheet title="Simulator" open={open} onClose={close}>
        <ReadingControls onSent={close} />
        <PatchControls />
        <ListSection title="History">
          <SampleHistoryRow />
        </ListSection>
        <MeterControls />
        <FaultControls kind="patch" />
        <FaultControls kind="sensor" />
        <FaultControls kind="meter" />
        <BluetoothControls />
      </Sheet>
    </>
  );
}
