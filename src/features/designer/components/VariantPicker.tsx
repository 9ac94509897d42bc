import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  applyEdit,
  COMPONENT_TYPE_LABELS,
  formatToothName,
  getComponentLabel,
  type Component,
  type DesignEdit,
} from '../../../domain';
import { OptionButton, spacing, Text, type ColorName } from '../../../ui';
import { OptionRow } from '../editor/OptionRow';
import { createComponentSheet } from '../editor/sheetState';
import { ComponentDrawing } from './ComponentDrawing';
import type { ComponentFormProps } from './ComponentSheet';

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

/** Draws each possible variant in place of the selected component, or only a close-up without a choice. */
export function VariantPicker({
  editor,
  component,
  position,
  variants,
}: VariantPickerProps): ReactElement {
  const { design } = editor;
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
      <View style={styles.closeUpRow}>
        <ComponentDrawing design={design} component={component} />
        <Text variant="callout" color="textSecondary" style={styles.toothNames}>
          {component.toothPositions
            .map((toothPosition) => formatToothName(design.dentition.arch, toothPosition))
            .join('\n')}
        </Text>
      </View>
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
            <ComponentDrawing design={option.preview} component={option.component} />
            <Text variant="captionStrong" align="center" style={styles.label}>
              {label}
            </Text>
            {option.caption && (
              <Text
                variant="caption"
                color={option.caption.color}
                align="center"
                style={styles.caption}
              >
                {option.caption.text}
              </Text>
            )}
          </OptionButton>
        );
      })}
    </OptionRow>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
  // The vertical margin keeps the selected option's outline inside the scrolling row.
  option: { flexGrow: 1, justifyContent: 'flex-start', marginVertical: 1, padding: spacing.xs },
  closeUpRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  toothNames: { flex: 1 },
  caption: { paddingHorizontal: spacing.xs },
  label: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
});
