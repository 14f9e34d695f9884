import type { Bolus } from '@companion/core';
import type { ReactNode } from 'react';
import { Notice } from '../Notice';
import { describeBolus } from './describe-bolus';

export function BolusOutcome({ bolus }: { bolus: Bolus }): ReactNode {
  const { title, tone, lines } = describeBolus(bolus);
  return <Notice testID="bolus-outcome" tone={tone} title={title} message={lines.join('\n')} />;
}
