import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { Platform, SectionList } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/EmptyState';
import { Caption } from '@/components/Text';
import { Screen } from '@/layouts/Screen.layout';
import { useNow } from '@/lib/useNow';
import type { RouteProps } from '@/navigation/routes';
import { useEngine } from '@/stores/engine';
import { ReadinessBanner } from '../readiness/ReadinessBanner';
import { AlertCard } from './components/AlertCard';

export function AlertsScreen({ route }: RouteProps<'Alerts'>): ReactNode {
  const { alerts, active } = useStore(useEngine().alerts.state);
  const nowMs = useNow();
  const alarmId = route.params?.alarmId;
  // The alert whose notification was tapped leads its section.
  const opened = alerts.find(({ alarmIds }) => alarmId && alarmIds.includes(alarmId));
  const sections = [
    { title: 'Now', data: active },
    { title: 'Earlier', data: alerts.filter((alert) => !alert.active) },
  ]
    .filter(({ data }) => data.length > 0)
    .map(({ title, data }) => ({
      title,
      data: [...data].sort((a, b) => Number(b.id === opened?.id) - Number(a.id === opened?.id)),
    }));
  return (
    <Screen title="Alerts" scroll={false}>
      <SectionList
        key={alarmId}
        sections={sections}
        extraData={nowMs}
        stickySectionHeadersEnabled={false}
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerClassName="gap-2 p-4 pb-safe-offset-6"
        renderSectionHeader={({ section }) => (
          <Caption role="heading" className="px-4 font-medium">
            {section.title}
          </Caption>
        )}
        renderItem={({ item }) => <AlertCard alert={item} nowMs={nowMs} />}
        ListEmptyComponent={
          <EmptyState icon={Bell} title="No alerts" message="Warnings and cautions appear here.">
            <ReadinessBanner />
          </EmptyState>
        }
      />
    </Screen>
  );
}
