import type { DeviceKind } from '@companion/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/Badge';
import { ListRow, ListSection } from '@/components/List';
import { Caption } from '@/components/Text';
import { KINDS } from '../kinds';

interface PairedDeviceProps {
  kind: DeviceKind;
  serial: string;
  status: BadgeProps;
  detail?: string;
  fault?: string;
  /** Its buttons. */
  children?: ReactNode;
}

export function PairedDevice(props: PairedDeviceProps): ReactNode {
  const { kind, serial, status, detail, fault, children } = props;
  return (
    <ListSection title={KINDS[kind].title}>
      <View testID={`paired-${kind}`}>
        <ListRow
          icon={KINDS[kind].icon}
          title={serial}
          detail={detail}
          trailing={<Badge {...status} />}
        >
          {fault && <Caption tone="caution">{fault}</Caption>}
        </ListRow>
        {children && <View className="flex-row flex-wrap gap-2 px-4 pb-4">{children}</View>}
      </View>
    </ListSection>
  );
}
