import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { useAnnouncement } from '../useAnnouncement';
import { useBackHandler } from '../useBackHandler';
import { SheetPanel, type SheetProps } from './SheetPanel';
import { useRetainedProps, useTransitionProgress } from './transition';

interface InlineSheetProps extends SheetProps {
  maxHeight?: DimensionValue;
  /** Keeps the controls in position while the content below them changes. */
  minHeight?: DimensionValue;
  /** False while another screen covers this one, which then receives Android's back button. */
  isScreenFocused?: boolean;
}

/**
 * A bottom sheet without a scrim: the content above it stays visible and interactive. It fills
 * its parent, so render it in the `overlay` of a `Screen`.
 */
export function InlineSheet(props: InlineSheetProps): ReactElement | null {
  const retainedProps = useRetainedProps(props);
  return retainedProps && <InlineSheetLayer {...retainedProps} />;
}

function InlineSheetLayer({
  maxHeight = '55%',
  isScreenFocused = true,
  ...sheetProps
}: InlineSheetProps): ReactElement {
  const { visible, title, onClose } = sheetProps;
  const progress = useTransitionProgress(visible);
  useBackHandler(visible && isScreenFocused, onClose);
  useAnnouncement(title);

  return (
    <View
      role="region"
      aria-label={title}
      aria-hidden={!visible}
      style={[StyleSheet.absoluteFill, styles.layer, !visible && styles.exitingLayer]}
    >
      <SheetPanel {...sheetProps} progress={progress} maxHeight={maxHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'box-none' },
  exitingLayer: { pointerEvents: 'none' },
});
