import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../Button';
import { FixedBar } from '../FixedBar';
import { Text } from '../Text';
import { createThemedStyles } from '../theme';
import { radii, spacing } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { useBackHandler } from '../useBackHandler';
import { DoubleTapGuard } from './DoubleTapGuard';
import { useOverlayCommands, type ConfirmOptions } from './overlayContext';
import { Scrim } from './Scrim';
import { useTransitionProgress } from './transition';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
}: ConfirmOptions): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { resolveConfirmation } = useOverlayCommands();
  const progress = useTransitionProgress(true);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.94, 1]) }],
  }));

  function handleCancel(): void {
    resolveConfirmation(false);
  }

  useBackHandler(true, handleCancel);
  useAnnouncement(`${title} ${message}`);

  return (
    <View
      // A flattened view has no native counterpart to receive VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={handleCancel}
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        { paddingVertical: Math.max(insets.top, insets.bottom, spacing.xl) },
      ]}
    >
      <Scrim progress={progress} onPress={handleCancel} />
      <Animated.View role="alertdialog" aria-label={title} style={[styles.dialog, zoomStyle]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.stack}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </ScrollView>
        <FixedBar style={styles.stack}>
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            onPress={() => resolveConfirmation(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={handleCancel} />
        </FixedBar>
      </Animated.View>
      <DoubleTapGuard />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
  dialog: {
    flexShrink: 1,
    gap: spacing.xl,
    width: '100%',
    maxWidth: 360,
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  stack: { gap: spacing.sm },
}));
