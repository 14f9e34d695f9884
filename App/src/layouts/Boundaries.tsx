import type { Pump } from '@companion/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { use, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { StatusLine } from '@/components/StatusLine';
import { CautionBanner } from '@/screens/app/alerts/CautionBanner';
import { EngineContext } from '@/stores/engine';
import { useCovered } from '@/stores/layers';
import { ErrorBoundary } from './ErrorBoundary';
import { Halted } from './Halted.layout';

interface Exits {
  onBack?: () => void;
  /** Shown to a patient only. */
  onBolus?: () => void;
}

function BolusActions({ pump, onBolus }: Exits & { pump: Pump }): ReactNode {
  const open = useStore(pump.state, (state) => state.boluses.some((bolus) => bolus.open));
  if (open) {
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
