import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { Text } from './Text';

interface HeaderTitleProps {
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
}

/** The name of a record, placed as a child of `Header`. */
export function HeaderTitle({ title, subtitle, accessory }: HeaderTitleProps) {
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <Text variant="heading" color="onHeader" role="heading" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="onHeaderSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {accessory}
    </View>
  );
}

const MIN_TITLE_WIDTH = 190;

const styles = StyleSheet.create({
  // The accessory wraps under the titles when it would leave them too little width.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.sm,
  },
  titles: { flexGrow: 1, flexBasis: MIN_TITLE_WIDTH },
});
