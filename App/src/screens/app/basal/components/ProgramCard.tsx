import { programProblem, type ListedProgram } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '@/components/Badge';
import { Button, IconButton, MinorButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Confirm } from '@/components/overlays/ConfirmDialog';
import { Caption, Title } from '@/components/Text';
import { formatMinuteOfDay } from '@/lib/time';
import { usePatient } from '@/stores/engine';
import { usePhoneKind } from '@/stores/status';
import { SegmentTable } from './SegmentTable';

function LostEdit({ program: { id, lostEdit } }: { program: ListedProgram }): ReactNode {
  const { basal } = usePatient();
  const [dismissed, setDismissed] = useState<ListedProgram['lostEdit']>();
  if (!lostEdit || lostEdit === dismissed) return null;

  function dismiss(): void {
    basal.dismissLostEdit(id);
    setDismissed(lostEdit);
  }

  return (
    <Notice
      tone="caution"
      title="Your edit was not kept"
      message={`Another phone started or changed this program meanwhile. You had saved “${lostEdit.name}” as:`}
    >
      <SegmentTable segments={lostEdit.segments} />
      <MinorButton label="Dismiss" onPress={dismiss} />
    </Notice>
  );
}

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
  const isViewer = usePhoneKind() === 'viewer';
  const { id, name, active, elsewhere, segments } = program;
  const problem = !active && programProblem(segments, maxBasalUph, formatMinuteOfDay);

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
          <Confirm
            destructive
            trigger={(ask) => <IconButton icon={Trash2} label={`Delete ${name}`} onPress={ask} />}
            title={`Delete “${name}”?`}
            message="Past basal stays in your history."
            confirmLabel="Delete program"
            onConfirm={() => basal.deleteProgram(id)}
          />
        )}
      </View>
      <SegmentTable segments={segments} />
      {elsewhere && (
        <Caption>Running on your patch. Change it on the phone that controls the patch.</Caption>
      )}
      <LostEdit program={program} />
      {problem && <Notice tone="caution" message={`${problem} Edit it to use this program.`} />}
      {children}
      {!active && isViewer && <Caption>Start it on your dosing phone.</Caption>}
      {!active && !problem && !isViewer && (
        <Confirm
          trigger={(ask) => (
            <Button
              label="Activate"
              accessibleName={`Activate ${name}`}
              size="small"
              onPress={ask}
            />
          )}
          title={`Run “${name}” on the patch?`}
          message="Your basal changes to these rates right away."
          confirmLabel="Start program"
          onConfirm={onActivate}
        >
          <SegmentTable segments={segments} />
        </Confirm>
      )}
    </Card>
  );
}
