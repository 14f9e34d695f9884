import { describeChanges, parseTherapy, showTherapy, type TherapySettings } from '@companion/core';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { useLeaveGuard } from '@/components/overlays/LeaveGuard';
import { showToast } from '@/components/overlays/Toast';
import { Body } from '@/components/Text';
import { ChangedElsewhere } from '@/layouts/Banners';
import { Screen } from '@/layouts/Screen.layout';
import { IS_SIMULATOR_BUILD } from '@/lib/build';
import { useForm } from '@/lib/useForm';
import type { RouteProps } from '@/navigation/routes';
import { usePatient } from '@/stores/engine';
import { TherapyFields } from './components/TherapyFields';

/** For trying the simulator. They are nobody's prescription, and never a default. */
const EXAMPLE: TherapySettings = {
  targetLow: 70,
  targetHigh: 180,
  carbRatio: 10,
  sensitivity: 50,
  actionHours: 4,
  maxBolus: 10,
  maxBasal: 3,
};

function TherapyEditor({ onSaved }: { onSaved: () => void }): ReactNode {
  const { settings } = usePatient();
  const { therapy, glucoseUnit } = useStore(settings.state);
  const form = useForm(settings.therapyForm());
  const guard = useLeaveGuard(form.edited);
  const [changes, setChanges] = useState<string[]>([]);

  const save = (): void => {
    setChanges([]);
    const outcome = settings.saveTherapy(form.texts);
    form.report(outcome);
    if (!outcome.ok) return;
    guard.release();
    onSaved();
  };

  // A slip from 15 to 5 is within bounds and triples each meal's dose, so changes are read back.
  const review = (): void => {
    const parsed = parseTherapy(form.texts, therapy, glucoseUnit);
    const lines = parsed.ok && therapy ? describeChanges(therapy, parsed.value, glucoseUnit) : [];
    if (lines.length > 0) setChanges(lines);
    else save();
  };

  return (
    <Screen
      title="Therapy settings"
      footer={
        <>
          {form.errors.form && <Notice tone="warning" message={form.errors.form} />}
          <Button label="Save settings" onPress={review} />
        </>
      }
    >
      <ChangedElsewhere />
      <Notice message="Enter the values that your health professional gave you. Every dose is calculated from them.">
        {IS_SIMULATOR_BUILD && !therapy && (
          <Button
            label="Fill example settings"
            variant="secondary"
            size="small"
            icon={FlaskConical}
            onPress={() => form.fill(showTherapy(EXAMPLE, glucoseUnit))}
          />
        )}
      </Notice>
      <TherapyFields form={form} unit={glucoseUnit} />
      <ConfirmDialog
        open={changes.length > 0}
        title="Save these changes?"
        confirmLabel="Save changes"
        cancelLabel="Keep editing"
        onConfirm={save}
        onCancel={() => setChanges([])}
      >
        {changes.map((line) => (
          <Body key={line}>{line}</Body>
        ))}
      </ConfirmDialog>
      {guard.dialog}
    </Screen>
  );
}

export function TherapyScreen({ navigation, route }: RouteProps<'Therapy'>): ReactNode {
  const { then, afterPairing } = route.params ?? {};
  const { therapy, glucoseUnit } = useStore(usePatient().settings.state);

  const leave = (): void => {
    if (then === 'BasalPrograms') return navigation.replace(then, { afterPairing });
    if (then) return navigation.replace(then);
    showToast('Therapy settings saved');
    navigation.goBack();
  };

  // A change from elsewhere starts the form afresh: old text would be read in the new unit, or
  // would quietly put old values back.
  return <TherapyEditor key={JSON.stringify([therapy, glucoseUnit])} onSaved={leave} />;
}
