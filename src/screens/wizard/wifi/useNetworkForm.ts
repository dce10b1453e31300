import { useFormik, type FormikErrors } from 'formik';
import { useTranslation } from 'react-i18next';
import {
  getPasswordError,
  getSsidError,
  PASSWORD_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
  SSID_MAX_BYTES,
  type FacilityNetwork,
} from '../../../models/facilityNetwork';

const LIMITS = { min: PASSWORD_MIN_LENGTH, max: PASSWORD_MAX_LENGTH, maxBytes: SSID_MAX_BYTES };

interface NetworkFormValues extends FacilityNetwork {
  /** True for a listed network that needs a password. A hidden network may be either. */
  isSecured: boolean;
  shouldRemember: boolean;
}

export type NetworkForm = ReturnType<typeof useNetworkForm>;

export function getFormValues(
  network: FacilityNetwork,
  shouldRemember: boolean,
): NetworkFormValues {
  return { ...network, isSecured: !network.isHidden && network.password !== '', shouldRemember };
}

/** Holds the facility credentials in component state, across every phase of the WiFi step. */
export function useNetworkForm(
  rememberedNetwork: FacilityNetwork | null,
  onSubmit: (network: FacilityNetwork) => void,
) {
  const { t } = useTranslation('wizard');
  const initialNetwork = rememberedNetwork ?? { ssid: '', password: '', isHidden: false };

  function validateValues({ ssid, password, isSecured }: NetworkFormValues) {
    const errors: FormikErrors<NetworkFormValues> = {};
    const ssidError = getSsidError(ssid);
    const passwordError = getPasswordError(password, isSecured);
    if (ssidError) errors.ssid = t(`wifi.form.errors.${ssidError}`, LIMITS);
    if (passwordError) errors.password = t(`wifi.form.errors.${passwordError}`, LIMITS);
    return errors;
  }

  return useFormik<NetworkFormValues>({
    initialValues: getFormValues(initialNetwork, true),
    validate: validateValues,
    onSubmit: async ({ ssid, password, isHidden }) => onSubmit({ ssid, password, isHidden }),
  });
}
