import { screen, waitFor } from '@testing-library/react-native';
import { control, createPhone } from '../support/phone';
import {
  fillField,
  openTab,
  pressButton,
  readStorage,
  renderApp,
  renderSignedInApp,
} from '../support/renderApp';

async function submitSignIn({ email, password }) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function renderSignInScreen() {
  const { user } = await control.createOrganisation();
  const phone = createPhone();
  renderApp(phone);
  return { user, phone };
}

async function expireOnSettings() {
  const { organisation, phone } = await renderSignedInApp();
  await openTab('Settings');
  await screen.findByRole('heading', { name: 'Settings' });
  await control.expireSignIn(organisation.user.email);
  await phone.connectivity.setOnline(true);
  await screen.findByText('Your session has expired');
  return organisation;
}

describe('Sign-in', () => {
  it('accepts an e-mail typed with capitals and spaces', async () => {
    const { user } = await renderSignInScreen();

    await submitSignIn({ ...user, email: ` ${user.email.toUpperCase()} ` });

    expect(await screen.findByText('No motors yet')).toBeVisible();
  });

  it('names each empty field', async () => {
    renderApp(createPhone());

    await pressButton('Sign in');

    expect(await screen.findByText('Enter your e-mail address')).toBeVisible();
    expect(screen.getByText('Enter your password')).toBeVisible();
  });

  it('shows a wrong password inline', async () => {
    const { user } = await renderSignInScreen();

    await submitSignIn({ ...user, password: 'not-the-password' });

    expect(await screen.findByText('Wrong e-mail or password.')).toBeVisible();
  });

  it('signs in on Retry after the server was unreachable', async () => {
    const { user, phone } = await renderSignInScreen();
    await phone.connectivity.setOnline(false);
    await submitSignIn(user);
    await screen.findByText("Can't reach server");
    await phone.connectivity.setOnline(true);

    await pressButton('Retry');

    expect(await screen.findByText('No motors yet')).toBeVisible();
  });

  it('keeps the tokens in the keychain only', async () => {
    const { user, phone } = await renderSignInScreen();

    await submitSignIn(user);
    await screen.findByText('No motors yet');

    const { refreshToken } = JSON.parse(await phone.keychain.getSecret('tokens'));
    expect(await readStorage(phone)).not.toContain(refreshToken);
  });

  it("uses the phone's language", async () => {
    renderApp(createPhone({ languageTags: ['de-DE', 'fr-CA'] }));

    expect(await screen.findByRole('button', { name: 'Se connecter' })).toBeVisible();
  });

  it("keeps the phone's language for a user who has not chosen one", async () => {
    const { user } = await control.createOrganisation();
    renderApp(createPhone({ languageTags: ['es-MX'] }));

    await fillField('Correo electrónico', user.email);
    await fillField('Contraseña', user.password);
    await pressButton('Iniciar sesión');

    expect(await screen.findByRole('heading', { name: 'Motores' })).toBeVisible();
  });
});

describe('expired sign-in', () => {
  it('returns the same user to the same screen', async () => {
    const organisation = await expireOnSettings();

    await submitSignIn(organisation.user);

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  it('starts another user on Motors', async () => {
    const organisation = await expireOnSettings();

    await submitSignIn(organisation.technician);

    expect(await screen.findByText('No motors yet')).toBeVisible();
  });
});

describe('Forgot password', () => {
  it('e-mails a link to the address typed on Sign-in', async () => {
    const { user } = await renderSignInScreen();
    await fillField('E-mail', user.email);
    await pressButton('Forgot password?');

    await pressButton('Send link');

    await waitFor(async () => expect(await control.listMail(user.email)).toHaveLength(1));
  });

  it('gives the same answer for an unknown address', async () => {
    renderApp(createPhone());
    await fillField('E-mail', 'nobody@riverside.example');
    await pressButton('Forgot password?');

    await pressButton('Send link');

    expect(await screen.findByText('Check your inbox')).toBeVisible();
  });
});
