import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

/** Replaces the content of any screen whose motor no longer exists. */
export function DeletedMotorState() {
  const { t } = useTranslation('motorDetail');
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="delete-outline"
      tone="neutral"
      title={t('deleted.title')}
      message={t('deleted.message')}
      action={{
        label: t('deleted.action'),
        onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Motors' })),
      }}
    />
  );
}
