import { waitFor } from '@testing-library/react-native';
import type { User } from '../../src/stores/api/generatedApi';
import { control } from '../support/phone';
import { pressButton } from '../support/renderApp';
import { openMountStep } from '../support/wizard';

it('acceptance check 5: the first mount sets firstCommissionEmailSent and sends the e-mail', async () => {
  const { organisation } = await openMountStep();
  const fetchUser = async () => (await organisation.api.get<User>('/me')).data;
  expect((await fetchUser()).firstCommissionEmailSent).toBe(false);

  await pressButton("I've attached it");

  await waitFor(async () => expect((await fetchUser()).firstCommissionEmailSent).toBe(true));
  await waitFor(async () =>
    expect(await control.listMail(organisation.user.email)).toHaveLength(1),
  );
});
