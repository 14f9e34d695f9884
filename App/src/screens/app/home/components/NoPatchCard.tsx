import type { PumpState } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import Bandage from 'lucide-react-native/icons/bandage';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Body } from '@/components/Text';
import { usePatient } from '@/stores/engine';
import { CardHeading } from './CardHeading';

interface Absence {
  title: string;
  detail: string;
  message: string;
  action: string;
  tone?: 'caution' | 'warning';
}

function describeAbsence({ awaitingOffBody, patchElsewhere }: PumpState): Absence {
  if (awaitingOffBody) {
    return {
      title: 'Take the old patch off',
      detail: awaitingOffBody.serial,
      message: 'It did not confirm that it stopped, so it may still be delivering insulin.',
      action: 'Finish removing it',
      tone: 'warning',
    };
  }
  if (patchElsewhere) {
    return {
      title: 'Patch on another phone',
      detail: patchElsewhere.serial,
      message:
        'It obeys only that phone, and may still be delivering. To dose from here, replace it.',
      action: 'Replace patch',
      tone: 'caution',
    };
  }
  return {
    title: 'No patch',
    detail: 'No basal is running',
    message: 'Pair a patch to deliver insulin.',
    action: 'Pair a patch',
  };
}

export function NoPatchCard(): ReactNode {
  const navigation = useNavigation();
  const { message, action, ...heading } = describeAbsence(useStore(usePatient().pump.state));
  return (
    <Card testID="patch-card" outline={heading.tone}>
      <CardHeading icon={Bandage} {...heading} />
      <Body>{message}</Body>
      <Button label={action} variant="secondary" onPress={() => navigation.navigate('Pairing')} />
    </Card>
  );
}
