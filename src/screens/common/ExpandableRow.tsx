import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Collapsible from 'react-native-collapsible';
import { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { RowContent, type RowContentProps } from '../../components/RowContent';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ANIMATION_DURATION_MS, spacing } from '../../theme/metrics';

interface ExpandableRowProps extends RowContentProps {
  isExpanded: boolean;
  onToggle: () => void;
  /** Mounted only while expanded, so that a screen reader or the keyboard cannot reach it. */
  children: ReactNode;
}

export function ExpandableRow({ isExpanded, onToggle, children, ...content }: ExpandableRowProps) {
  const styles = useStyles();
  const durationMs = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <RowContent {...content}>
          <View style={styles.chevron}>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
          </View>
        </RowContent>
      </Pressable>
      <Collapsible collapsed={!isExpanded} duration={durationMs} renderChildrenCollapsed={false}>
        {children}
      </Collapsible>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pressed: { backgroundColor: colors.pressed },
  chevron: { marginHorizontal: -spacing.xs },
}));
