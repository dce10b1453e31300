import type { Sensor } from '../stores/api/generatedApi';

export type WizardStep = Sensor['commissionStep'];

export const WIZARD_STEPS = ['scan', 'wifi', 'motor', 'mount', 'done'] as const;

export function isStepAfter(step: WizardStep, otherStep: WizardStep): boolean {
  return WIZARD_STEPS.indexOf(step) > WIZARD_STEPS.indexOf(otherStep);
}
