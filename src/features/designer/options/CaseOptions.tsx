import Eraser from 'lucide-react-native/icons/eraser';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CLINICAL_CONDITION_TABLE, listArchConditions } from '../../../domain';
import {
  Badge,
  ListGroup,
  ListRow,
  SectionHeader,
  spacing,
  SwitchRow,
  useConfirm,
} from '../../../ui';
import type { Editor } from '../editor/useEditor';

interface CaseOptionsProps {
  editor: Editor;
  onRename: () => void;
  onListComponents: () => void;
  onClose: () => void;
}

export function CaseOptions({
  editor,
  onRename,
  onListComponents,
  onClose,
}: CaseOptionsProps): ReactElement {
  const requestConfirmation = useConfirm();
  const { dentition, components } = editor.design;

  async function clearFramework(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear the framework?',
      message: 'Every component is removed. The teeth and undercuts stay, and you can undo this.',
      confirmLabel: 'Clear',
      destructive: true,
    });
    if (!isConfirmed) return;
    editor.commitEdits([{ type: 'clearFramework' }], 'Framework cleared.');
    onClose();
  }

  return (
    <>
      <ListGroup>
        <ListRow title="Rename" icon={Pencil} showChevron onPress={onRename} />
        <ListRow
          title="Components"
          icon={List}
          trailing={<Badge label={String(components.length)} />}
          showChevron
          onPress={onListComponents}
        />
        <ListRow
          title="Clear framework"
          icon={Eraser}
          destructive
          disabled={components.length === 0}
          onPress={clearFramework}
        />
      </ListGroup>
      <SectionHeader title="Clinical conditions" />
      <ListGroup>
        {listArchConditions(dentition.arch).map((condition) => (
          <SwitchRow
            key={condition}
            label={CLINICAL_CONDITION_TABLE[condition].label}
            description={CLINICAL_CONDITION_TABLE[condition].description}
            checked={dentition.clinicalConditions[condition]}
            onChange={(enabled) =>
              editor.commitEdits([{ type: 'setClinicalCondition', condition, enabled }])
            }
            style={styles.condition}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  condition: { paddingVertical: spacing.md },
});
