import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { MinorButton } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useEngine } from '@/stores/engine';

/** What another phone or the portal changed in the settings, until it is dismissed (S10). */
export function ChangedElsewhere(): ReactNode {
  const { settings } = useEngine();
  const lines = useStore(settings.state, (state) => state.changedElsewhere);
  if (lines.length === 0) return null;
  return (
    <Notice
      testID="changed-elsewhere"
      tone="caution"
      title="Changed on another device"
      message={lines.join('\n')}
    >
      <MinorButton label="Got it" onPress={() => settings.dismissChange()} />
    </Notice>
  );
}
