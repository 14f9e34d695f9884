import { programProblem, type ListedProgram } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '@/components/Badge';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Refusal } from '@/components/Refusal';
import { Caption, Title } from '@/components/Text';
import { formatMinuteOfDay } from '@/lib/time';
import { usePatient } from '@/stores/engine';
import { usePhoneRole } from '@/stores/status';
import { LostEdit } from './LostEdit';
import { SegmentTable } from './SegmentTable';

interface ProgramCardProps {
  program: ListedProgram;
  onActivate: () => void;
  /** What became of its activation. */
  children?: ReactNode;
}

export function ProgramCard({ program, onActivate, children }: ProgramCardProps): ReactNode {
  const navigation = useNavigation();
  const { basal, settings } = usePatient();
  const maxBasalUph = useStore(settings.state, (state) => state.therapy?.maxBasal ?? Infinity);
  const isViewer = usePhoneRole() === 'viewer';
  const [asking, setAsking] = useState<'activate' | 'delete'>();
  const [deleteRefusal, setDeleteRefusal] = useState<string>();
  const { id, name, active, elsewhere, segments } = program;
  const problem = !active && programProblem(segments, maxBasalUph, formatMinuteOfDay);
  const close = (): void => setAsking(undefined);

  function activate(): void {
    close();
    onActivate();
  }

  function remove(): void {
    const removed = basal.deleteProgram(id);
    setDeleteRefusal(removed.ok ? undefined : removed.message);
    close();
  }

  return (
    <Card testID="basal-program" outline={active ? 'accent' : undefined}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Title className="max-w-full">{name}</Title>
          {active && <Badge label="Active" tone="accent" icon={Check} className="self-center" />}
        </View>
        {!elsewhere && (
          <IconButton
            icon={Pencil}
            label={`Edit ${name}`}
            onPress={() => navigation.navigate('BasalProgram', { id })}
          />
        )}
        {!active && (
          <IconButton icon={Trash2} label={`Delete ${name}`} onPress={() => setAsking('delete')} />
        )}
      </View>
      <SegmentTable segments={segments} />
      {elsewhere && (
        <Caption>Running on your patch. Change it on the phone that controls the patch.</Caption>
      )}
      <LostEdit program={program} />
      {problem && <Notice tone="caution" message={`${problem} Edit it to use this program.`} />}
      <Refusal message={deleteRefusal} />
      {children}
      {!active && isViewer && <Caption>Start it on your dosing phone.</Caption>}
      {!active && !problem && !isViewer && (
        <Button
          label="Activate"
          accessibleName={`Activate ${name}`}
          size="small"
          onPress={() => setAsking('activate')}
        />
      )}
      <ConfirmDialog
        open={asking === 'activate'}
        title={`Run “${name}” on the patch?`}
        message="Your basal changes to these rates right away."
        confirmLabel="Start program"
        onConfirm={activate}
        onCancel={close}
      >
        <SegmentTable segments={segments} />
      </ConfirmDialog>
      <ConfirmDialog
        open={asking === 'delete'}
        title={`Delete “${name}”?`}
        message="Past basal stays in your history."
        confirmLabel="Delete program"
        destructive
        onConfirm={remove}
        onCancel={close}
      />
    </Card>
  );
}
