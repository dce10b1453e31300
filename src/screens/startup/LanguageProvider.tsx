import { useLayoutEffect, type ReactNode } from 'react';
import { i18n } from '../../localization/i18n';
import { resolveLanguage } from '../../localization/languages';
import { useServices } from '../../services/ServicesContext';
import { selectCurrentUser } from '../../stores/account/selectors';
import { useAppSelector } from '../../stores/hooks';

/** Applies the user's language before the first paint, or the phone's when there is no user. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const userLanguage = useAppSelector((state) => selectCurrentUser(state)?.language);
  const language = userLanguage ?? resolveLanguage(services.getLanguageTags());

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);

  return children;
}
