import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { ActionBar } from '../../components/ActionBar';
import { Header } from '../../components/Header';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { AppScreenProps } from '../../navigation/types';
import { useMotor } from '../../stores/motors/hooks';
import { DataPlaceholder } from '../common/DataPlaceholder';
import { DeletedMotorState } from '../common/DeletedMotorState';
import { SyncBar } from '../common/SyncBar';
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
  const remoteMotor = useMotor(route.params.motorId);
  const { data: motor, detail, error, isDeleted, isRefreshing, refresh } = remoteMotor;

  if (!motor) {
    return (
      <Screen>
        <Header title={t('title')} onBack={navigation.goBack} />
        <SyncBar />
        {isDeleted ? (
          <DeletedMotorState />
        ) : (
          <DataPlaceholder
            sources={[remoteMotor]}
            errorTitle={t('loadFailed')}
            skeleton={<MotorDetailSkeleton />}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen>
      <MotorHeader motor={motor} />
      <SyncBar />
      <ScrollContent
        // A tapped notification can change the motor. An open dialog must not carry over to it.
        key={motor.id}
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
