import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDropDownMessage } from '../../../components/DropDownMessage';
import { isStepAfter } from '../../../models/wizardSteps';
import { asApiError, type ApiError } from '../../../services/http/apiError';
import { useServices } from '../../../services/ServicesContext';
import { api } from '../../../stores/api/api';
import type { Sensor } from '../../../stores/api/generatedApi';
import { useAppDispatch } from '../../../stores/hooks';
import { STEP_ROUTES, type WizardNavigation } from '../wizardRoutes';

type Registration =
  | { status: 'idle' }
  | { status: 'pending'; serial: string }
  | { status: 'failed'; error: ApiError }
  | { status: 'commissioned'; sensor: Sensor };

/** Registers a serial with the server, then opens the step at which that sensor stands. */
export function useSensorRegistration(previousMotorId: string | undefined) {
  const { t } = useTranslation('wizard');
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<WizardNavigation>();
  const showMessage = useDropDownMessage();
  const [registration, setRegistration] = useState<Registration>({ status: 'idle' });
  // Camera frames arrive faster than state updates.
  const isRequestPending = useRef(false);

  function openStep({ id: sensorId, commissionStep }: Sensor) {
    navigation.replace(STEP_ROUTES[commissionStep], {
      sensorId,
      previousMotorId,
      isWifiChange: false,
    });
    if (isStepAfter(commissionStep, 'wifi')) {
      showMessage({ kind: 'info', title: t('resume.resumed') });
    }
  }

  async function registerSerial(serial: string) {
    if (isRequestPending.current) return;
    isRequestPending.current = true;
    setRegistration({ status: 'pending', serial });
    const { data: sensor, error } = await dispatch(
      api.endpoints.registerSensor.initiate({ sensorRegistration: { serial } }, { track: false }),
    );
    isRequestPending.current = false;

    if (!sensor) {
      haptics.playFeedback('error');
      setRegistration({ status: 'failed', error: asApiError(error) });
    } else if (sensor.commissionStep === 'done') {
      setRegistration({ status: 'commissioned', sensor });
    } else if (navigation.isFocused()) {
      openStep(sensor);
    } else {
      setRegistration({ status: 'idle' });
    }
  }

  return {
    registration,
    registerSerial,
    resetRegistration: () => setRegistration({ status: 'idle' }),
  };
}
