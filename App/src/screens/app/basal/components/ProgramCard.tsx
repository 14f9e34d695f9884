import type { BasalProgram } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Title } from '@/components/Text';
import { usePatient } from '@/stores/engine';
import { SegmentTable } from './SegmentTable';

interface ProgramCardProps {
  program: BasalProgram & { id: string };
  onActivate: () => void;
  /** What became of its activation. */
  children?: ReactNode;
}

export function ProgramCard({ program, onActivate, children }: ProgramCardProps): ReactNode {
  const navigation = useNavigation();
  const { basal } = usePatient();
  const [asking, setAsking] = useState<'activate' | 'delete'>();
  const [undeleted, setUndeleted] = useState<string>();
  const { id, name, active, segments } = program;
  const close = (): void => setAsking(undefined);

  function activate(): void {
    close();
    onActivate();
  }

  function remove(): void {
    const removed = basal.deleteProgram(id);
    setUndeleted(removed.ok ? undefined : removed.message);
    close();
  }

  return (
    <Card testID="basal-program" outline={active ? 'accent' : undefined}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Title className="max-w-full">{name}</Title>
          {active && <Badge label="Active" tone="accent" icon={Check} className="self-center" />}
        </View>
        <IconButton
          icon={Pencil}
          label={`Edit ${name}`}
          onPress={() => navigation.navigate('BasalProgram', { id })}
        />
        {!active && (
          <IconButton icon={Trash2} label={`Delete ${name}`} onPress={() => setAsking('delete')} />
        )}
      </View>
      <SegmentTable segments={segments} />
      {undeleted && <Notice tone="warning" message={undeleted} />}
      {children}
      {!active && (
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
        message="The patch changes to these rates at once."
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
