import { useFormik } from 'formik';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { HierarchyIds } from '../../models/hierarchy';
import { createSelection } from '../../models/hierarchySelection';
import {
  createFormValues,
  getChangedFields,
  getMotorFields,
  type MotorFormValues,
} from '../../models/motorForm';
import type { Motor } from '../../stores/api/generatedApi';
import { selectHierarchyNodes } from '../../stores/hierarchy/selectors';
import { useAppSelector } from '../../stores/hooks';
import { useSubmitWrite } from '../../stores/writeQueue/hooks';
import type { WriteRequest } from '../../stores/writeQueue/write';
import { createNodeWrite } from '../common/createNodeWrite';
import { useFormatters } from '../common/useFormatters';
import { createMotorFormSchema } from './createMotorFormSchema';

interface MotorFormOptions {
  /** The motor to edit. Without it, the form creates one. */
  motor?: Motor;
  initialHierarchyIds?: Partial<HierarchyIds>;
  /** Called once the writes are queued. */
  onSaved: (motor: Pick<Motor, 'id' | 'name'> & HierarchyIds) => void | Promise<void>;
}

export type MotorForm = ReturnType<typeof useMotorForm>;

/** `motor` and `initialHierarchyIds` are read on mount only, so that a refresh changes no field. */
export function useMotorForm({ motor, initialHierarchyIds = {}, onSaved }: MotorFormOptions) {
  const { t } = useTranslation('motorForm');
  const format = useFormatters();
  const submitWrite = useSubmitWrite();
  const nodes = useAppSelector(selectHierarchyNodes);
  // One id for each form, so that a repeated save cannot create a second motor.
  const [id] = useState(() => motor?.id ?? createUuid());
  const [initialValues] = useState(() =>
    createFormValues(motor, createSelection(motor ?? initialHierarchyIds, nodes ?? []), format),
  );
  const validationSchema = useMemo(() => createMotorFormSchema(t, format), [t, format]);

  function listMotorWrites(values: MotorFormValues): WriteRequest[] {
    const fields = getMotorFields(values, format);
    const subject = fields.name;
    if (motor === undefined) {
      return [{ operation: 'createMotor', args: { motorCreate: { id, ...fields } }, subject }];
    }
    const motorUpdate = getChangedFields(initialValues, values, format);
    const hasChanges = Object.keys(motorUpdate).length > 0;
    return hasChanges ? [{ operation: 'updateMotor', args: { id, motorUpdate }, subject }] : [];
  }

  async function saveMotor(values: MotorFormValues) {
    const { location, plant, process } = values.hierarchy;
    const nodeWrites = [location, plant, process].flatMap((node) =>
      node?.isNew ? createNodeWrite(node) : [],
    );
    for (const write of [...nodeWrites, ...listMotorWrites(values)]) {
      if (!(await submitWrite(write))) {
        return;
      }
    }
    const { name, locationId, plantId, processId } = getMotorFields(values, format);
    await onSaved({ id, name, locationId, plantId, processId });
  }

  return useFormik({ initialValues, validationSchema, onSubmit: saveMotor });
}
