import type { Patch } from '@companion/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/overlays/Toast';
import { Strong } from '@/components/Text';
import { useArmed } from '@/lib/useArmed';
import type { RouteProps } from '@/navigation/routes';
import { usePatient } from '@/stores/engine';
import { BasalCommandNotice } from '../../basal/components/BasalCommandNotice';
import { SegmentTable } from '../../basal/components/SegmentTable';
import { useBasalCommand } from '../../basal/hooks/useBasalCommand';
import { RadioProblem } from '../../pairing/components/RadioProblem';
import { Step } from './Step';

export function BasalStep({ patch }: { patch: Patch }): ReactNode {
  const navigation = useNavigation<RouteProps<'PatchChange'>['navigation']>();
  const { pump, basal } = usePatient();
  const { program, lastProgram, tempBasalNotCarried } = useStore(pump.state);
  const { sending, refusal, send } = useBasalCommand();
  const armed = useArmed();
  const last = basal.programs().find(({ id }) => id === lastProgram?.id);

  // The change is over once the patch runs a program, however late it says so.
  const focused = useIsFocused();
  const running = program !== undefined;
  useEffect(() => {
    if (!running || !focused) return;
    showToast('Basal is running');
    navigation.goBack();
  }, [running, focused, navigation]);

  return (
    <Step
      step="Basal"
      icon={Gauge}
      title="Start your basal"
      message={`${patch.serial} is paired. It gives no basal until you start it.`}
      footer={
        <>
          <BasalCommandNotice refusal={refusal} />
          {last && (
            <Button
              label={`Resume ${last.name}`}
              busy={sending}
              disabled={!armed}
              onPress={() => send(() => basal.activate(last.id))}
            />
          )}
          <Button
            label={last ? 'Choose another program' : 'Set up basal'}
            variant={last ? 'quiet' : 'primary'}
            size={last ? 'small' : 'medium'}
            disabled={sending || !armed}
            onPress={() => navigation.replace('BasalPrograms', { afterPairing: true })}
          />
        </>
      }
    >
      <RadioProblem />
      {tempBasalNotCarried && (
        <Notice
          tone="caution"
          title={`Your ${tempBasalNotCarried.percent}% temp basal has ended`}
          message="It stopped with the old patch. The new one gives your full program."
        />
      )}
      {last && (
        <Card>
          <Strong>{last.name}</Strong>
          <SegmentTable segments={last.segments} />
        </Card>
      )}
    </Step>
  );
}
