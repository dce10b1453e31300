import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useHorizontalPadding } from '../../components/useContentPadding';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { sizes, spacing } from '../../theme/metrics';
import { PendingChangesSheet } from './sync/PendingChangesSheet';
import { useSyncSummary } from './sync/useSyncSummary';

const ICON_SIZE = 18;

/** The bar under the header while offline, or while changes are waiting or have failed. */
export function SyncBar() {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const horizontalPadding = useHorizontalPadding();
  const summary = useSyncSummary();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const color = summary?.hasFailure ? 'fault' : 'text';

  return (
    <>
      {summary && (
        <Pressable
          testID="sync-bar"
          role="button"
          aria-live="polite"
          accessibilityHint={t('bar.hint')}
          onPress={() => setIsSheetVisible(true)}
          style={({ pressed }) => [
            styles.bar,
            horizontalPadding,
            summary.hasFailure && styles.failedBar,
            pressed && styles.pressedBar,
          ]}
        >
          <Icon name={summary.icon} size={ICON_SIZE} color={color} />
          <Text variant="label" color={color} style={styles.status}>
            {summary.status}
          </Text>
          {summary.detail && (
            <Text variant="secondary" color={color} align="right" style={styles.detail}>
              {summary.detail}
            </Text>
          )}
        </Pressable>
      )}
      <PendingChangesSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.track,
  },
  failedBar: { backgroundColor: colors.faultContainer },
  pressedBar: { opacity: 0.7 },
  status: { flexGrow: 1, flexShrink: 1 },
  detail: { flexShrink: 1 },
}));
