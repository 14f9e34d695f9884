import type { Unsubscribe } from '@companion/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/** Keeps something going while this screen is in front and the app is open. Each return restarts it. */
export function useWhileVisible(start: (() => Unsubscribe) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      let stop = start?.();
      const subscription = AppState.addEventListener('change', (now) => {
        stop?.();
        stop = now === 'active' ? start?.() : undefined;
      });
      return () => {
        subscription.remove();
        stop?.();
      };
    }, [start]),
  );
}
