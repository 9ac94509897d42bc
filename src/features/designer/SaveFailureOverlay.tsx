import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_TARGET_POINTS, radii, spacing } from '../../ui';
import { SaveFailureBanner } from '../cases';
import { useEditorMetrics } from './editor/useEditorMetrics';

/** Covers the Kennedy panel, below its title where there is room, so that the chart does not move. */
export function SaveFailureOverlay(): ReactElement {
  const styles = useStyles();
  const { density } = useEditorMetrics();
  return (
    <View style={[styles.overlay, density === 'regular' && styles.belowTitle]}>
      <SaveFailureBanner />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    justifyContent: 'center',
    minHeight: '100%',
    backgroundColor: colors.background,
  },
  belowTitle: {
    top: MIN_TOUCH_TARGET_POINTS,
    bottom: 0,
    minHeight: 0,
    margin: 1,
    paddingHorizontal: spacing.sm,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
