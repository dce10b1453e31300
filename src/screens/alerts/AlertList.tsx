import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View, type RefreshControlProps } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RowGroupItem } from '../../components/RowGroupItem';
import { SectionTitle } from '../../components/SectionTitle';
import { useContentPadding } from '../../components/useContentPadding';
import { groupAlertsByDay } from '../../models/alertSections';
import type { Alert } from '../../stores/api/generatedApi';
import { spacing } from '../../theme/metrics';
import { AlertRow } from '../common/AlertRow';
import { useFormatters } from '../common/useFormatters';
import { useNow } from '../common/useNow';
import { useOpenAlert } from '../common/useOpenAlert';

interface AlertListProps {
  alerts: Alert[];
  hasMore: boolean;
  isLoadingMore: boolean;
  onLoadMore: () => void;
  refreshControl: ReactElement<RefreshControlProps>;
}

export function AlertList({
  alerts,
  hasMore,
  isLoadingMore,
  onLoadMore,
  refreshControl,
}: AlertListProps) {
  const { t } = useTranslation('alerts');
  const contentPadding = useContentPadding();
  const openAlert = useOpenAlert();
  const sections = useMemo(() => groupAlertsByDay(alerts), [alerts]);

  return (
    <SectionList
      testID="alertList"
      sections={sections}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[contentPadding, styles.content]}
      refreshControl={refreshControl}
      onEndReached={onLoadMore}
      renderSectionHeader={({ section }) => <DayHeading dayStartMs={section.dayStartMs} />}
      renderItem={({ item, index, section }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
          <AlertRow
            alert={item}
            onPress={() => openAlert({ motorId: item.motorId, alertId: item.id })}
          />
        </RowGroupItem>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="bell-check-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      }
      // Scrolling loads the next page. The button shows that progress, and retries after a failure.
      ListFooterComponent={
        hasMore ? (
          <Button
            variant="text"
            label={t('showOlder')}
            isLoading={isLoadingMore}
            onPress={onLoadMore}
            style={styles.footer}
          />
        ) : null
      }
    />
  );
}

function DayHeading({ dayStartMs }: { dayStartMs: number }) {
  const format = useFormatters();
  const nowMs = useNow();
  return (
    <View style={styles.dayHeading}>
      <SectionTitle title={format.formatDayHeading(dayStartMs, nowMs)} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  dayHeading: { paddingVertical: spacing.sm },
  footer: { marginTop: spacing.sm },
});
