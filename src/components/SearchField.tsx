import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

const PLACEMENT_COLORS = {
  surface: { text: 'text', secondary: 'textSecondary', cursor: 'primary' },
  header: { text: 'onHeader', secondary: 'onHeaderSecondary', cursor: 'headerAccent' },
} as const;

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  placement?: keyof typeof PLACEMENT_COLORS;
}

export function SearchField({ placement = 'surface', ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { colors } = useTheme();
  const { text, secondary, cursor } = PLACEMENT_COLORS[placement];

  return (
    <View style={[styles.field, styles[placement]]}>
      <Icon name="magnify" color={secondary} />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        placeholderTextColor={colors[secondary]}
        cursorColor={colors[cursor]}
        {...inputProps}
        style={{ color: colors[text] }}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color={secondary}
          label={t('actions.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
  },
  surface: {
    minHeight: sizes.control,
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
  },
  header: { backgroundColor: colors.headerControl },
}));
