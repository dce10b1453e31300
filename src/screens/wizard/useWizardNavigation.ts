import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AppStackParamList } from '../../navigation/types';
import type { WizardNavigation } from './wizardRoutes';

/** The ways out of a step. Steps replace each other, so going back always closes the wizard. */
export function useWizardNavigation() {
  const navigation = useNavigation<WizardNavigation>();

  return {
    closeWizard: () => navigation.goBack(),
    openScan: (previousMotorId?: string) => navigation.replace('Scan', { previousMotorId }),
    openMotorDetail(motorId: string) {
      navigation
        .getParent<NativeStackNavigationProp<AppStackParamList>>()
        .popTo('MotorDetail', { motorId });
    },
  };
}
