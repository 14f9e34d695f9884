import { StackActions, useNavigation } from '@react-navigation/native';
import { usePatient } from '@/stores/engine';

/** Gives this screen's place to Basal programs, by way of the therapy settings if there are none. */
export function useBasalSetUp(): () => void {
  const navigation = useNavigation();
  const { settings } = usePatient();
  return () =>
    navigation.dispatch(
      settings.state.getState().therapy
        ? StackActions.replace('BasalPrograms', { afterPairing: true })
        : StackActions.replace('Therapy', { then: 'BasalPrograms', afterPairing: true }),
    );
}
