import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { PendingMark } from '../../components/PendingMark';
import { RowGroup } from '../../components/RowGroup';
import type { User } from '../../stores/api/generatedApi';
import { useIsPending } from '../../stores/writeQueue/hooks';

export function AccountSection({ user }: { user: User }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const isPending = useIsPending(user.id);

  return (
    <RowGroup>
      <ListRow
        leading={<IconBadge icon="account-hard-hat" />}
        title={user.organisationName}
        subtitle={user.email}
        trailing={isPending && <PendingMark />}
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
