import type { DeviceKind, LinkState } from '@companion/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ListRow, ListSection } from '@/components/List';
import { Caption } from '@/components/Text';
import type { Tone } from '@/lib/tone';
import { KINDS } from '../kinds';

const LINKS: Record<LinkState, { label: string; tone: Tone }> = {
  connected: { label: 'Connected', tone: 'good' },
  connecting: { label: 'Connecting…', tone: 'muted' },
  disconnected: { label: 'Disconnected', tone: 'caution' },
};

interface PairedDeviceProps {
  kind: DeviceKind;
  serial: string;
  link: LinkState;
  fault?: string;
  onReplace: () => void;
  onRemove: () => void;
}

export function PairedDevice(props: PairedDeviceProps): ReactNode {
  const { kind, serial, link, fault, onReplace, onRemove } = props;
  // A meter is off between tests, which is no cause for concern.
  const isResting = kind === 'meter' && link !== 'connected';
  return (
    <ListSection title={KINDS[kind].title}>
      <View testID={`paired-${kind}`}>
        <ListRow
          icon={KINDS[kind].icon}
          title={serial}
          trailing={<Badge {...(isResting ? { label: 'Paired' } : LINKS[link])} />}
        >
          {fault && <Caption tone="caution">{fault}</Caption>}
        </ListRow>
        <View className="flex-row flex-wrap gap-2 px-4 pb-4">
          <Button
            label="Replace"
            accessibleName={`Replace ${kind}`}
            variant="secondary"
            size="small"
            className="grow"
            onPress={onReplace}
          />
          <Button
            label="Remove"
            accessibleName={`Remove ${kind}`}
            variant="dangerSoft"
            size="small"
            className="grow"
            onPress={onRemove}
          />
        </View>
      </View>
    </ListSection>
  );
}
