import { Pressable, StyleSheet } from 'react-native';
import { opacity, sizes } from '../theme/metrics';
import { typography } from '../theme/typography';
import { Text } from './Text';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'link';
}

export function TextLink({ label, onPress, role = 'button' }: TextLinkProps) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Text weight="semiBold" color="primary">
        {label}
      </Text>
    </Pressable>
  );
}

// The negative margin keeps a full touch target while the link takes one line in the layout.
const TARGET_OVERHANG = (sizes.touchTarget - typography.body.lineHeight) / 2;

const styles = StyleSheet.create({
  link: { flexShrink: 1, paddingVertical: TARGET_OVERHANG, marginVertical: -TARGET_OVERHANG },
  pressed: { opacity: opacity.pressed },
});
