import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme/metrics';
import { ExpandableRow } from '../common/ExpandableRow';

interface CollapsiblePanelProps {
  icon: IconName;
  title: string;
  summary: string;
  entries: { label: string; value: string }[];
}

/** A row that expands to a list of labelled values. */
export function CollapsiblePanel({ icon, title, summary, entries }: CollapsiblePanelProps) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <ExpandableRow
      icon={icon}
      title={title}
      subtitle={summary}
      isExpanded={isExpanded}
      onToggle={() => setIsExpanded(!isExpanded)}
    >
      <View style={styles.entries}>
        {entries.map(({ label, value }) => (
          <View key={label} accessible style={styles.entry}>
            <Text variant="secondary" color="textSecondary" style={styles.label}>
              {label}
            </Text>
            <Text weight="medium" align="right" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </ExpandableRow>
  );
}

const styles = StyleSheet.create({
  entries: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.xs,
    paddingLeft: spacing.lg + sizes.icon + spacing.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  value: { maxWidth: '60%' },
});
