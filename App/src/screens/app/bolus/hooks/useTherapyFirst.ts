import type { TherapySettings } from '@companion/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { SignedInRoutes } from '@/navigation/routes';
import { usePatient } from '@/stores/engine';

type Detour = NonNullable<SignedInRoutes['Therapy']>;

/** The therapy settings. Without them the screen gives way to their form, which leads back. */
export function useTherapyFirst({ then, afterPairing }: Detour): TherapySettings | undefined {
  const navigation = useNavigation();
  const therapy = useStore(usePatient().settings.state, (state) => state.therapy);
  useEffect(() => {
    if (!therapy) navigation.dispatch(StackActions.replace('Therapy', { then, afterPairing }));
  }, [navigation, therapy, then, afterPairing]);
  return therapy;
}
