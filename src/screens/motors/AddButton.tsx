import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';

type AddRoute = 'Wizard' | 'MotorForm';

/** The "+" in the header, with the sheet that it opens. */
export function AddButton() {
  const { t } = useTranslation(['motors', 'common']);
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedRoute = useRef<AddRoute | null>(null);

  function selectRoute(route: AddRoute): void {
    selectedRoute.current = route;
    setIsSheetVisible(false);
  }

  // iOS cannot present a modal screen while the sheet is closing.
  function openSelectedRoute(): void {
    if (selectedRoute.current) navigation.navigate(selectedRoute.current);
    selectedRoute.current = null;
  }

  return (
    <>
      <IconButton
        variant="headerFilled"
        icon="plus"
        label={t('add.label')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('add.label')}
        onClose={() => setIsSheetVisible(false)}
        onHidden={openSelectedRoute}
      >
        <RowGroup>
          <ListRow
            leading={<IconBadge icon="qrcode-scan" />}
            title={t('common:commissionSensor')}
            subtitle={t('add.commissionHint')}
            onPress={() => selectRoute('Wizard')}
          />
          <ListRow
            leading={<IconBadge icon="engine-outline" />}
            title={t('add.motor')}
            subtitle={t('add.motorHint')}
            onPress={() => selectRoute('MotorForm')}
          />
        </RowGroup>
      </BottomSheet>
    </>
  );
}
