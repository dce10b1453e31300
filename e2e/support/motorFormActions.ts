import type { AppDriver } from './AppDriver';
import type { Translate } from './translate';

/** Starts on Motors. */
export async function openNewMotorForm(app: AppDriver, t: Translate): Promise<void> {
  await app.getButton(t('motors:add.label')).click();
  await app.getRow(t('motors:add.motor')).click();
  await app.getField(t('motorForm:fields.name')).waitFor();
}

/** Starts on Motors. */
export async function openMotorEditor(app: AppDriver, t: Translate, motorName: string) {
  await app.getRow(motorName).click();
  await app.getButton(t('motorDetail:edit')).click();
  await app.getField(t('motorForm:fields.name')).waitFor();
}
