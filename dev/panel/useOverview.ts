import { isAxiosError } from 'axios';
import { useCallback, useEffect, useState } from 'react';
import type { ControlClient } from '../control/controlClient';
import type { Overview } from '../control/controlTypes';

const POLL_INTERVAL_MS = 5000;

/** Runs a control command, reports its outcome, and reloads the overview. */
export type RunCommand = (description: string, command: () => Promise<unknown>) => void;

/** The control API answers an error with its message as the body. */
function describeError(error: unknown): string {
  return String(isAxiosError(error) && error.response ? error.response.data : error);
}

export function useOverview(control: ControlClient) {
  const [overview, setOverview] = useState<Overview>();
  const [isUnreachable, setIsUnreachable] = useState(false);
  const [outcome, setOutcome] = useState('Click a login or a password to copy it.');

  const loadOverview = useCallback(() => {
    control.getOverview().then(
      (result) => {
        setOverview(result);
        setIsUnreachable(false);
      },
      () => setIsUnreachable(true),
    );
  }, [control]);

  useEffect(() => {
    loadOverview();
    const timer = setInterval(loadOverview, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [loadOverview]);

  const runCommand: RunCommand = (description, command) => {
    setOutcome(`${description}…`);
    command()
      .then(() => setOutcome(`${description}: done`))
      .catch((error: unknown) => setOutcome(describeError(error)))
      .finally(loadOverview);
  };

  const statusText = isUnreachable ? 'The backend does not answer. Run npm run dev.' : outcome;
  return { overview, statusText, runCommand };
}
