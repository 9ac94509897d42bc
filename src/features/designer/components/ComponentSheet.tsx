import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  COMPONENT_SOURCE_LABELS,
  formatComponentTitle,
  formatToothNumber,
  getComponentKey,
  getComponentLabel,
  getTooth,
  isSameComponent,
  listToothComponents,
  listVariants,
} from '../../../domain';
import { Button, IconButton, spacing, Text } from '../../../ui';
import { EditorSheet } from '../editor/EditorSheet';
import { ScrollRow } from '../editor/ScrollRow';
import { createComponentSheet, type ComponentSelection } from '../editor/sheetState';
import { formatUndercut } from '../editor/toothLabels';
import type { Editor } from '../editor/useEditor';
import { useEditorMetrics } from '../editor/useEditorMetrics';

export interface ComponentFormProps extends ComponentSelection {
  editor: Editor;
}

interface ComponentSheetProps {
  editor: Editor;
  /** Renders the choices for the selected component. */
  Form: ComponentType<ComponentFormProps>;
  hasFixedHeight?: boolean;
}

export function ComponentSheet({
  editor,
  Form,
  hasFixedHeight,
}: ComponentSheetProps): ReactElement {
  const { design, notation, sheet, closeSheet } = editor;
  const isNarrow = useEditorMetrics().widthClass === 'narrow';
  if (sheet?.type !== 'component') return <EditorSheet content={null} onClose={closeSheet} />;

  const { component, position } = sheet;
  const title = formatComponentTitle(design.dentition.arch, component, notation);
  const hasVariants = listVariants(editor.analysis, component, position).length > 1;
  const facts = [
    COMPONENT_SOURCE_LABELS[component.source],
    ...(component.type === 'clasp' ? [formatUndercut(getTooth(design.dentition, position))] : []),
  ];

  function deleteComponent(): void {
    closeSheet();
    editor.commitEdits([{ type: 'removeComponent', component }], `Deleted: ${title}.`);
  }

  return (
    <EditorSheet
      onClose={closeSheet}
      content={{
        title,
        subtitle: isNarrow ? facts.at(-1) : facts.join(' · '),
        hasFixedHeight: hasFixedHeight && hasVariants,
        headerAccessory: (
          <IconButton icon={Trash2} label="Delete" color="error" onPress={deleteComponent} />
        ),
        children: (
          <>
            <Form
              key={`${component.type}:${position}`}
              editor={editor}
              component={component}
              position={position}
            />
            {component.type !== 'majorConnector' && (
              <OtherToothComponents editor={editor} component={component} position={position} />
            )}
          </>
        ),
      }}
    />
  );
}

/** Links to the components that share the tooth, which are too close together to press reliably. */
function OtherToothComponents({
  editor,
  component,
  position,
}: ComponentFormProps): ReactElement | null {
  const { design, notation, showSheet } = editor;
  const otherComponents = listToothComponents(design.components, position).filter(
    (other) => !isSameComponent(other, component),
  );
  if (otherComponents.length === 0) return null;
  return (
    <View style={styles.section}>
      <Text variant="captionStrong" color="textSecondary">
        Also on {formatToothNumber(design.dentition.arch, position, notation)}
      </Text>
      <ScrollRow style={styles.links}>
        {otherComponents.map((other) => (
          <Button
            key={getComponentKey(other)}
            label={getComponentLabel(other)}
            variant="secondary"
            size="compact"
            onPress={() => showSheet(createComponentSheet(other, position))}
          />
        ))}
      </ScrollRow>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  links: { marginHorizontal: -spacing.lg },
});
