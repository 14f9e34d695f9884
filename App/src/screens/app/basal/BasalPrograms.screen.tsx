import CloudOff from 'lucide-react-native/icons/cloud-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, MinorButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/layouts/Screen.layout';
import type { RouteProps } from '@/navigation/routes';
import { usePatient, useRecordChanges } from '@/stores/engine';
import { useTherapyFirst } from '../bolus/hooks/useTherapyFirst';
import { BasalCommandNotice } from './components/BasalCommandNotice';
import { ProgramCard } from './components/ProgramCard';
import { useBasalCommand } from './hooks/useBasalCommand';

/** Mounted only once the account has loaded, since until then its settings may still arrive. */
function AskForSettings({ afterPairing }: { afterPairing?: boolean }): ReactNode {
  useTherapyFirst({ then: 'BasalPrograms', afterPairing });
  return null;
}

function StillLoading({ failed }: { failed?: boolean }): ReactNode {
  const { sync } = usePatient();
  if (!failed) return <Notice message="Loading your programs from your account…" />;
  return (
    <Notice
      tone="caution"
      icon={CloudOff}
      title="Your programs could not be loaded"
      message="The server cannot be reached, so some may be missing here."
    >
      <MinorButton label="Try again" onPress={() => sync.now()} />
    </Notice>
  );
}

export function BasalProgramsScreen({ navigation, route }: RouteProps<'BasalPrograms'>): ReactNode {
  const afterPairing = route.params?.afterPairing;
  const { basal, pump, sync } = usePatient();
  const { patch, program: running } = useStore(pump.state);
  const restoring = useStore(sync.state, (state) => state.restoring);
  const { refusal, send } = useBasalCommand();
  // The answer is shown on the card that was pressed, since the top of a long list is out of view.
  const [triedId, setTriedId] = useState<string>();
  useRecordChanges('basalProgram');
  useEffect(() => pump.refresh(), [pump]);
  const programs = basal.programs();
  const leave = (): void => navigation.goBack();
  const answer = <BasalCommandNotice refusal={refusal} />;

  function activate(id: string): void {
    setTriedId(id);
    send(() => basal.activate(id), afterPairing ? leave : undefined);
  }

  return (
    <Screen
      title="Basal programs"
      footer={
        <>
          <Button
            label="New program"
            icon={Plus}
            variant={programs.length === 0 ? 'primary' : 'secondary'}
            onPress={() => navigation.navigate('BasalProgram')}
          />
          {afterPairing && !running && (
            <Button label="Skip for now" variant="quiet" size="small" onPress={leave} />
          )}
        </>
      }
    >
      {restoring ? (
        <StillLoading failed={restoring.failed} />
      ) : (
        <AskForSettings afterPairing={afterPairing} />
      )}
      {!programs.some(({ id }) => id === triedId) && answer}
      {patch && !running && (
        <Notice
          tone="caution"
          title="No basal is running"
          message={`You get no basal insulin until you ${programs.length === 0 ? 'create and activate' : 'activate'} a program.`}
        />
      )}
      {programs.length === 0 && !restoring && (
        <EmptyState
          icon={Gauge}
          title="No basal programs yet"
          message="Enter the hourly rates that you agreed with your health professional."
        />
      )}
      {programs.map((program) => (
        <ProgramCard key={program.id} program={program} onActivate={() => activate(program.id)}>
          {program.id === triedId && answer}
        </ProgramCard>
      ))}
    </Screen>
  );
}
