import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TAG = 'watch';

/** False when the system refused. A browser lets go whenever its tab is hidden, so it asks again. */
export function useScreenAwake(): boolean {
  const [awake, setAwake] = useState(true);
  useEffect(() => {
    const hold = (): void => {
      if (AppState.currentState !== 'active') return;
      activateKeepAwakeAsync(TAG).then(
        () => setAwake(true),
        () => setAwake(false),
      );
    };
    const subscription = AppState.addEventListener('change', hold);
    hold();
    return () => {
      subscription.remove();
      deactivateKeepAwake(TAG).catch(() => undefined);
    };
  }, []);
  return awake;
}
