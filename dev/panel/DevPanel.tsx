import type { ReactNode } from 'react';
import type { PushMessage } from '../../src/stores/api/generatedApi';
import type { ControlClient } from '../control/controlClient';
import { FACILITY_NETWORKS } from '../simulator/facilityNetworks';
import { CredentialRow } from './CredentialRow';
import { MotorSection } from './MotorSection';
import { PANEL_STYLES } from './panelStyles';
import { SensorSection } from './SensorSection';
import { useOverview } from './useOverview';

interface DevPanelProps {
  control: ControlClient;
  /** Holds a QR code in front of the fake camera. */
  onScan: (value: string) => void;
  /** Emits a message from the fake push gateway. */
  onPush: (message: PushMessage) => void;
  /** Controls of the fake phone, shown as the last section. */
  children?: ReactNode;
}

const PROTECTED_NETWORKS = Object.values(FACILITY_NETWORKS).filter(({ password }) => password);

/** Controls the world around the previewed phone. It is not part of the app. */
export function DevPanel({ control, onScan, onPush, children }: DevPanelProps) {
  const { overview, statusText, runCommand } = useOverview(control);

  return (
    <aside className="panel" aria-label="Development panel">
      <style>{PANEL_STYLES}</style>
      {overview && (
        <>
          <section>
            <div className="panel-row">
              <h2>Test logins</h2>
              <a href={overview.inboxUrl} target="_blank" rel="noreferrer">
                Mail inbox
              </a>
            </div>
            {overview.logins.map(({ description, email }) => (
              <CredentialRow key={email} label={description} value={email} />
            ))}
            <CredentialRow label="Password" value={overview.password} />
          </section>
          <SensorSection
            control={control}
            sensors={overview.sensors}
            runCommand={runCommand}
            onScan={onScan}
          />
          <section>
            <h2>WiFi passwords</h2>
            {PROTECTED_NETWORKS.map(({ ssid, password, isHidden }) => (
              <CredentialRow
                key={ssid}
                label={isHidden ? `${ssid} (hidden)` : ssid}
                value={password}
              />
            ))}
          </section>
          <MotorSection
            control={control}
            motors={overview.motors}
            runCommand={runCommand}
            onScan={onScan}
            onPush={onPush}
          />
        </>
      )}
      {children && <section>{children}</section>}
      <p className="panel-status" role="status">
        {statusText}
      </p>
    </aside>
  );
}
