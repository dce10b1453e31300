import { createSelector } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDropDownMessage } from '../../components/DropDownMessage';
import { useAppDispatch, useAppSelector } from '../hooks';
import { selectPendingWrites } from './selectors';
import { submitWrite } from './submitWrite';
import { getWriteRecordIds, type WriteRequest } from './write';

const selectPendingIds = createSelector(
  [selectPendingWrites],
  (writes): ReadonlySet<string> => new Set(writes.flatMap(getWriteRecordIds)),
);

/** Returns the function that queues a write. It resolves to false, after a message, on failure. */
export function useSubmitWrite(): (request: WriteRequest) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const showMessage = useDropDownMessage();
  const { t } = useTranslation('sync');

  return useCallback(
    async (request) => {
      const isPersisted = await dispatch(submitWrite(request));
      if (!isPersisted) {
        showMessage({ kind: 'error', title: t('notSaved.title'), message: t('notSaved.message') });
      }
      return isPersisted;
    },
    [dispatch, showMessage, t],
  );
}

/** True while the record has an unsent write. */
export function useIsPending(recordId: string | null | undefined): boolean {
  return useAppSelector((state) => !!recordId && selectPendingIds(state).has(recordId));
}
