import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { IconBadge } from '../../../components/IconBadge';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import {
  selectIsServerReachable,
  syncRequested,
} from '../../../stores/connectivity/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../../../stores/hooks';
import { selectFailedWrites, selectPendingWrites } from '../../../stores/writeQueue/selectors';
import { failedWriteDismissed } from '../../../stores/writeQueue/writeQueueSlice';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/metrics';
import { useErrorMessage } from '../useErrorMessage';
import { useFormatters } from '../useFormatters';
import { useNow } from '../useNow';
import { describeWrite } from './describeWrite';

function FailedChanges() {
  const { t } = useTranslation('sync');
  const { t: translateCommon } = useTranslation('common');
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const failedWrites = useAppSelector(selectFailedWrites);

  if (failedWrites.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('sheet.failed')} />
      <RowGroup>
        {failedWrites.map(({ write, error }) => (
          <ListRow
            key={write.id}
            icon="alert-circle"
            iconColor="fault"
            title={describeWrite(t, write)}
            subtitle={getErrorMessage(error)}
            trailing={
              <IconButton
                icon="close"
                label={translateCommon('actions.dismiss')}
                onPress={() => dispatch(failedWriteDismissed(write.id))}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

function WaitingChanges() {
  const { t } = useTranslation('sync');
  const format = useFormatters();
  const nowMs = useNow();
  const pendingWrites = useAppSelector(selectPendingWrites);

  if (pendingWrites.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('sheet.waiting')} />
      <Text variant="secondary" color="textSecondary">
        {t('sheet.waitingNote')}
      </Text>
      <RowGroup>
        {pendingWrites.map((write) => (
          <ListRow
            key={write.id}
            icon="cloud-upload-outline"
            title={describeWrite(t, write)}
            subtitle={format.formatAge(write.createdAt, nowMs)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function NoChanges({ isOnline }: { isOnline: boolean }) {
  const { t } = useTranslation('sync');
  const styles = useStyles();

  return (
    <View style={styles.empty}>
      <IconBadge
        size="large"
        icon={isOnline ? 'cloud-check-outline' : 'cloud-off-outline'}
        tone={isOnline ? 'normal' : 'neutral'}
      />
      <Text variant="rowTitle" align="center">
        {t('sheet.emptyTitle')}
      </Text>
      <Text color="textSecondary" align="center">
        {t(isOnline ? 'sheet.emptyOnline' : 'sheet.emptyOffline')}
      </Text>
    </View>
  );
}

interface PendingChangesSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function PendingChangesSheet({ isVisible, onClose }: PendingChangesSheetProps) {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsServerReachable);
  const pendingCount = useAppSelector(selectPendingWrites).length;
  const failedCount = useAppSelector(selectFailedWrites).length;

  const syncButton = (
    <Button label={t('sheet.syncNow')} icon="sync" onPress={() => dispatch(syncRequested())} />
  );
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('sheet.title')}
      onClose={onClose}
      footer={pendingCount > 0 || !isOnline ? syncButton : undefined}
    >
      <FailedChanges />
      <WaitingChanges />
      {pendingCount + failedCount === 0 && <NoChanges isOnline={isOnline} />}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(() => ({
  empty: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
}));
