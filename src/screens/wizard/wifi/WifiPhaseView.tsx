import type { FacilityNetwork } from '../../../models/facilityNetwork';
import type { Sensor } from '../../../stores/api/generatedApi';
import { ChooseNetworkView } from './ChooseNetworkView';
import { ConnectedView } from './ConnectedView';
import { ConnectingView } from './ConnectingView';
import { FailureView } from './FailureView';
import { JoiningView } from './JoiningView';
import { ManualJoinView } from './ManualJoinView';
import { TimeoutView } from './TimeoutView';
import type { WifiSetupController } from './useWifiSetup';
import { WakeSensorView } from './WakeSensorView';

interface WifiPhaseViewProps {
  sensor: Sensor;
  rememberedNetwork: FacilityNetwork | null;
  setup: WifiSetupController;
}

export function WifiPhaseView({ sensor, rememberedNetwork, setup }: WifiPhaseViewProps) {
  const { state, form, attemptedSsid } = setup;
  const chooseNetwork = () => setup.startSetup(null);

  switch (state.phase) {
    case 'idle':
      return <WakeSensorView rememberedNetwork={rememberedNetwork} onStart={setup.startSetup} />;
    case 'joining':
      return <JoiningView step={state.step} onCancel={setup.cancelSetup} />;
    case 'joining_manually':
      return (
        <ManualJoinView
          setupNetwork={state.setupNetwork}
          onConfirm={setup.confirmManualJoin}
          onCancel={setup.cancelSetup}
        />
      );
    case 'choosing':
      return (
        <ChooseNetworkView
          networks={state.networks}
          isRefreshing={state.isRefreshing}
          form={form}
          onRefresh={() => setup.refreshNetworks(state.networks)}
        />
      );
    case 'connecting':
      return <ConnectingView {...state} ssid={attemptedSsid} onCancel={setup.cancelSetup} />;
    case 'failed':
      return (
        <FailureView
          failure={state.failure}
          serial={sensor.id}
          onRetry={
            state.failure.kind === 'manual_join_unanswered'
              ? setup.startManualJoin
              : setup.retrySetup
          }
          onJoinManually={setup.startManualJoin}
          onChooseNetwork={chooseNetwork}
        />
      );
    case 'timed_out':
      return (
        <TimeoutView
          cause={state.cause}
          ssid={attemptedSsid}
          form={form}
          onRetry={setup.retrySetup}
          onChooseNetwork={chooseNetwork}
        />
      );
    case 'connected':
      return <ConnectedView sensor={sensor} />;
  }
}
