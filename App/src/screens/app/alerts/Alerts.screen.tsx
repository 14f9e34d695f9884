import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { FlatList, Platform } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/layouts/Screen.layout';
import { useNow } from '@/lib/useNow';
import type { RouteProps } from '@/navigation/routes';
import { useEngine } from '@/stores/engine';
import { ReadinessBanner } from '../readiness/ReadinessBanner';
import { AlertCard } from './components/AlertCard';

export function AlertsScreen({ route }: RouteProps<'Alerts'>): ReactNode {
  const alerts = useStore(useEngine().alerts.state, (state) => state.alerts);
  const nowMs = useNow();
  const alarmId = route.params?.alarmId;
  const opened = alerts.find(({ alarmIds }) => alarmId && alarmIds.includes(alarmId));
  const listed = opened ? [opened, ...alerts.filter((alert) => alert !== opened)] : alerts;
  return (
    <Screen title="Alerts" scroll={false}>
      <FlatList
        key={alarmId}
        data={listed}
        extraData={nowMs}
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerClassName="gap-4 p-4 pb-safe-offset-6"
        renderItem={({ item }) => <AlertCard alert={item} nowMs={nowMs} />}
        ListEmptyComponent={
          <EmptyState
            icon={Bell}
            title="No alerts"
            message="Warnings and cautions are listed here."
          >
            <ReadinessBanner />
          </EmptyState>
        }
      />
    </Screen>
  );
}
