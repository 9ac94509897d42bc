import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chart } from '../../../chart';
import {
  applyEdit,
  COMPONENT_TYPE_LABELS,
  getComponentLabel,
  type Component,
  type Design,
  type DesignEdit,
} from '../../../domain';
import { OptionButton, radii, spacing, Text, type ColorName } from '../../../ui';
import { OptionRow } from '../editor/OptionRow';
import { createComponentSheet } from '../editor/sheetState';
import { useEditorMetrics } from '../editor/useEditorMetrics';
import type { ComponentFormProps } from './ComponentSheet';

const DRAWING_WIDTH_POINTS = 96;
const DRAWING_ASPECT_RATIO = 1.2;
const BANNER_ASPECT_RATIO = 3.6;

export interface Variant {
  readonly component: Component;
  readonly caption?: { readonly text: string; readonly color: ColorName };
}

interface VariantPickerProps extends ComponentFormProps {
  variants: readonly Variant[];
}

function createReplacementEdit(component: Component, variant: Variant): DesignEdit {
  return { type: 'replaceComponent', component, replacement: variant.component };
}

/** Draws each possible variant in place of the selected component. */
export function VariantPicker({
  editor,
  component,
  position,
  variants,
}: VariantPickerProps): ReactElement {
  const { design } = editor;
  const { textScale } = useEditorMetrics();
  const options = useMemo(
    () =>
      variants.flatMap((variant) =>
        applyEdit(design, createReplacementEdit(component, variant)).match(
          (outcome) => [{ ...variant, preview: outcome.design }],
          () => [],
        ),
      ),
    [design, component, variants],
  );
  const selectedIndex = options.findIndex((option) => option.component.detail === component.detail);

  function selectVariant(variant: Variant): void {
    editor.commitEdits([createReplacementEdit(component, variant)]);
    editor.showSheet(createComponentSheet(variant.component, position));
  }

  if (options.length < 2) {
    return (
      <ComponentDrawing design={design} component={component} aspectRatio={BANNER_ASPECT_RATIO} />
    );
  }
  return (
    <OptionRow
      label={COMPONENT_TYPE_LABELS[component.type]}
      selectedIndex={selectedIndex}
      style={styles.row}
    >
      {options.map((option, index) => {
        const label = getComponentLabel(option.component);
        return (
          <OptionButton
            key={option.component.detail}
            variant="outlined"
            label={option.caption ? `${label}, ${option.caption.text}` : label}
            selected={index === selectedIndex}
            onPress={() => selectVariant(option)}
            style={styles.option}
          >
            <View style={{ width: DRAWING_WIDTH_POINTS * textScale }}>
              <ComponentDrawing
                design={option.preview}
                component={option.component}
                aspectRatio={DRAWING_ASPECT_RATIO}
              />
              <Text variant="captionStrong" align="center" style={styles.label}>
                {label}
              </Text>
              {option.caption && (
                <Text variant="caption" color={option.caption.color} align="center">
                  {option.caption.text}
                </Text>
              )}
            </View>
          </OptionButton>
        );
      })}
    </OptionRow>
  );
}

interface ComponentDrawingProps {
  design: Design;
  component: Component;
  aspectRatio: number;
}

function ComponentDrawing({ design, component, aspectRatio }: ComponentDrawingProps): ReactElement {
  const isWholeArch = component.type === 'majorConnector';
  return (
    <View style={styles.drawing}>
      <Chart
        label={null}
        dentition={design.dentition}
        components={design.components}
        showUndercuts={component.type === 'clasp'}
        closeUpPositions={isWholeArch ? undefined : component.toothPositions}
        isThumbnail={isWholeArch}
        aspectRatio={aspectRatio}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
  // The vertical margin keeps the selected option's outline inside the scrolling row.
  option: { flexGrow: 1, justifyContent: 'flex-start', marginVertical: 1, padding: spacing.xs },
  drawing: { borderRadius: radii.small, overflow: 'hidden' },
  label: { marginTop: spacing.xs },
});
