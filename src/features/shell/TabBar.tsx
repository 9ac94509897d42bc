import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  createThemedStyles,
  FixedBar,
  iconSizes,
  MAX_CONTENT_WIDTH_POINTS,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../../ui';

/** Unlike the navigator's default bar, this one grows with its labels and shows a pressed state. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  const tabs = state.routes.map((route, index) => {
    const { title = route.name, tabBarIcon } = descriptors[route.key].options;
    const focused = index === state.index;
    const color = focused ? 'primary' : 'textSecondary';

    function handlePress(): void {
      // The navigator expects a custom tab bar to emit tabPress.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      navigation.navigate(route.name);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={title}
        aria-selected={focused}
        onPress={handlePress}
        style={styles.tab}
      >
        <View aria-hidden style={[styles.indicator, focused && styles.focusedIndicator]}>
          {tabBarIcon?.({ focused, color: colors[color], size: iconSizes.large })}
        </View>
        <Text variant="captionStrong" color={color}>
          {title}
        </Text>
      </Touchable>
    );
  });

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      <FixedBar role="tablist" style={styles.tabs}>
        {tabs}
      </FixedBar>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH_POINTS },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 6 },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: spacing.lg,
    backgroundColor: colors.surface,
  },
  focusedIndicator: { backgroundColor: colors.primaryContainer },
}));
