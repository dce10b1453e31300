import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveLanguage } from '../../localization/languages';
import { createFormatters, type Formatters } from '../../models/formatters';
import { useUnits } from '../../stores/account/hooks';

/** Returns the formatters for the user's language and units. */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation('common');
  const language = resolveLanguage([i18n.language]);
  const units = useUnits();
  return useMemo(() => createFormatters(language, units, t), [language, units, t]);
}
