import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { useUnacknowledgedCount } from '../stores/alerts/hooks';
import { spacing } from '../theme/metrics';
import { fontFamilies } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import type { TabParamList } from './types';

/** Leaves room for the label at `MAX_LABEL_FONT_SCALE`. */
const TAB_BAR_HEIGHT = 62;
const MAX_BADGE_COUNT = 99;
/** Larger labels would not fit four to a row. */
const MAX_LABEL_FONT_SCALE = 1.15;

const TABS = {
  Motors: { labelKey: 'tabs.motors', icon: 'engine-outline', activeIcon: 'engine' },
  Sensors: { labelKey: 'tabs.sensors', icon: 'access-point', activeIcon: 'access-point' },
  Alerts: { labelKey: 'tabs.alerts', icon: 'bell-outline', activeIcon: 'bell' },
  Settings: { labelKey: 'tabs.settings', icon: 'cog-outline', activeIcon: 'cog' },
} as const satisfies Record<
  keyof TabParamList,
  { labelKey: string; icon: IconName; activeIcon: IconName }
>;

function formatBadge(count: number): string | undefined {
  if (count === 0) return undefined;
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export function useTabScreenOptions() {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unacknowledgedCount = useUnacknowledgedCount();

  return ({ route }: { route: { name: keyof TabParamList } }): BottomTabNavigationOptions => {
    const { labelKey, icon, activeIcon } = TABS[route.name];
    const label = t(labelKey);
    const badge = route.name === 'Alerts' ? formatBadge(unacknowledgedCount) : undefined;

    return {
      headerShown: false,
      title: label,
      tabBarButtonTestID: `tab-${route.name}`,
      tabBarHideOnKeyboard: true,
      tabBarLabelPosition: 'below-icon',
      tabBarAccessibilityLabel: badge ? `${label}, ${badge}` : label,
      tabBarBadge: badge,
      tabBarBadgeStyle: {
        backgroundColor: colors.fault,
        color: colors.onFault,
        fontFamily: fontFamilies.semiBold,
        fontSize: 11,
      },
      tabBarStyle: {
        height: TAB_BAR_HEIGHT + insets.bottom,
        paddingTop: spacing.xxs,
        backgroundColor: colors.surface,
        borderColor: colors.border,
        elevation: 0,
      },
      tabBarIcon: ({ focused }) => (
        <Icon name={focused ? activeIcon : icon} color={focused ? 'primary' : 'textSecondary'} />
      ),
      tabBarLabel: ({ focused }) => (
        <Text
          variant="caption"
          weight={focused ? 'semiBold' : 'medium'}
          color={focused ? 'primary' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {label}
        </Text>
      ),
    };
  };
}
