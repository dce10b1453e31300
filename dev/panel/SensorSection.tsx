import type { SimulatedSensor } from '../control/controlTypes';
import { SensorRow, type SensorControls } from './SensorRow';

interface SensorSectionProps extends SensorControls {
  sensors: SimulatedSensor[];
}

const FOREIGN_QR_CODE = 'https://spares.example/bearing/6205';

export function SensorSection({ sensors, ...controls }: SensorSectionProps) {
  const { control, runCommand, onScan } = controls;
  return (
    <section>
      <h2>Sensors to scan</h2>
      {sensors.map((sensor) => (
        <SensorRow key={sensor.serial} sensor={sensor} {...controls} />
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
