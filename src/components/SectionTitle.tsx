import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  accessory?: ReactNode;
}

export function SectionTitle({ title, accessory }: SectionTitleProps) {
  return (
    <View style={styles.row}>
      <Text variant="button" role="heading" style={styles.title}>
        {title}
      </Text>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
