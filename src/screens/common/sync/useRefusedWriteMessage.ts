import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDropDownMessage } from '../../../components/DropDownMessage';
import { useAppSelector } from '../../../stores/hooks';
import { selectFailedWrites } from '../../../stores/writeQueue/selectors';
import { useErrorMessage } from '../useErrorMessage';
import { describeWrite } from './describeWrite';

/** Announces a write that the server refused, on any screen. `SyncBar` keeps it until dismissed. */
export function useRefusedWriteMessage(): void {
  const { t } = useTranslation('sync');
  const showMessage = useDropDownMessage();
  const getErrorMessage = useErrorMessage();
  const failedWrites = useAppSelector(selectFailedWrites);
  const previousCount = useRef(failedWrites.length);

  useEffect(() => {
    const latest = failedWrites.at(-1);
    if (latest && failedWrites.length > previousCount.current) {
      showMessage({
        kind: 'error',
        title: t('notSaved.title'),
        message: `${describeWrite(t, latest.write)}\n${getErrorMessage(latest.error)}`,
      });
    }
    previousCount.current = failedWrites.length;
  }, [failedWrites, getErrorMessage, showMessage, t]);
}
