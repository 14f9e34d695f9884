import { useEffect } from 'react';
import { navigationRef } from '@/navigation/routes';
import { onNoticeTap } from '@/services/notifier.service';

/** Opens the alarm whose notification was tapped. */
export function useNotificationTaps(): void {
  useEffect(() => {
    const listen = (): (() => void) =>
      onNoticeTap((alarmId) => {
        if (alarmId) navigationRef.navigate('Alerts', { alarmId }, { pop: true });
      });
    if (navigationRef.isReady()) return listen();
    // The tap that started the app is kept until there are screens to open.
    let stop: (() => void) | undefined;
    const stopWaiting = navigationRef.addListener('ready', () => (stop ??= listen()));
    return () => {
      stopWaiting();
      stop?.();
    };
  }, []);
}
