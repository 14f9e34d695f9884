import type { Role } from '@companion/core';
import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { TintedIcon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Body, Caption, Title } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';
import type { RouteProps } from '@/navigation/routes';

const ROLES: { role: Role; icon: LucideIcon; title: string; detail: string }[] = [
  {
    role: 'patient',
    icon: Droplet,
    title: 'Patient',
    detail: 'I wear the patch. This phone delivers my insulin and shows my glucose.',
  },
  {
    role: 'caregiver',
    icon: HeartHandshake,
    title: 'Caregiver',
    detail: 'I look out for someone. I see what they share and get their alarms, but cannot dose.',
  },
];

export function ChooseRoleScreen({ navigation, route }: RouteProps<'ChooseRole'>): ReactNode {
  return (
    <Page title="Choose your role" onBack={() => navigation.goBack()}>
      {ROLES.map(({ role, icon, title, detail }) => (
        <Tappable
          key={role}
          className="rounded-3xl"
          onPress={() => navigation.navigate('AccountDetails', { ...route.params, role })}
        >
          <Card className="gap-1 p-5">
            <TintedIcon icon={icon} size={56} />
            <Title role={undefined} className="mt-3">
              {title}
            </Title>
            <Body tone="muted">{detail}</Body>
          </Card>
        </Tappable>
      ))}
      <Caption className="px-4 text-center">You cannot change this later.</Caption>
    </Page>
  );
}
