import { formatDuration, isLastKnown, type Status } from '@companion/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LINKS, PATCH_FAULTS } from '@/screens/app/pairing/describe-patch';
import { Badge, type BadgeProps } from '../Badge';
import { Caption, Strong } from '../Text';

function describeExpiry({ patch, oldPatchMayDeliver }: Status): string {
  if (!patch) return oldPatchMayDeliver ? 'Not known' : 'No patch';
  const { fault, leftMs } = patch;
  if (fault) return 'Delivers no insulin';
  if (leftMs === undefined) return 'Expiry not known';
  return leftMs > 0 ? `Expires in ${formatDuration(leftMs)}` : 'Due to have expired';
}

/** Green is kept for a patch that is heard to be delivering. */
function describeState(status: Status): BadgeProps | undefined {
  const { patch, noInsulin } = status;
  if (isLastKnown(status)) return { label: 'Last known' };
  if (!patch) return undefined;
  if (patch.fault) return { label: PATCH_FAULTS[patch.fault], tone: 'warning' };
  if (!patch.connected) return LINKS.disconnected;
  return noInsulin ? { label: 'No basal', tone: 'warning' } : LINKS.connected;
}

/** The patch's expiry and connection. With no patch, `action` stands where its state would. */
export function PatchRow({ status, action }: { status: Status; action?: ReactNode }): ReactNode {
  const { patch } = status;
  const state = describeState(status);
  const tone = patch?.expiring ? 'caution' : undefined;
  return (
    <View
      testID="patch-card"
      className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1"
    >
      <View accessible className="max-w-full">
        <Caption>Patch {patch?.serial}</Caption>
        <Strong tone={isLastKnown(status) ? 'muted' : tone}>{describeExpiry(status)}</Strong>
      </View>
      {state ? <Badge {...state} className="self-center" /> : action}
    </View>
  );
}
