import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  ARCH_LABELS,
  createBlankDesign,
  MAX_QUIZ_MODIFICATION_COUNT,
  type ClassAnswer,
  type Dentition,
  type KennedyClass,
} from '../../../domain';
import { Button, Card, Screen, ScreenHeader, spacing, Stepper } from '../../../ui';
import { ItemChart } from '../ItemChart';
import { ClassPicker, type ClassSelection } from '../questions/ClassPicker';
import { QuestionTitle } from '../questions/QuestionTitle';
import { CaseNotes } from './CaseNotes';
import { EXERCISE_TITLE } from './exerciseTitle';

const RESERVED_HEIGHT_POINTS = 345;

function getQuestion(requestedClass: KennedyClass | null): string {
  if (requestedClass === null) return 'Which Kennedy class?';
  return requestedClass === 'IV' ? 'Study your case' : 'How many modifications?';
}

interface ClassificationStepProps {
  dentition: Dentition;
  /** A requested class is not asked. Class IV has no modifications, so it leaves no question. */
  requestedClass: KennedyClass | null;
  previousAnswer: ClassAnswer | null;
  onAnswer: (answer: ClassAnswer | null) => void;
}

export function ClassificationStep({
  dentition,
  requestedClass,
  previousAnswer,
  onAnswer,
}: ClassificationStepProps): ReactElement {
  const [selection, setSelection] = useState<ClassSelection>(
    previousAnswer ?? { kennedyClass: requestedClass, modificationCount: 0 },
  );
  const { kennedyClass, modificationCount } = selection;
  const archLabel = ARCH_LABELS[dentition.arch];

  function submitSelection(): void {
    if (kennedyClass === null) return;
    onAnswer(requestedClass === 'IV' ? null : { kennedyClass, modificationCount });
  }

  return (
    <Screen
      scrollable
      header={
        <ScreenHeader
          title={EXERCISE_TITLE}
          subtitle={requestedClass ? `${archLabel} · Class ${requestedClass}` : archLabel}
          onClose={router.back}
        />
      }
      contentStyle={styles.content}
      footer={
        <>
          {requestedClass === null && <ClassPicker value={selection} onChange={setSelection} />}
          {requestedClass !== null && requestedClass !== 'IV' && (
            <Stepper
              label="Modifications"
              value={modificationCount}
              min={0}
              max={MAX_QUIZ_MODIFICATION_COUNT}
              onChange={(count) => setSelection({ kennedyClass, modificationCount: count })}
            />
          )}
          <Button
            label="Continue to design"
            disabled={kennedyClass === null}
            onPress={submitSelection}
          />
        </>
      }
    >
      <QuestionTitle title={getQuestion(requestedClass)} />
      <Card style={styles.chartCard}>
        <ItemChart
          design={createBlankDesign(dentition)}
          reservedHeightPoints={RESERVED_HEIGHT_POINTS}
        />
      </Card>
      {/* The focus stop lets a hardware keyboard scroll to the notes. */}
      <Card tabIndex={0}>
        <CaseNotes dentition={dentition} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  chartCard: { paddingHorizontal: 0, paddingVertical: spacing.sm },
});
