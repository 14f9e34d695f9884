import type { Pump } from '@companion/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, use, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { StatusLine } from '@/components/StatusLine';
import { CautionBanner } from '@/screens/app/alerts/CautionBanner';
import { EngineContext } from '@/stores/engine';
import { useCovered } from '@/stores/layers';
import { useBolusOpen } from '@/stores/status';

interface ErrorBoundaryProps {
  /** What stands in for the children after a fault. */
  fallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    const { fallback, children } = this.props;
    return this.state.failed ? fallback(() => this.setState({ failed: false })) : children;
  }
}

interface HaltedProps {
  title: string;
  message: string;
  onRetry: () => unknown;
  children?: ReactNode;
}

/** Stands in for the app when it cannot go on. It needs neither the engine nor navigation. */
export function Halted({ title, message, onRetry, children }: HaltedProps): ReactNode {
  return (
    <ScrollView
      testID="halted"
      className="flex-1 bg-background"
      contentContainerClassName="w-full max-w-[560px] grow justify-center self-center p-safe-offset-4"
    >
      <EmptyState icon={TriangleAlert} title={title} message={message}>
        <Button label="Try again" className="mt-3" onPress={onRetry} />
        {children}
      </EmptyState>
    </ScrollView>
  );
}

interface Exits {
  onBack?: () => void;
  /** Shown to a patient only. */
  onBolus?: () => void;
}

function BolusActions({ pump, onBolus }: Exits & { pump: Pump }): ReactNode {
  if (useBolusOpen()) {
    return <Button label="Cancel bolus" variant="danger" onPress={() => pump.cancelBolus()} />;
  }
  return onBolus && <Button label="Bolus" variant="secondary" onPress={onBolus} />;
}

function FaultScreen({ onRetry, onBack, onBolus }: Exits & { onRetry: () => void }): ReactNode {
  const engine = use(EngineContext);
  // A sheet or a dialog shows the banner itself.
  const inFront = !useCovered();
  return (
    <>
      <Halted
        title="This screen could not be shown"
        message="If it happens again, close the app and reopen it."
        onRetry={onRetry}
      >
        {engine?.role === 'patient' && <BolusActions pump={engine.pump} onBolus={onBolus} />}
        {onBack && <Button label="Back" variant="quiet" onPress={onBack} />}
      </Halted>
      {inFront && <CautionBanner className="px-4 pb-safe-offset-4" />}
    </>
  );
}

/** Keeps a fault inside one screen or sheet, and leaves Bolus and Cancel within reach. */
export function ScreenBoundary({ children, ...exits }: Exits & { children: ReactNode }): ReactNode {
  return (
    <ErrorBoundary fallback={(retry) => <FaultScreen onRetry={retry} {...exits} />}>
      {children}
    </ErrorBoundary>
  );
}

/** Keeps a fault inside one part of a screen. `name` says what is missing, such as "Glucose". */
export function PartBoundary({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return (
    <ErrorBoundary
      fallback={(retry) => (
        <StatusLine
          tone="warning"
          icon={TriangleAlert}
          title={`${name} could not be shown`}
          action="Try again"
          onPress={retry}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
