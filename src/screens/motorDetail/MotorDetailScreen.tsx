import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { ActionBar } from '../../components/ActionBar';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { AppScreenProps } from '../../navigation/types';
import { useMotor } from '../../stores/motors/hooks';
import { SyncBar } from '../shared/SyncBar';
import { useErrorMessage } from '../shared/useErrorMessage';
import { MainAction } from './MainAction';
import { MonitoredMotor } from './MonitoredMotor';
import { MotorDetailSkeleton } from './MotorDetailSkeleton';
import { MotorHeader } from './MotorHeader';
import { MotorPanels } from './MotorPanels';
import { RecentAlerts } from './RecentAlerts';
import { UnmonitoredMotor } from './UnmonitoredMotor';
import { WebAppNote } from './WebAppNote';

export function MotorDetailScreen({ route, navigation }: AppScreenProps<'MotorDetail'>) {
  const { t } = useTranslation('motorDetail');
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isMotionReduced = useReducedMotion();
  const getErrorMessage = useErrorMessage();
  const {
    data: motor,
    detail,
    error,
    isDeleted,
    isRefreshing,
    refresh,
  } = useMotor(route.params.motorId);

  function renderPlaceholder() {
    if (isDeleted) {
      return (
        <EmptyState
          icon="delete-outline"
          tone="neutral"
          title={t('deleted.title')}
          message={t('deleted.message')}
          action={{
            label: t('deleted.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Motors' }),
          }}
        />
      );
    }
    if (error) {
      return (
        <ErrorState title={t('loadFailed')} message={getErrorMessage(error)} onRetry={refresh} />
      );
    }
    return <MotorDetailSkeleton />;
  }

  if (!motor) {
    return (
      <Screen>
        <Header title={t('title')} onBack={navigation.goBack} />
        <SyncBar />
        {renderPlaceholder()}
      </Screen>
    );
  }

  return (
    <Screen>
      <MotorHeader motor={motor} />
      <SyncBar />
      <ScrollContent
        ref={scrollRef}
        refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
      >
        {motor.sensorId !== null && motor.learningStage !== 'none' ? (
          <MonitoredMotor
            motor={motor}
            sensorId={motor.sensorId}
            detail={detail}
            isDetailLoading={!detail && !error}
            onChangeConfirmed={() =>
              scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced })
            }
          />
        ) : (
          <UnmonitoredMotor motor={motor} />
        )}
        <RecentAlerts alerts={detail?.recentAlerts ?? []} />
        <MotorPanels motor={motor} modes={detail?.modes ?? []} />
        <WebAppNote />
      </ScrollContent>
      <ActionBar>
        <MainAction motor={motor} />
      </ActionBar>
    </Screen>
  );
}
