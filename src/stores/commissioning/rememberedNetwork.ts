import * as yup from 'yup';
import type { FacilityNetwork } from '../../models/facilityNetwork';
import type { KeychainService } from '../../services/interfaces/keychain';

const networkSchema = yup
  .object({
    ssid: yup.string().required(),
    password: yup.string().defined(),
    isHidden: yup.boolean().required(),
  })
  .required();

/** Resolves to null when the keychain holds no network, or is locked or corrupt. */
export async function loadRememberedNetwork(
  keychain: KeychainService,
): Promise<FacilityNetwork | null> {
  try {
    const secret = await keychain.getSecret('facilityNetwork');
    return networkSchema.validateSync(JSON.parse(secret ?? 'null'), { strict: true });
  } catch {
    return null;
  }
}

/** Stores `network` until sign-out, or removes the stored one when `network` is null. */
export function saveRememberedNetwork(
  keychain: KeychainService,
  network: FacilityNetwork | null,
): Promise<void> {
  return network === null
    ? keychain.removeSecret('facilityNetwork')
    : keychain.setSecret('facilityNetwork', JSON.stringify(network));
}
