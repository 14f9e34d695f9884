import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNow } from '@/lib/useNow';
import { useCaregiver } from '@/stores/engine';
import { AlertCard } from '../../alerts/components/AlertCard';

/** Of every patient, so that picking one hides no alert of another. */
export function ActiveAlerts(): ReactNode {
  const alerts = useStore(useCaregiver().alerts.state, (state) => state.alerts);
  const nowMs = useNow();
  return alerts
    .filter(({ active }) => active)
    .map((alert) => <AlertCard key={alert.id} alert={alert} nowMs={nowMs} />);
}
