import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/renderApp';
import { openMountStep } from '../support/wizard';

it('acceptance check 4: after "I\'ve attached it" the motor is in Quick Learning with 24 h left', async () => {
  const { organisation } = await openMountStep();
  const motorPath = `/motors/${organisation.getMotorId('Make-up pump')}`;

  await pressButton("I've attached it");
  await pressButton('View motor');

  await waitFor(async () =>
    expect((await organisation.api.get(motorPath)).data).toMatchObject({ learningStage: 'quick' }),
  );
  expect(await screen.findByRole('heading', { name: 'Quick Learning' })).toBeOnTheScreen();
  expect(screen.getAllByText(/24\sh left/)).not.toHaveLength(0);
});
