import type { PhoneRole } from '@companion/core';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/Notice';
import { usePatient } from '@/stores/engine';

const MESSAGES: Partial<Record<PhoneRole, string>> = {
  viewer: 'This phone shows the same status without pairing. Pair here only to dose from here.',
  former:
    'This phone still alarms for what its own devices report. Pair a patch or sensor to make it the dosing phone.',
};

export function OtherPhoneNotice(): ReactNode {
  const message = useStore(usePatient().dosingPhone.state, ({ role }) => MESSAGES[role]);
  return message && <Notice title="Another phone is your dosing phone" message={message} />;
}
