import { useState } from 'react';
import type { PushMessage } from '../../src/stores/api/generatedApi';
import type { ControlClient } from '../control/controlClient';
import { MOTOR_ACTIONS, type MotorAction, type Overview } from '../control/controlTypes';
import type { RunCommand } from './useOverview';

type PanelMotor = Overview['motors'][number];

interface MotorSectionProps {
  control: ControlClient;
  motors: PanelMotor[];
  runCommand: RunCommand;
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

export function MotorSection({ control, motors, runCommand, onPush }: MotorSectionProps) {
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
