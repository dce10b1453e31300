import { buildMotor } from '../../test/builders/motors';
import type { Motor } from '../stores/api/generatedApi';
import { createSelection } from './hierarchySelection';
import {
  createFormValues,
  getChangedFields,
  getDisplayedRange,
  getMotorFields,
  parseNumberField,
  type InputPreferences,
} from './motorForm';

const METRIC: InputPreferences = { language: 'en', units: 'metric' };
const IMPERIAL: InputPreferences = { language: 'en', units: 'imperial' };

function buildValues(overrides: Partial<Motor>, preferences: InputPreferences) {
  return createFormValues(buildMotor(overrides), createSelection({}, []), preferences);
}

describe('createFormValues', () => {
  it('shows the power in hp to an imperial user', () => {
    expect(buildValues({ ratedPowerKw: 7.5 }, IMPERIAL).ratedPowerKw).toBe('10.06');
  });

  it("uses the decimal separator of the user's language", () => {
    const values = buildValues({ ratedPowerKw: 7.5 }, { ...METRIC, language: 'fr' });

    expect(values.ratedPowerKw).toBe('7,5');
  });

  it('shows the lowest valid power as valid text', () => {
    const { ratedPowerKw } = buildValues({ ratedPowerKw: 0.1 }, IMPERIAL);

    expect(parseNumberField('ratedPowerKw', ratedPowerKw, IMPERIAL)).toHaveProperty('value');
  });
});

describe('parseNumberField', () => {
  it('converts hp to kW', () => {
    expect(parseNumberField('ratedPowerKw', '13.41', IMPERIAL)).toEqual({ value: 10 });
  });

  it('checks the range in kW', () => {
    expect(parseNumberField('ratedPowerKw', '6705', IMPERIAL)).toEqual({ value: 5000 });
    expect(parseNumberField('ratedPowerKw', '6705', METRIC)).toEqual({ error: 'outOfRange' });
  });

  it.each(['99', '10001'])('refuses a speed of %s rpm', (text) => {
    expect(parseNumberField('ratedRpm', text, METRIC)).toEqual({ error: 'outOfRange' });
  });
});

describe('getDisplayedRange', () => {
  it('gives the limits of the power in hp', () => {
    expect(getDisplayedRange('ratedPowerKw', 'imperial')).toEqual({ min: 0.14, max: 6705 });
  });
});

describe('getMotorFields', () => {
  it('trims the name and turns blank text into null', () => {
    const values = { ...buildValues({}, METRIC), name: ' Fan ', voltage: ' ', bearingModel: ' ' };

    expect(getMotorFields(values, METRIC)).toMatchObject({
      name: 'Fan',
      voltage: null,
      bearingModel: null,
    });
  });
});

describe('getChangedFields', () => {
  it('leaves out an untouched power that was rounded for display', () => {
    const initialValues = buildValues({ ratedPowerKw: 7.5 }, IMPERIAL);

    const changes = getChangedFields(initialValues, { ...initialValues, name: 'Fan' }, IMPERIAL);

    expect(changes).toEqual({ name: 'Fan' });
  });

  it('sends null for a cleared field', () => {
    const initialValues = buildValues({ voltage: 400 }, METRIC);

    const changes = getChangedFields(initialValues, { ...initialValues, voltage: '' }, METRIC);

    expect(changes).toEqual({ voltage: null });
  });
});
