import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { usePatient } from '@/stores/engine';

/** Scans while the screen can be seen. Each return to it checks the permission again. */
export function useScan(enabled: boolean): void {
  const { pairing } = usePatient();
  useFocusEffect(
    useCallback(() => {
      if (!enabled) return undefined;
      let stopScan = pairing.scan();
      const subscription = AppState.addEventListener('change', (status) => {
        stopScan();
        if (status === 'active') stopScan = pairing.scan();
      });
      return () => {
        subscription.remove();
        stopScan();
      };
    }, [enabled, pairing]),
  );
}
