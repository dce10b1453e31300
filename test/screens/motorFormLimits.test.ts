import { readFileSync } from 'node:fs';
import { MAX_NODE_NAME_LENGTH } from '../../src/models/hierarchy';
import {
  BEARING_MAKERS,
  MAX_BEARING_MODEL_LENGTH,
  MAX_MOTOR_NAME_LENGTH,
  NUMBER_FIELDS,
} from '../../src/models/motorForm';

const { schemas } = JSON.parse(readFileSync('server/openapi.json', 'utf8')).components;
const motorProperties = schemas.MotorCreate.properties;

describe("the forms' limits equal those of the OpenAPI file", () => {
  it.each(Object.entries(NUMBER_FIELDS))('for %s', (fieldName, { isInteger, min, max }) => {
    expect(motorProperties[fieldName].anyOf[0]).toEqual({
      type: isInteger ? 'integer' : 'number',
      minimum: min,
      maximum: max,
    });
  });

  it('for the lengths of texts', () => {
    expect(motorProperties.name.maxLength).toBe(MAX_MOTOR_NAME_LENGTH);
    expect(motorProperties.bearingModel.anyOf[0].maxLength).toBe(MAX_BEARING_MODEL_LENGTH);
    expect(schemas.HierarchyNodeCreate.properties.name.maxLength).toBe(MAX_NODE_NAME_LENGTH);
  });

  it('for the bearing manufacturers', () => {
    expect(schemas.BearingMaker.enum).toEqual(BEARING_MAKERS);
  });
});
