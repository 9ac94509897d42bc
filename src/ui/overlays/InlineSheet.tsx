import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { useAnnouncement } from '../useAnnouncement';
import { useBackHandler } from '../useBackHandler';
import { SheetPanel, type SheetProps } from './SheetPanel';
import { useRetainedProps, useTransitionProgress } from './transition';

interface InlineSheetProps extends SheetProps {
  maxHeight?: DimensionValue;
  /** Reports the height that the sheet covers, bottom inset included; 0 once it closes. */
  onHeightChange?: (height: number) => void;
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
  onHeightChange,
  isScreenFocused = true,
  ...sheetProps
}: InlineSheetProps): ReactElement {
  const { visible, title, onClose } = sheetProps;
  const progress = useTransitionProgress(visible);
  const [panelHeight, setPanelHeight] = useState(0);
  const reportHeight = useEffectEvent((height: number) => onHeightChange?.(height));

  useEffect(() => {
    if (!visible) return;
    reportHeight(panelHeight);
    return () => reportHeight(0);
  }, [visible, panelHeight]);

  useBackHandler(visible && isScreenFocused, onClose);
  useAnnouncement(title);

  return (
    <View
      role="region"
      aria-label={title}
      aria-hidden={!visible}
      style={[StyleSheet.absoluteFill, styles.layer, !visible && styles.exitingLayer]}
    >
      <SheetPanel
        {...sheetProps}
        progress={progress}
        maxHeight={maxHeight}
        onHeightChange={setPanelHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'box-none' },
  exitingLayer: { pointerEvents: 'none' },
});
