import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { ActionBarHeightContext } from './ActionBarHeightContext';

interface ScreenProps {
  background?: 'background' | 'surface';
  children: ReactNode;
  testID?: string;
}

/** The root of a screen. Its header, content and action bar each apply their own safe area. */
export function Screen({ background = 'background', children, testID }: ScreenProps) {
  const { colors } = useTheme();
  const [height, setHeight] = useState(0);
  const actionBarHeight = useMemo(() => ({ height, setHeight }), [height]);

  return (
    <ActionBarHeightContext value={actionBarHeight}>
      <View testID={testID} style={[styles.screen, { backgroundColor: colors[background] }]}>
        {children}
      </View>
    </ActionBarHeightContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
