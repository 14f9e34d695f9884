import type { Share, SharedPerson } from '@companion/core';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { Platform, Share as ShareSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { showToast } from '@/components/overlays/Toast';
import { Caption, Headline, Strong } from '@/components/Text';
import { formatDayAndClock } from '@/lib/time';
import { RevokeButton } from './RevokeButton';

const HAS_SHARE_SHEET = Platform.OS !== 'web' || 'share' in navigator;

async function copy(code: string): Promise<void> {
  const copied = await setStringAsync(code).catch(() => false);
  showToast(copied ? 'Code copied' : 'The code could not be copied');
}

async function openShareSheet({ code, inviteEmail }: Share): Promise<void> {
  const message = `To follow my glucose and alarms, register in Insulin Patch Companion as a caregiver with ${inviteEmail}, then enter the invite code ${code}.`;
  // A browser also rejects when its sheet is only closed.
  await ShareSheet.share({ message }).catch(() => undefined);
}

export function InviteCard({ share }: { share: SharedPerson }): ReactNode {
  const { code, inviteEmail, expiresAt } = share;
  const half = { size: 'small', className: 'grow' } as const;
  return (
    <Card outline="accent" testID="invite">
      <Strong>{inviteEmail}</Strong>
      <Headline selectable testID="invite-code" className="text-center tracking-[6px]">
        {code}
      </Headline>
      <Badge label="Invited, not getting alarms yet" tone="accent" className="self-center" />
      <Caption tone="default">
        No e-mail was sent, so give them this code yourself. They must be registered as{' '}
        {inviteEmail} to use it.
      </Caption>
      <Caption>Expires {formatDayAndClock(expiresAt)}</Caption>
      {share.revokeUnconfirmed && (
        <Caption tone="caution">Revoke not confirmed. The code may still work.</Caption>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button label="Copy code" icon={Copy} {...half} onPress={() => copy(code)} />
        {HAS_SHARE_SHEET && (
          <Button label="Share" icon={ShareIcon} {...half} onPress={() => openShareSheet(share)} />
        )}
      </View>
      <RevokeButton share={share} />
    </Card>
  );
}
