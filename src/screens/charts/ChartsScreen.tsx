import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { AppScreenProps } from '../../navigation/types';
import { useLatestCapture } from '../../stores/charts/hooks';
import { useMotor } from '../../stores/motors/hooks';
import { DeletedMotorState } from '../common/DeletedMotorState';
import { SyncBar } from '../common/SyncBar';
import { CaptureState } from './capture/CaptureState';
import { DEFAULT_SPECTRUM_OPTIONS } from './capture/spectrumOptions';
import { SpectrumTab } from './capture/SpectrumTab';
import { WaveformTab } from './capture/WaveformTab';
import { DEFAULT_TREND_DAYS, TrendTab } from './trend/TrendTab';
import { useChartLayout } from './useChartLayout';

const TABS = ['trend', 'waveform', 'spectrum'] as const;

export function ChartsScreen({ navigation, route }: AppScreenProps<'Charts'>) {
  const { motorId } = route.params;
  const { t } = useTranslation('charts');
  const { isLandscape } = useChartLayout();
  const motor = useMotor(motorId);
  // Fetched with the screen, so that all three tabs open offline after one visit.
  const capture = useLatestCapture(motorId);
  const [tab, setTab] = useState<(typeof TABS)[number]>('trend');
  const [trendDays, setTrendDays] = useState(DEFAULT_TREND_DAYS);
  const [spectrumOptions, setSpectrumOptions] = useState(DEFAULT_SPECTRUM_OPTIONS);

  function renderContent() {
    if (motor.isDeleted) {
      return <DeletedMotorState />;
    }
    if (tab === 'trend') {
      return <TrendTab motorId={motorId} days={trendDays} onChangeDays={setTrendDays} />;
    }
    if (!capture.data) {
      return <CaptureState capture={capture} />;
    }
    if (tab === 'waveform') {
      return <WaveformTab capture={capture.data} source={capture} />;
    }
    return (
      <SpectrumTab
        capture={capture.data}
        source={capture}
        options={spectrumOptions}
        onChangeOptions={setSpectrumOptions}
      />
    );
  }

  const tabBar = !motor.isDeleted && (
    <SegmentedControl
      placement="header"
      options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
      value={tab}
      onChange={setTab}
    />
  );

  return (
    <Screen testID="charts-screen">
      <Header
        title={t('title')}
        subtitle={motor.data?.name}
        onBack={navigation.goBack}
        actions={isLandscape && <View style={styles.landscapeTabs}>{tabBar}</View>}
      >
        {!isLandscape && tabBar}
      </Header>
      <SyncBar />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ landscapeTabs: { width: '60%', maxWidth: 440 } });
