import type { ControlClient } from '../control/controlClient';
import { SENSOR_FAILURES, type SensorFailure, type SimulatedSensor } from '../control/controlTypes';
import type { RunCommand } from './useOverview';

export interface SensorControls {
  control: ControlClient;
  runCommand: RunCommand;
  onScan: (value: string) => void;
}

interface SensorRowProps extends SensorControls {
  sensor: SimulatedSensor;
}

function parseFailure(value: string): SensorFailure | null {
  return value in SENSOR_FAILURES ? (value as SensorFailure) : null;
}

export function SensorRow({
  sensor: { serial, failure },
  control,
  runCommand,
  onScan,
}: SensorRowProps) {
  return (
    <div className="panel-row">
      <button aria-label={`Scan ${serial}`} onClick={() => onScan(serial)}>
        {serial}
      </button>
      <select
        aria-label={`Failure of ${serial}`}
        value={failure ?? ''}
        onChange={({ target }) =>
          runCommand(`Set the failure of ${serial}`, () =>
            control.setSensorFailure(serial, parseFailure(target.value)),
          )
        }
      >
        <option value="">No failure</option>
        {Object.entries(SENSOR_FAILURES).map(([value, description]) => (
          <option key={value} value={value}>
            {description}
          </option>
        ))}
      </select>
    </div>
  );
}
