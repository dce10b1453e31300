import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { ScrollContent } from '../../../components/ScrollContent';
import type { JoinStep } from '../../../stores/commissioning/wifiSetupState';
import { StepHeading } from '../StepHeading';
import { Checklist } from './Checklist';
import { SensorPicture } from './SensorPicture';

const JOIN_STEPS: JoinStep[] = ['preparing', 'joining', 'contacting', 'listing'];

export function JoiningView({ step, onCancel }: { step: JoinStep; onCancel: () => void }) {
  const { t } = useTranslation(['wizard', 'common']);
  return (
    <>
      <ScrollContent>
        <StepHeading title={t('wifi.joining.title')} subtitle={t('wifi.stayNear')} />
        <SensorPicture />
        <Checklist
          labels={JOIN_STEPS.map((joinStep) => t(`wifi.joining.${joinStep}`))}
          activeIndex={JOIN_STEPS.indexOf(step)}
        />
      </ScrollContent>
      <ActionBar>
        <Button label={t('common:actions.cancel')} variant="secondary" onPress={onCancel} />
      </ActionBar>
    </>
  );
}
