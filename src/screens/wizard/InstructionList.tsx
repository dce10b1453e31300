import { View } from 'react-native';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../theme/metrics';

interface InstructionListProps {
  instructions: { title: string; message?: string }[];
}

/** Numbered instructions, to be carried out in order. */
export function InstructionList({ instructions }: InstructionListProps) {
  const styles = useStyles();
  return (
    <RowGroup>
      {instructions.map(({ title, message }, index) => (
        <View key={title} accessible style={styles.row}>
          <View style={styles.marker}>
            <Text variant="label" weight="semiBold" color="surface">
              {index + 1}
            </Text>
          </View>
          <View style={styles.texts}>
            <Text weight={message ? 'medium' : 'regular'}>{title}</Text>
            {message ? (
              <Text variant="secondary" color="textSecondary">
                {message}
              </Text>
            ) : null}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  marker: {
    minWidth: sizes.icon,
    minHeight: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.text,
  },
  texts: { flex: 1 },
}));
