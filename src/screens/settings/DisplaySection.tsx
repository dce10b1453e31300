import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { LANGUAGE_NAMES, LANGUAGES } from '../../localization/languages';
import type { User, UserUpdate } from '../../stores/api/generatedApi';
import { useSubmitWrite } from '../../stores/writeQueue/hooks';
import { useFormatters } from '../common/useFormatters';
import { SettingTitle } from './SettingTitle';

const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
const CONVERTED_QUANTITIES = ['vibration', 'temperature', 'power'] as const;
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** Units and language. */
export function DisplaySection({ user }: { user: User }) {
  const { t } = useTranslation('settings');
  const format = useFormatters();
  const submitWrite = useSubmitWrite();
  const unitLabels = CONVERTED_QUANTITIES.map(format.getUnitLabel).join(' · ');

  function updateUser(userUpdate: UserUpdate) {
    void submitWrite({ operation: 'updateCurrentUser', args: { userUpdate } });
  }

  return (
    <>
      <SettingTitle setting="units" title={t('units.title')} summary={unitLabels} />
      <SegmentedControl
        accessibilityLabel={t('units.title')}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`units.${value}`) }))}
        value={user.units}
        onChange={(units) => updateUser({ units })}
      />
      <SettingTitle setting="language" title={t('language')} />
      <SegmentedControl
        accessibilityLabel={t('language')}
        options={LANGUAGE_OPTIONS}
        value={user.language}
        onChange={(language) => updateUser({ language })}
      />
    </>
  );
}
