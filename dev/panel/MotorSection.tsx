import { useState } from 'react';
import type { PushMessage } from '../../src/stores/api/generatedApi';
import { MOTOR_ACTIONS, type MotorAction, type Overview } from '../control/controlTypes';
import { SensorRow, type SensorControls } from './SensorRow';

type PanelMotor = Overview['motors'][number];

interface MotorSectionProps extends SensorControls {
  motors: PanelMotor[];
  onPush: (message: PushMessage) => void;
}

const ACTIONS = Object.keys(MOTOR_ACTIONS) as MotorAction[];

function createScriptedMessage(motor: PanelMotor): PushMessage {
  return {
    id: crypto.randomUUID(),
    kind: 'warning',
    motorId: motor.id,
    alertId: null,
    title: `Warning: ${motor.name}`,
    body: 'A scripted message from the fake push gateway.',
    createdAt: new Date().toISOString(),
  };
}

export function MotorSection({ motors, onPush, ...controls }: MotorSectionProps) {
  const { control, runCommand } = controls;
  const [selectedId, setSelectedId] = useState<string>();
  const motor = motors.find(({ id }) => id === selectedId) ?? motors[0];
  if (!motor) return null;

  return (
    <section>
      <h2>Motor</h2>
      <div className="panel-row">
        <select
          aria-label="Simulated motor"
          value={motor.id}
          onChange={({ target }) => setSelectedId(target.value)}
        >
          {motors.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
      </div>
      <SensorRow sensor={motor.sensor} {...controls} />
      <div className="panel-buttons">
        {ACTIONS.map((action) => (
          <button
            key={action}
            onClick={() =>
              runCommand(`${MOTOR_ACTIONS[action]} (${motor.name})`, () =>
                control.runMotorAction(motor.id, action),
              )
            }
          >
            {MOTOR_ACTIONS[action]}
          </button>
        ))}
        <button onClick={() => onPush(createScriptedMessage(motor))}>Scripted push</button>
      </div>
    </section>
  );
}
