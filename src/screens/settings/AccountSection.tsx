import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { User } from '../../stores/api/generatedApi';

export function AccountSection({ user }: { user: User }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        leading={<IconBadge icon="account-hard-hat" />}
        title={user.organisationName}
        subtitle={user.email}
      />
      <ListRow
        leading={<IconBadge icon="map-marker" />}
        title={t('locations.title')}
        subtitle={t('locations.subtitle')}
        onPress={() => navigation.navigate('Locations')}
      />
    </RowGroup>
  );
}
