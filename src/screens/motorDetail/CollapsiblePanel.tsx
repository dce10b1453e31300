import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Collapsible from 'react-native-collapsible';
import { useReducedMotion } from 'react-native-reanimated';
import { Icon, type IconName } from '../../components/Icon';
import { RowContent } from '../../components/RowContent';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ANIMATION_DURATION_MS, sizes, spacing } from '../../theme/metrics';

interface CollapsiblePanelProps {
  icon: IconName;
  title: string;
  summary: string;
  entries: { label: string; value: string }[];
}

/** A row that expands to a list of labelled values. */
export function CollapsiblePanel({ icon, title, summary, entries }: CollapsiblePanelProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const durationMs = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <RowContent icon={icon} title={title} subtitle={summary}>
          <View style={styles.chevron}>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
          </View>
        </RowContent>
      </Pressable>
      <Collapsible collapsed={!isExpanded} duration={durationMs}>
        <View aria-hidden={!isExpanded} style={styles.entries}>
          {entries.map(({ label, value }) => (
            <View key={label} accessible style={styles.entry}>
              <Text color="textSecondary">{label}</Text>
              <Text weight="medium">{value}</Text>
            </View>
          ))}
        </View>
      </Collapsible>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pressed: { backgroundColor: colors.pressed },
  chevron: { marginHorizontal: -spacing.xs },
  entries: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.xs,
    paddingLeft: spacing.lg + sizes.icon + spacing.md,
  },
  entry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
