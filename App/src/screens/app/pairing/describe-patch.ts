import type { LinkState, Patch, PatchCondition } from '@companion/core';
import type { BadgeProps } from '@/components/Badge';

export const LINKS: Record<LinkState, BadgeProps> = {
  connected: { label: 'Connected', tone: 'good' },
  connecting: { label: 'Connecting', tone: 'caution' },
  disconnected: { label: 'Disconnected', tone: 'caution' },
};

export const PATCH_FAULTS: Record<Exclude<PatchCondition, 'ok'>, string> = {
  occluded: 'Blocked',
  empty: 'Empty',
  expired: 'Expired',
  stopped: 'Stopped',
};

/** Green is kept for a patch that delivers. For any other, the link goes into `detail`. */
export function describePatch(
  { condition, link }: Patch,
  hasProgram: boolean,
): { status: BadgeProps; detail?: string } {
  if (condition === 'ok' && hasProgram) return { status: LINKS[link] };
  const label = condition === 'ok' ? 'No basal' : PATCH_FAULTS[condition];
  return { status: { label, tone: 'warning' }, detail: LINKS[link].label };
}
