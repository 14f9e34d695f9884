import {
  DONE,
  formatUnits,
  isSameProgram,
  readProgramForm,
  type BasalOutcome,
  type BasalProgram,
  type ProgramForm,
} from '@companion/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, MinorButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { useLeaveGuard } from '@/components/overlays/LeaveGuard';
import { Refusal } from '@/components/Refusal';
import { Screen } from '@/layouts/Screen.layout';
import { IS_SIMULATOR_BUILD } from '@/lib/build';
import { formatMinuteOfDay } from '@/lib/time';
import type { RouteProps } from '@/navigation/routes';
import { usePatient } from '@/stores/engine';
import { useTherapyFirst } from '../bolus/hooks/useTherapyFirst';
import { BasalCommandNotice } from './components/BasalCommandNotice';
import { SegmentEditor } from './components/SegmentEditor';
import { DailyTotal, SegmentTable } from './components/SegmentTable';
import { useBasalCommand } from './hooks/useBasalCommand';

const EXAMPLE: ProgramForm = {
  name: 'Example',
  segments: [
    { startMinute: 0, rate: '0.60' },
    { startMinute: 360, rate: '0.90' },
    { startMinute: 1320, rate: '0.70' },
  ],
};

function toForm(program?: BasalProgram): ProgramForm {
  if (!program) return { name: '', segments: [{ startMinute: 0, rate: '' }] };
  const segments = program.segments.map(({ startMinute, rateUph }) => ({
    startMinute,
    rate: formatUnits(rateUph),
  }));
  return { name: program.name, segments };
}

/** Names the first field that is wrong, which may be scrolled out of view. */
function whatToFix(form: ProgramForm, errors: Partial<Record<string, string>>): string {
  const wrong = form.segments.find((_, index) => errors[`segment${index}`]);
  const field =
    !errors.name && wrong ? `rate from ${formatMinuteOfDay(wrong.startMinute)}` : 'name';
  return errors.form ?? `Not saved. Check the ${field}.`;
}

export function BasalProgramScreen({ navigation, route }: RouteProps<'BasalProgram'>): ReactNode {
  const id = route.params?.id;
  const { basal, pump } = usePatient();
  const maxBasalUph = useTherapyFirst({ then: 'BasalPrograms' })?.maxBasal ?? 0;
  const { program: onPatch } = useStore(pump.state);
  const running = id !== undefined && onPatch?.programId === id;
  const standing = basal.programs().find((program) => program.id === id);
  const [stored] = useState(() => toForm(standing));
  const [form, setForm] = useState(stored);
  const [refused, setRefused] = useState(false);
  const [asking, setAsking] = useState(false);
  const { refusal, sending, send } = useBasalCommand();

  const read = basal.checkProgram(form, id);
  // The patch may have taken the edit after it was shown as not confirmed.
  const isSaved = read.ok && standing !== undefined && isSameProgram(read.value, standing);
  const guard = useLeaveGuard(form !== stored && !isSaved);
  const errors = refused && !read.ok ? read.errors : {};
  const rates = readProgramForm({ ...form, name: EXAMPLE.name }, maxBasalUph);

  async function store(): Promise<BasalOutcome> {
    const saved = await basal.saveProgram(form, id);
    return saved.ok
      ? DONE
      : { ok: false, message: whatToFix(form, saved.errors), sent: saved.sent };
  }

  function save(): void {
    setAsking(false);
    send(store, () => {
      guard.release();
      navigation.goBack();
    });
  }

  function submit(): void {
    setRefused(!read.ok);
    if (read.ok) return running ? setAsking(true) : save();
  }

  return (
    <Screen
      title={id ? 'Edit program' : 'New program'}
      footer={
        <>
          {(running || refusal) && <BasalCommandNotice refusal={refusal} />}
          <Refusal message={refused && !read.ok ? whatToFix(form, errors) : undefined} />
          <Button label="Save program" busy={sending} onPress={submit} />
        </>
      }
    >
      {IS_SIMULATOR_BUILD && !id && (
        <MinorButton label="Fill example program" onPress={() => setForm(EXAMPLE)} />
      )}
      <Card>
        <TextField
          label="Name"
          value={form.name}
          error={errors.name}
          onChangeText={(name) => setForm({ ...form, name })}
        />
      </Card>
      <Card>
        <SegmentEditor
          segments={form.segments}
          errors={errors}
          onChange={(segments) => setForm({ ...form, segments })}
        />
        <View className="h-px bg-border" />
        <DailyTotal segments={rates.ok ? rates.value.segments : undefined} />
      </Card>
      <ConfirmDialog
        open={asking}
        title="Change the running program?"
        message="Your basal changes to these rates right away."
        confirmLabel="Send to patch"
        onConfirm={save}
        onCancel={() => setAsking(false)}
      >
        {read.ok && <SegmentTable segments={read.value.segments} />}
      </ConfirmDialog>
      {guard.dialog}
    </Screen>
  );
}
