import type { Finding } from '@companion/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { ListRow, ListSection } from '@/components/List';
import { Screen } from '@/layouts/Screen.layout';
import { readinessStore } from '@/stores/readiness.store';
import { applyFix, FIX_LABELS } from './fixes';
import { NotificationTest } from './NotificationTest';

const SECTIONS = [
  { state: 'problem', title: 'Alarms could be missed', icon: TriangleAlert, tone: 'caution' },
  { state: 'note', title: 'Good to know', icon: Info, tone: 'accent' },
  { state: 'ok', title: 'Working', icon: CircleCheck, tone: 'good' },
] as const;

function FixButton({ title, state, fix }: Finding): ReactNode {
  if (!fix) return null;
  return (
    <Button
      label={FIX_LABELS[fix]}
      accessibleName={`${FIX_LABELS[fix]}: ${title}`}
      variant={state === 'problem' ? 'primary' : 'secondary'}
      size="small"
      className="mt-2 self-start"
      onPress={() => applyFix(fix)}
    />
  );
}

export function ReadinessScreen(): ReactNode {
  const all = useStore(readinessStore, (state) => state.readiness?.checks) ?? [];
  const sections = SECTIONS.map(({ state, title, ...look }) => {
    const checks = all.filter((check) => check.state === state);
    if (checks.length === 0) return null;
    return (
      <ListSection key={state} title={title}>
        {checks.map((check) => (
          <ListRow key={check.id} title={check.title} detail={check.detail} {...look}>
            <FixButton {...check} />
          </ListRow>
        ))}
      </ListSection>
    );
  });
  return (
    <Screen title="Alarm readiness" footer={<NotificationTest />}>
      {sections}
    </Screen>
  );
}
