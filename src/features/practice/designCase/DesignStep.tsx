import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ARCH_LABELS,
  formatKennedyLabel,
  listClinicalNotes,
  type ClassAnswer,
  type Design,
} from '../../../domain';
import {
  Button,
  Icon,
  MIN_TOUCH_TARGET_POINTS,
  PressableCard,
  radii,
  ScreenHeader,
  Sheet,
  spacing,
  Text,
  useAnnouncement,
  useConfirm,
} from '../../../ui';
import { canRedoHistory, canUndoHistory, type History } from '../../cases';
import { DesignEditor, HistoryButtons } from '../../designer';
import { useIsCompactHeight } from '../useIsCompactHeight';
import { CaseNotes } from './CaseNotes';
import { EXERCISE_TITLE } from './exerciseTitle';

interface DesignStepProps {
  history: History<Design>;
  classAnswer: ClassAnswer | null;
  onChange: (design: Design) => void;
  onUndo: () => void;
  onRedo: () => void;
  onReclassify: () => void;
  onSubmit: () => void;
}

export function DesignStep({
  history,
  classAnswer,
  onChange,
  onUndo,
  onRedo,
  onReclassify,
  onSubmit,
}: DesignStepProps): ReactElement {
  const requestConfirmation = useConfirm();
  const [areNotesVisible, setAreNotesVisible] = useState(false);
  const buttonStyle = [styles.button, useIsCompactHeight() && styles.shortButton];
  const { dentition, components } = history.present;
  const clinicalNotes = listClinicalNotes(dentition);
  const notesSummary = clinicalNotes.join(', ') || 'No clinical limits';
  const notesColor = clinicalNotes.length > 0 ? 'tip' : 'textSecondary';
  useAnnouncement('Design the framework');

  async function confirmSubmission(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Submit for marking?',
      message:
        components.length === 0
          ? 'Your chart is still blank, so the design will earn no marks.'
          : 'You will see your marks and the model answer.',
      confirmLabel: 'Submit',
      cancelLabel: 'Keep designing',
    });
    if (isConfirmed) onSubmit();
  }

  return (
    <>
      <DesignEditor
        value={history.present}
        onChange={onChange}
        header={
          <ScreenHeader
            title={EXERCISE_TITLE}
            subtitle={classAnswer ? formatKennedyLabel(classAnswer) : ARCH_LABELS[dentition.arch]}
            onClose={router.back}
            actions={
              <HistoryButtons
                canUndo={canUndoHistory(history)}
                canRedo={canRedoHistory(history)}
                onUndo={onUndo}
                onRedo={onRedo}
              />
            }
          />
        }
        panel={
          <PressableCard
            aria-label={`Case notes: ${notesSummary}`}
            onPress={() => setAreNotesVisible(true)}
            style={styles.panel}
          >
            <Icon icon={Stethoscope} color={notesColor} size="small" />
            <Text variant="captionStrong" color={notesColor} style={styles.notesSummary}>
              {notesSummary}
            </Text>
            <Text variant="calloutStrong" color="primary">
              Notes
            </Text>
          </PressableCard>
        }
        footer={
          <View style={styles.actions}>
            {classAnswer && (
              <Button
                label="Change class"
                variant="secondary"
                onPress={onReclassify}
                style={buttonStyle}
              />
            )}
            <Button
              label="Submit"
              aria-label="Submit design"
              onPress={confirmSubmission}
              style={buttonStyle}
            />
          </View>
        }
      />
      <Sheet title="Case notes" visible={areNotesVisible} onClose={() => setAreNotesVisible(false)}>
        <CaseNotes dentition={dentition} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  notesSummary: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%', paddingHorizontal: spacing.sm },
  shortButton: { minHeight: MIN_TOUCH_TARGET_POINTS },
});
