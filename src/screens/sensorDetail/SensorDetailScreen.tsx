import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { HeaderTitle } from '../../components/HeaderTitle';
import { PendingMark } from '../../components/PendingMark';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { getResumeStep } from '../../models/sensorList';
import { getWifiState } from '../../models/wifiState';
import type { AppScreenProps } from '../../navigation/types';
import { useMotors } from '../../stores/motors/hooks';
import { useSensor } from '../../stores/sensors/hooks';
import { useIsPending } from '../../stores/writeQueue/hooks';
import { DataPlaceholder } from '../common/DataPlaceholder';
import { SyncBar } from '../common/SyncBar';
import { useNow } from '../common/useNow';
import { WifiStateChip } from '../common/WifiStateChip';
import { SensorActions } from './SensorActions';
import { SensorFacts } from './SensorFacts';
import { SensorNotices } from './SensorNotices';
import { SensorTiles } from './SensorTiles';

export function SensorDetailScreen({ navigation, route }: AppScreenProps<'SensorDetail'>) {
  const { sensorId } = route.params;
  const { t } = useTranslation(['sensors', 'common']);
  const nowMs = useNow();
  const isPending = useIsPending(sensorId);
  const remoteSensor = useSensor(sensorId);
  const { data: sensor, isDeleted, isRefreshing, refresh } = remoteSensor;
  const motor = useMotors().data?.find(({ id }) => id === sensor?.motorId);

  function renderContent() {
    // A pending write on a sensor that is no longer listed is its removal.
    if (isDeleted || (sensor === undefined && isPending)) {
      return (
        <EmptyState
          icon="access-point-off"
          tone="neutral"
          title={t('removed.title')}
          message={t('removed.message')}
          action={{
            label: t('common:actions.done'),
            variant: 'secondary',
            onPress: navigation.goBack,
          }}
        />
      );
    }
    if (sensor === undefined) {
      return <DataPlaceholder sources={[remoteSensor]} errorTitle={t('detail.loadFailed')} />;
    }
    return (
      <>
        <ScrollContent
          refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
        >
          <SensorNotices sensor={sensor} nowMs={nowMs} />
          <SensorTiles sensor={sensor} nowMs={nowMs} />
          <SensorFacts sensor={sensor} motor={motor} />
          <SensorActions sensor={sensor} motorName={motor?.name} />
        </ScrollContent>
        {getResumeStep(sensor) !== null && (
          <ActionBar>
            <Button
              label={t('detail.resume')}
              onPress={() => navigation.navigate('Wizard', { sensorId })}
            />
          </ActionBar>
        )}
      </>
    );
  }

  return (
    <Screen>
      <Header
        onBack={navigation.goBack}
        actions={isPending && <PendingMark hasLabel color="onHeaderSecondary" />}
      >
        <HeaderTitle
          title={sensorId}
          subtitle={sensor?.paired === false ? t('noMotor') : motor?.name}
          accessory={sensor && <WifiStateChip state={getWifiState(sensor, nowMs)} />}
        />
      </Header>
      <SyncBar />
      {renderContent()}
    </Screen>
  );
}
