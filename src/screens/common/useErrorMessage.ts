import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '../../services/http/apiError';

/** Returns the function that translates an `ApiError` into a sentence for the user. */
export function useErrorMessage(): (error: ApiError) => string {
  const { t } = useTranslation('errors');

  return useCallback(
    (error) => {
      if (error.kind === 'network' || error.code === null) return t('network');
      // A newer server can send a code that this version of the app has no text for.
      return t([`code.${error.code}`, 'code.internal_error']);
    },
    [t],
  );
}
