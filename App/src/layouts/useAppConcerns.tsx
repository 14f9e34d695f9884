import Clock from 'lucide-react-native/icons/clock';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LogIn from 'lucide-react-native/icons/log-in';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useStore } from 'zustand';
import { Button, MinorButton } from '@/components/Button';
import { applying, type Concern } from '@/components/concerns/concern';
import { useAccount, useEngine } from '@/stores/engine';
import { openSignIn, WHILE_SIGNED_OUT } from '@/stores/sign-in';
import { usePhoneKind } from '@/stores/status';

/** What is wrong with the app itself, for both Homes. */
export function useAppConcerns(): Concern[] {
  const account = useAccount();
  const { records, settings, sync } = useEngine();
  const kind = usePhoneKind();
  const signIn = useStore(account.state, (state) => state.signIn);
  const { failing, setAside } = useStore(records.health);
  const changes = useStore(settings.state, (state) => state.changedElsewhere);
  const clockIsWrong = useStore(sync.state, (state) => state.clockIsWrong);
  return applying([
    failing && {
      id: 'storage-full',
      tone: 'warning',
      icon: HardDrive,
      title: 'This phone could not save',
      message: `Free some storage.${kind === 'patient' ? ' Until then, no bolus can be sent.' : ''}`,
    },
    (signIn === 'offline' || signIn === 'ended') && {
      id: 'signed-out',
      tone: 'caution',
      icon: LogIn,
      title: 'You are not signed in',
      message: WHILE_SIGNED_OUT[kind],
      actions: <Button label="Sign in" size="small" onPress={() => openSignIn(account)} />,
    },
    changes.length > 0 && {
      id: 'settings-changed',
      tone: 'caution',
      icon: SlidersHorizontal,
      title: 'Settings were changed elsewhere',
      message: changes.join('\n'),
      actions: <MinorButton label="Got it" onPress={() => settings.dismissChange()} />,
    },
    clockIsWrong && {
      id: 'clock-wrong',
      tone: 'caution',
      icon: Clock,
      title: 'This phone’s clock or the server’s is wrong',
      message:
        'Check the date and time on this phone. History may show wrong times until both agree.',
      minor: true,
    },
    setAside > 0 && {
      id: 'storage-damaged',
      tone: 'caution',
      icon: HardDrive,
      title: 'Some stored data could not be read',
      message: 'History on this phone may have gaps.',
      minor: true,
    },
  ]);
}
