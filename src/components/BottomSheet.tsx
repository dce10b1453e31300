import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes, spacing } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Overlay, type OverlayVisibilityProps } from './Overlay';
import { Text } from './Text';

interface BottomSheetProps extends OverlayVisibilityProps {
  title: string;
  onClose: () => void;
  /** False when the children contain their own list. */
  isScrollable?: boolean;
  /** Keeps the height constant while a search changes the content. */
  isFullHeight?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  onHidden,
  isScrollable = true,
  isFullHeight = false,
  footer,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = { marginTop: insets.top + spacing.lg, paddingBottom: insets.bottom };

  return (
    <Overlay isVisible={isVisible} position="bottom" onDismiss={onClose} onHidden={onHidden}>
      <View testID="sheet" style={[styles.sheet, isFullHeight && styles.fullHeight, safeAreaStyle]}>
        <View style={styles.titleRow}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
        </View>
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.listContent]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    // Cards inside the sheet need a ground that differs from both them and the backdrop.
    backgroundColor: isDark ? colors.surfaceMuted : colors.background,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    outlineColor: colors.border,
    outlineStyle: 'solid',
    outlineWidth: sizes.border,
  },
  fullHeight: { flexGrow: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  listContent: { flexGrow: 1, flexShrink: 1 },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
