import type { Alert } from '@companion/core';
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
import { StopUseCard } from './components/StopUseCard';

export function AlertsScreen({ route }: RouteProps<'Alerts'>): ReactNode {
  const { alerts, active, stopUse } = useStore(useEngine().alerts.state);
  const nowMs = useNow();
  const alarmId = route.params?.alarmId;
  // The alert whose notification was tapped leads the others.
  const openedFirst = (some: Alert[]): Alert[] =>
    [...some].sort((a, b) => Number(b.id === alarmId) - Number(a.id === alarmId));
  const sections = [
    { title: 'Now', data: [...stopUse.filter(({ isPast }) => !isPast), ...openedFirst(active)] },
    {
      title: 'Earlier',
      data: [
        ...stopUse.filter(({ isPast }) => isPast),
        ...openedFirst(alerts.filter((alert) => !alert.active)),
      ],
    },
  ].filter(({ data }) => data.length > 0);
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
        keyExtractor={(item) => ('id' in item ? item.id : `${item.patientId} ${item.side}`)}
        renderItem={({ item }) =>
          'id' in item ? <AlertCard alert={item} /> : <StopUseCard notice={item} />
        }
        ListEmptyComponent={
          <EmptyState icon={Bell} title="No alerts" message="Warnings and cautions appear here.">
            <ReadinessBanner />
          </EmptyState>
        }
      />
    </Screen>
  );
}
