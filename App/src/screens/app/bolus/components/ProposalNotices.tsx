import type { BolusNotice, BolusNoticeKind } from '@companion/core';
import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';

const TONES = {
  lowGlucose: 'warning',
  unconfirmedInsulin: 'warning',
  historyIncomplete: 'caution',
  overMaximum: 'caution',
  noCorrection: 'info',
} as const satisfies Record<BolusNoticeKind, string>;

export function ProposalNotices({ notices }: { notices: BolusNotice[] }): ReactNode {
  return notices.map(({ kind, message }) => (
    <Notice key={kind} testID={`notice-${kind}`} tone={TONES[kind]} message={message} />
  ));
}
