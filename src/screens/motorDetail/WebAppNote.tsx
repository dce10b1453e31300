import { useTranslation } from 'react-i18next';
import { Linking, Pressable, StyleSheet, View } from 'react-native';
import { useDropDownMessage } from '../../components/DropDownMessage';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { selectCurrentUser } from '../../stores/account/selectors';
import { useAppSelector } from '../../stores/hooks';
import { opacity, sizes, spacing } from '../../theme/metrics';

const ICON_SIZE = 20;

/** A link if the server names the web app's address, and plain text otherwise. */
export function WebAppNote() {
  const { t } = useTranslation('motorDetail');
  const showMessage = useDropDownMessage();
  const webAppUrl = useAppSelector((state) => selectCurrentUser(state)?.webAppUrl);
  const color = webAppUrl ? 'primary' : 'textSecondary';

  function openWebApp(url: string): void {
    Linking.openURL(url).catch(() => showMessage({ kind: 'error', title: t('webApp.openFailed') }));
  }

  const content = (
    <View style={styles.note}>
      <Icon name={webAppUrl ? 'open-in-new' : 'monitor'} size={ICON_SIZE} color={color} />
      <Text variant={webAppUrl ? 'label' : 'secondary'} color={color} style={styles.text}>
        {t('webApp.note')}
      </Text>
    </View>
  );
  if (!webAppUrl) return content;
  return (
    <Pressable
      role="link"
      onPress={() => openWebApp(webAppUrl)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  text: { flexShrink: 1 },
  pressed: { opacity: opacity.pressed },
});
