import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FixedBar } from './FixedBar';
import { createThemedStyles } from './theme';
import { MAX_CONTENT_WIDTH_POINTS, spacing } from './tokens';
import { useScrollOverflow } from './useScrollOverflow';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content. */
  footer?: ReactNode;
  /** Drawn over the whole screen, outside its padding: the place for an `InlineSheet`. */
  overlay?: ReactNode;
  scrollable?: boolean;
  /** True on a tab, where the tab bar covers the bottom inset. */
  hasTabBar?: boolean;
  /** Overrides the content's side padding and gap. */
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  overlay,
  scrollable = false,
  hasTabBar = false,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const { hasOverflow, measurementProps } = useScrollOverflow();
  const hasFooter = Boolean(footer);
  const bottomInset = hasTabBar ? spacing.md : Math.max(insets.bottom, spacing.lg);
  const contentBottomInset = hasFooter || hasTabBar ? 0 : bottomInset;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View>
        <View style={styles.column}>{header}</View>
        {scrollable && isScrolled && <View style={[styles.divider, styles.headerDivider]} />}
      </View>
      {scrollable ? (
        <ScrollView
          {...measurementProps}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
          contentContainerStyle={[
            styles.column,
            styles.scrollContent,
            { paddingBottom: contentBottomInset + spacing.lg },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View
          style={[
            styles.column,
            styles.fixedContent,
            { paddingBottom: contentBottomInset },
            contentStyle,
          ]}
        >
          {children}
        </View>
      )}
      {hasFooter && (
        <View>
          {hasOverflow && <View style={styles.divider} />}
          <FixedBar style={[styles.column, styles.footer, { paddingBottom: bottomInset }]}>
            {footer}
          </FixedBar>
        </View>
      )}
      {overlay}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_POINTS,
    paddingHorizontal: spacing.lg,
  },
  divider: { position: 'absolute', width: '100%', height: 1, backgroundColor: colors.border },
  headerDivider: { bottom: 0 },
  scrollContent: { flexGrow: 1, gap: spacing.md },
  fixedContent: { flex: 1, gap: spacing.md },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
}));
