import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, FixedBar, MIN_TOUCH_TARGET_POINTS, Screen, spacing } from '../../../ui';
import type { ChartInput } from './chartInput';
import { ChartViewport } from './ChartViewport';
import { EditorChart, type ChartOverlays } from './EditorChart';
import { HintLine } from './HintLine';
import { getToolHint } from './hints';
import { Toolbar } from './Toolbar';
import { hasTypePicker, TYPE_PICKER_HEIGHT_POINTS } from './TypePicker';
import type { Editor } from './useEditor';
import { useEditorMetrics } from './useEditorMetrics';
import { useSlideStyle } from './useSlideStyle';

export interface EditorSlots {
  header: ReactNode;
  /** Shown above the chart. Its height must not depend on the design. */
  panel: ReactNode;
  /** Shown below the toolbar. */
  footer: ReactNode;
}

interface EditorLayoutProps extends EditorSlots {
  editor: Editor;
  input: ChartInput;
  overlays: ChartOverlays;
  /** One row at the bottom of the chart's card. */
  chartControls?: ReactNode;
  sheets: ReactNode;
}

function getFocusPosition({ sheet, feedback }: Editor): number | null {
  return sheet && sheet.type !== 'check' ? sheet.position : (feedback?.position ?? null);
}

export function EditorLayout({
  editor,
  input,
  overlays,
  header,
  panel,
  chartControls,
  footer,
  sheets,
}: EditorLayoutProps): ReactElement {
  const { design, analysis, tool, claspType, feedback } = editor;
  const { density, maxSheetHeight } = useEditorMetrics();
  const insets = useSafeAreaInsets();
  const heightBelowStatusBar = useWindowDimensions().height - insets.top;
  const isRegular = density === 'regular';
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const isSheetOpen = editor.sheet !== null;
  const slideStyle = useSlideStyle(isSheetOpen ? panelHeight : 0);

  // The type picker takes its height from the rows reserved in the card, never from the chart.
  // Without room for two rows, it takes the row of the chart controls.
  const hasOwnControlsRow = Boolean(chartControls) && isRegular;
  const cardFooterHeight =
    (hasOwnControlsRow ? MIN_TOUCH_TARGET_POINTS : 0) +
    (hasTypePicker(tool) ? 0 : TYPE_PICKER_HEIGHT_POINTS);

  const coveredViewProps: ViewProps = {
    accessibilityElementsHidden: isSheetOpen,
    importantForAccessibility: isSheetOpen ? 'no-hide-descendants' : 'auto',
  };

  return (
    <Screen
      header={
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
          {header}
        </View>
      }
      overlay={sheets}
      contentStyle={[
        styles.content,
        !isRegular && { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      <Animated.View style={[styles.slidingArea, slideStyle]}>
        <FixedBar
          {...coveredViewProps}
          style={styles.panel}
          onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
        >
          {panel}
        </FixedBar>
        <Card style={[styles.card, isRegular && styles.paddedCard]}>
          <ChartViewport
            arch={design.dentition.arch}
            uncoveredHeight={
              isSheetOpen ? heightBelowStatusBar - headerHeight - maxSheetHeight : null
            }
            focusPosition={getFocusPosition(editor)}
          >
            {(width) => (
              <EditorChart editor={editor} input={input} overlays={overlays} width={width} />
            )}
          </ChartViewport>
          <FixedBar style={[styles.cardFooter, { height: cardFooterHeight }]}>
            {cardFooterHeight > 0 && !isSheetOpen && chartControls}
          </FixedBar>
        </Card>
      </Animated.View>
      <FixedBar {...coveredViewProps}>
        <HintLine
          hint={getToolHint(analysis, design.components, tool, claspType)}
          feedback={feedback}
        />
        <Toolbar editor={editor} />
        <View style={styles.footer}>{footer}</View>
      </FixedBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, overflow: 'hidden' },
  slidingArea: { flex: 1 },
  panel: { paddingBottom: spacing.sm, zIndex: 1 },
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  paddedCard: { paddingVertical: spacing.xs },
  cardFooter: { justifyContent: 'flex-end' },
  footer: { paddingTop: spacing.sm },
});
