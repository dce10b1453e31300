import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SelectField } from '../../components/SelectField';
import { BEARING_MAKERS } from '../../models/motorForm';
import type { BearingMaker } from '../../stores/api/generatedApi';

interface BearingMakerFieldProps {
  value: BearingMaker | null;
  onChange: (maker: BearingMaker | null) => void;
}

export function BearingMakerField({ value, onChange }: BearingMakerFieldProps) {
  const { t } = useTranslation(['motorForm', 'common']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function getMakerLabel(maker: BearingMaker | null): string {
    return maker === 'Other' ? t('otherMaker') : (maker ?? t('common:notSet'));
  }

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function selectMaker(maker: BearingMaker | null) {
    onChange(maker);
    setIsSheetVisible(false);
  }

  return (
    <>
      <SelectField
        label={t('fields.bearingMaker')}
        value={value && getMakerLabel(value)}
        placeholder={t('common:notSet')}
        onPress={openSheet}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('fields.bearingMaker')}
        onClose={() => setIsSheetVisible(false)}
      >
        <RowGroup>
          {[null, ...BEARING_MAKERS].map((maker) => (
            <ListRow
              key={String(maker)}
              title={getMakerLabel(maker)}
              isSelected={maker === value}
              onPress={() => selectMaker(maker)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
