import { ACCESS_REMOVED } from '@companion/core';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useCaregiver } from '@/stores/engine';

export function RemovedNotices(): ReactNode {
  const { care } = useCaregiver();
  const removed = useStore(care.state, (state) => state.removed);
  return removed.map(({ id, displayName }) => (
    <Notice
      key={id}
      tone="caution"
      title={`${displayName}: ${ACCESS_REMOVED}`}
      message="You no longer get their alarms or see their data."
    >
      <Button
        label="Dismiss"
        accessibleName={`Dismiss notice about ${displayName}`}
        variant="secondary"
        size="small"
        onPress={() => care.dismissRemoved(id)}
      />
    </Notice>
  ));
}
