import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { sizes, spacing } from '../theme/metrics';
import type { FontWeightName } from '../theme/typography';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  value?: string;
}

interface StyledRowContentProps extends RowContentProps {
  titleColor?: ColorName;
  titleWeight?: FontWeightName;
  /** The trailing elements. */
  children?: ReactNode;
}

/** The layout that `ListRow` and `SwitchRow` share. */
export function RowContent({
  title,
  subtitle,
  icon,
  iconColor = 'primary',
  leading,
  value,
  titleColor,
  titleWeight,
  children,
}: StyledRowContentProps) {
  return (
    <View style={styles.row}>
      {leading ?? (icon && <Icon name={icon} color={iconColor} />)}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text
            variant="rowTitle"
            color={titleColor}
            weight={titleWeight ?? (subtitle ? 'medium' : 'regular')}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color="textSecondary" style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  // The value wraps under the title when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
