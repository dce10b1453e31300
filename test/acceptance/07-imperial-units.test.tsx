import { screen } from '@testing-library/react-native';
import { renderMotorDetail } from '../support/motors';

it('acceptance check 7: with imperial units, 25.4 mm/s is displayed as 1.00 in/s', async () => {
  await renderMotorDetail({ latestReading: { vibRmsMmS: 25.4 } }, { units: 'imperial' });

  expect(await screen.findByTestId('vibration-value')).toHaveTextContent('1.00 in/s');
});
