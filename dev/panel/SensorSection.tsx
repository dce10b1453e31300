import type { ControlClient } from '../control/controlClient';
import { SENSOR_FAILURES, type SensorFailure, type SimulatedSensor } from '../control/controlTypes';
import type { RunCommand } from './useOverview';

interface SensorSectionProps {
  control: ControlClient;
  sensors: SimulatedSensor[];
  runCommand: RunCommand;
  onScan: (value: string) => void;
}

const FOREIGN_QR_CODE = 'https://spares.example/bearing/6205';

function parseFailure(value: string): SensorFailure | null {
  return value in SENSOR_FAILURES ? (value as SensorFailure) : null;
}

export function SensorSection({ control, sensors, runCommand, onScan }: SensorSectionProps) {
  return (
    <section>
      <h2>Sensors to scan</h2>
      {sensors.map(({ serial, failure }) => (
        <div className="panel-row" key={serial}>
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
      ))}
      <div className="panel-buttons">
        <button onClick={() => runCommand('New sensor', () => control.createSensor())}>
          New sensor
        </button>
        <button onClick={() => onScan(FOREIGN_QR_CODE)}>Scan a foreign code</button>
      </div>
    </section>
  );
}
