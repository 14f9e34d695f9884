import {
  describeChanges,
  parseTherapy,
  showTherapy,
  type StretchForm,
  type TherapyField,
  type TherapySettings,
} from '@companion/core';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, MinorButton } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { useLeaveGuard } from '@/components/overlays/LeaveGuard';
import { showToast } from '@/components/overlays/Toast';
import { Refusal } from '@/components/Refusal';
import { Body } from '@/components/Text';
import { Screen } from '@/layouts/Screen.layout';
import { IS_SIMULATOR_BUILD } from '@/lib/build';
import { useForm } from '@/lib/useForm';
import type { RouteProps } from '@/navigation/routes';
import { useGlucoseUnit, usePatient } from '@/stores/engine';
import { ChangedElsewhere } from '../bolus/components/ChangedElsewhere';
import { TherapyFields } from './components/TherapyFields';
import { TherapyStretches } from './components/TherapyStretches';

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
  const stored = settings.therapyForm();
  // What the patient has not touched follows changes from another phone (S10).
  const form = useForm<TherapyField>(stored);
  const [stretches = stored.carbRatioByTime ?? [], setStretches] = useState<StretchForm[]>();
  const texts = { ...form.texts, carbRatioByTime: stretches };
  const guard = useLeaveGuard(JSON.stringify(texts) !== JSON.stringify(stored));
  const [confirming, setConfirming] = useState(false);
  // A slip from 15 to 5 is within bounds and triples each meal's dose, so changes are read back.
  const parsed = parseTherapy(texts, therapy, glucoseUnit);
  const changes = parsed.ok && therapy ? describeChanges(therapy, parsed.value, glucoseUnit) : [];
  const errors: Partial<Record<string, string>> = form.errors;
  const stretchError = Object.entries(errors).find(([name]) => name.startsWith('stretch'))?.[1];
  const refusal = errors.form ?? (stretchError && `Carb ratio by time of day: ${stretchError}`);
  const fillExample = (): void => form.fill(showTherapy(EXAMPLE, glucoseUnit));

  async function save(): Promise<void> {
    const outcome = await settings.unlockAndSaveTherapy(texts, stored);
    setConfirming(false);
    form.report(outcome);
    if (!outcome.ok) return;
    guard.release();
    onSaved();
  }

  return (
    <Screen
      title="Therapy settings"
      footer={
        <>
          <Refusal message={refusal} />
          <Button
            label="Save settings"
            onPress={() => (changes.length > 0 ? setConfirming(true) : save())}
          />
        </>
      }
    >
      <ChangedElsewhere />
      <Notice message="Enter the values your health professional gave you. Every suggested dose depends on them.">
        {IS_SIMULATOR_BUILD && !therapy && (
          <MinorButton label="Fill example settings" icon={FlaskConical} onPress={fillExample} />
        )}
      </Notice>
      <TherapyFields form={form} unit={glucoseUnit}>
        {therapy && (
          <TherapyStretches
            stretches={stretches}
            errors={errors}
            onChange={(changed) => {
              setStretches(changed);
              form.clearErrors();
            }}
          />
        )}
      </TherapyFields>
      <ConfirmDialog
        open={confirming}
        title="Save these changes?"
        confirmLabel="Save changes"
        cancelLabel="Keep editing"
        onConfirm={save}
        onCancel={() => setConfirming(false)}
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
  const glucoseUnit = useGlucoseUnit();

  const leave = (): void => {
    if (then === 'BasalPrograms') return navigation.replace(then, { afterPairing });
    if (then) return navigation.replace(then);
    showToast('Therapy settings saved');
    navigation.goBack();
  };

  // A change of unit starts the form afresh, or what was typed would be read in the new unit.
  return <TherapyEditor key={glucoseUnit} onSaved={leave} />;
}
