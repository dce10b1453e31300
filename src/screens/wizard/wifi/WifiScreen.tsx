import { useEffect, useState } from 'react';
import type { FacilityNetwork } from '../../../models/facilityNetwork';
import { useServices } from '../../../services/ServicesContext';
import { loadRememberedNetwork } from '../../../stores/commissioning/rememberedNetwork';
import { SensorLoader } from '../SensorLoader';
import { WizardLayout } from '../WizardLayout';
import type { WizardScreenProps } from '../wizardRoutes';
import { WifiStep } from './WifiStep';

export function WifiScreen({ navigation, route }: WizardScreenProps<'Wifi'>) {
  const { sensorId, previousMotorId, isWifiChange = false } = route.params;
  const { keychain } = useServices();
  // Undefined until the keychain has answered.
  const [rememberedNetwork, setRememberedNetwork] = useState<FacilityNetwork | null>();
  const step = isWifiChange ? 'wifiChange' : 'wifi';

  useEffect(() => {
    loadRememberedNetwork(keychain).then(setRememberedNetwork);
  }, [keychain]);

  if (rememberedNetwork === undefined) {
    return <WizardLayout step={step} serial={sensorId} onClose={navigation.goBack} />;
  }
  return (
    <SensorLoader step={step} sensorId={sensorId}>
      {(sensor) => (
        <WifiStep
          step={step}
          sensor={sensor}
          rememberedNetwork={rememberedNetwork}
          previousMotorId={previousMotorId}
        />
      )}
    </SensorLoader>
  );
}
