import { Component, use, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Pump } from '@companion/core';
import { Button } from '@/components/Button';
import { EngineContext } from '@/stores/engine';
import { Halted } from './Halted.layout';

/** A fault in a screen must not put Cancel out of reach. */
function CancelOpenBolus({ pump }: { pump: Pump }): ReactNode {
  const open = useStore(pump.state, (state) => state.boluses.some((bolus) => bolus.open));
  if (!open) return null;
  return <Button label="Cancel bolus" variant="danger" onPress={() => pump.cancelBolus()} />;
}

function Failure({ onRetry }: { onRetry: () => void }): ReactNode {
  const engine = use(EngineContext);
  const patient = engine?.role === 'patient' ? engine : undefined;
  return (
    <Halted
      title="This screen could not be shown"
      message={`${patient ? 'The patch keeps delivering. ' : ''}If it happens again, close the app and open it anew.`}
      onRetry={onRetry}
    >
      {patient && <CancelOpenBolus pump={patient.pump} />}
    </Halted>
  );
}

interface ErrorBoundaryProps {
  children: ReactNode;
  onRetry?: () => void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    const retry = (): void => {
      this.props.onRetry?.();
      this.setState({ failed: false });
    };
    return <Failure onRetry={retry} />;
  }
}
