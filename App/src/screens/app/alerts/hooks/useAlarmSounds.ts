import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { playCaution, startSiren } from '@/services/siren.service';
import { useEngine } from '@/stores/engine';
import { titleOf } from '../wording';

/** With the app in front every alarm sounds, with or without notification permission (A13). */
export function useAlarmSounds(): void {
  const { state } = useEngine().alerts;
  const takeover = useStore(state, (now) => now.takeover);
  const lastSound = useStore(state, (now) => now.lastSound);
  const sirenOn = takeover !== undefined;
  const spoken = takeover && `Warning. ${titleOf(takeover)}. ${takeover.body}`;

  useEffect(() => (sirenOn ? startSiren() : undefined), [sirenOn]);
  useEffect(() => {
    if (lastSound && !state.getState().takeover) playCaution();
  }, [lastSound, state]);
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);
}
