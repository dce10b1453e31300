import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { RowGroupItem } from '../../../components/RowGroupItem';
import { SearchField } from '../../../components/SearchField';
import { useContentPadding } from '../../../components/useContentPadding';
import { sortLinkCandidates } from '../../../models/linkCandidates';
import { normalizeForSearch } from '../../../models/textSearch';
import type { Motor } from '../../../stores/api/generatedApi';
import { useMotors } from '../../../stores/motors/hooks';
import { spacing } from '../../../theme/metrics';
import { useFormatters } from '../../common/useFormatters';
import { DataPlaceholder } from '../../common/DataPlaceholder';
import { useMotorPath } from '../useMotorPath';

interface MotorSearchListProps {
  header: ReactElement;
  selectedMotorId: string | null;
  onSelect: (motorId: string | null) => void;
  onCreateMotor: (name: string) => void;
}

export function MotorSearchList(props: MotorSearchListProps) {
  const { header, selectedMotorId, onSelect, onCreateMotor } = props;
  const { t } = useTranslation('wizard');
  const { locale } = useFormatters();
  const contentPadding = useContentPadding();
  const motors = useMotors();
  const getMotorPath = useMotorPath();
  // The keyboard leaves room for either the header or the results.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // A motor that is already selected could be thousands of rows down, so its name filters the list.
  const [query, setQuery] = useState(
    () => motors.data?.find(({ id }) => id === selectedMotorId)?.name ?? '',
  );
  const searchText = normalizeForSearch(useDeferredValue(query));

  const candidates = useMemo(
    () =>
      sortLinkCandidates(motors.data ?? [], locale).map((motor) => ({
        motor,
        searchName: normalizeForSearch(motor.name),
      })),
    [motors.data, locale],
  );
  const matches = candidates.filter(({ searchName }) => searchName.includes(searchText));
  const emptyReason = candidates.length === 0 ? 'noMotors' : 'noMatches';

  function changeQuery(text: string) {
    setQuery(text);
    // A selection that the search hides must not be linked unseen.
    onSelect(null);
  }

  function selectMotor(motorId: string) {
    Keyboard.dismiss();
    onSelect(motorId);
  }

  function getSubtitle(motor: Motor) {
    const sensorLine = motor.sensorId && t('motor.hasSensor', { serial: motor.sensorId });
    return [getMotorPath(motor), sensorLine].filter(Boolean).join('\n');
  }

  return (
    <FlatList
      data={matches}
      keyExtractor={({ motor }) => motor.id}
      contentContainerStyle={contentPadding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <View style={styles.header}>
          {!isKeyboardVisible && header}
          {candidates.length > 0 && (
            <SearchField value={query} onChangeText={changeQuery} placeholder={t('motor.search')} />
          )}
        </View>
      }
      ListEmptyComponent={
        motors.data ? (
          <EmptyState
            title={t(`motor.${emptyReason}.title`)}
            message={t(`motor.${emptyReason}.message`)}
            action={{
              label: t('motor.addNew'),
              variant: 'secondary',
              icon: 'plus',
              onPress: () => onCreateMotor(query.trim()),
            }}
          />
        ) : (
          <DataPlaceholder sources={[motors]} />
        )
      }
      renderItem={({ item: { motor }, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
          <ListRow
            icon={motor.sensorId ? 'access-point' : 'engine-outline'}
            iconColor={motor.sensorId ? 'textSecondary' : 'primary'}
            title={motor.name}
            subtitle={getSubtitle(motor)}
            isSelected={motor.id === selectedMotorId}
            onPress={() => selectMotor(motor.id)}
          />
        </RowGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, marginBottom: spacing.md } });
