import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { WizardStep } from '../../models/wizardSteps';
import { StepProgress } from './StepProgress';

/** `wifiChange` is the WiFi step run alone, which has no step progress. */
export type LayoutStep = WizardStep | 'wifiChange';

interface WizardLayoutProps {
  step: LayoutStep;
  serial?: string;
  onClose: () => void;
  children?: ReactNode;
}

export function WizardLayout({ step, serial, onClose, children }: WizardLayoutProps) {
  const { t } = useTranslation('wizard');
  const serialLabel = serial !== undefined && (
    <Text
      variant="secondary"
      color="onHeaderSecondary"
      numberOfLines={1}
      ellipsizeMode="head"
      style={styles.serial}
    >
      {serial}
    </Text>
  );

  return (
    <Screen>
      <Header
        title={t(step === 'wifiChange' ? 'header.wifiChangeTitle' : 'header.title')}
        onClose={onClose}
        actions={serialLabel}
      >
        {step !== 'wifiChange' && <StepProgress currentStep={step} />}
      </Header>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ serial: { maxWidth: '42%' } });
