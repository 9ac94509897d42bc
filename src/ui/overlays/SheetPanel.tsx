import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type DimensionValue,
  type LayoutChangeEvent,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { FixedBar } from '../FixedBar';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { createThemedStyles } from '../theme';
import { MAX_CONTENT_WIDTH_POINTS, radii, spacing } from '../tokens';
import { useScrollOverflow } from '../useScrollOverflow';

const DRAG_ACTIVATION_POINTS = 8;
const DISMISS_DISTANCE_POINTS = 80;
const DISMISS_VELOCITY_POINTS_PER_SECOND = 800;

export interface SheetProps {
  visible: boolean;
  /** Called on drag, tap outside, Close and Android back. The sheet stays until `visible` is false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Shown beside the title: badges or icon buttons. */
  headerAccessory?: ReactNode;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

interface SheetPanelProps extends SheetProps {
  progress: SharedValue<number>;
  minHeight?: DimensionValue;
  maxHeight?: DimensionValue;
}

export function SheetPanel({
  onClose,
  title,
  subtitle,
  headerAccessory,
  footer,
  children,
  progress,
  minHeight,
  maxHeight,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInsetStyle = { paddingBottom: Math.max(insets.bottom, spacing.lg) };
  const { hasOverflow, measurementProps } = useScrollOverflow();
  const hasFooter = Boolean(footer);
  // The window height keeps the panel off screen until its own height is measured.
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() }],
  }));

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_ACTIVATION_POINTS)
    .onUpdate(({ translationY }) => {
      progress.set(1 - Math.max(translationY, 0) / panelHeight.get());
    })
    .onEnd(({ translationY, velocityY }) => {
      // onClose may keep the sheet open. Otherwise the exit transition replaces this animation.
      progress.set(withTiming(1));
      if (
        translationY > DISMISS_DISTANCE_POINTS ||
        velocityY > DISMISS_VELOCITY_POINTS_PER_SECOND
      ) {
        scheduleOnRN(onClose);
      }
    });

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    panelHeight.set(nativeEvent.layout.height);
  }

  return (
    <Animated.View
      onLayout={handleLayout}
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        { minHeight, maxHeight, marginTop: insets.top + spacing.lg },
        slideStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <FixedBar>
            <View style={styles.titleRow}>
              <View style={styles.titleAndAccessory}>
                <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
                  {title}
                </Text>
                {headerAccessory}
              </View>
              <IconButton icon={X} label="Close" color="textSecondary" onPress={onClose} />
            </View>
            {subtitle !== undefined && (
              <Text variant="callout" color="textSecondary" style={styles.subtitle}>
                {subtitle}
              </Text>
            )}
          </FixedBar>
        </View>
      </GestureDetector>
      <ScrollView
        {...measurementProps}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !hasFooter && bottomInsetStyle]}
      >
        {children}
      </ScrollView>
      {hasFooter && (
        <FixedBar style={[styles.footer, hasOverflow && styles.dividedFooter, bottomInsetStyle]}>
          {footer}
        </FixedBar>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_POINTS,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}, 0 -8px 28px ${colors.shadow}`,
  },
  header: { paddingTop: spacing.sm, paddingBottom: spacing.xs, paddingHorizontal: spacing.lg },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  titleAndAccessory: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flex: 1, marginVertical: spacing.xs, marginRight: -spacing.sm },
  subtitle: { marginTop: -spacing.xs, marginBottom: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.surface,
  },
  dividedFooter: { borderTopColor: colors.border },
}));
