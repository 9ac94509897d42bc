import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gradeAttempt, MARK_TABLE, type Attempt, type Design } from '../../../../domain';
import {
  Button,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  spacing,
  Text,
  type PressHandler,
} from '../../../../ui';
import { useNotation } from '../../../settings';
import { EXERCISE_TITLE } from '../exerciseTitle';
import type { SavedDesign } from '../useSavedDesign';
import { ComparisonCard } from './ComparisonCard';
import { RemarkSheet, type SelectedRemark } from './RemarkSheet';
import { RetrySheet } from './RetrySheet';
import { ScoreSummary } from './ScoreSummary';
import { StageCard } from './StageCard';

const { best, acceptable } = MARK_TABLE;
const MARKING_SCHEME = `${best.label} earns ${best.score} marks and ${acceptable.label} earns ${acceptable.score}.`;

function describeMarking({ classAnswer, isClassGiven }: Attempt): string {
  if (!isClassGiven) return MARKING_SCHEME;
  return classAnswer
    ? `${MARKING_SCHEME} You chose the class, so only its modifications are marked.`
    : `${MARKING_SCHEME} You chose the class, so classification is not marked.`;
}

function SaveActions({ isSaved, saveDesign, exportDesign }: SavedDesign): ReactElement {
  return (
    <ListGroup>
      {isSaved ? (
        <ListRow icon={Check} title="Saved as a case" description="You will find it under Cases." />
      ) : (
        <ListRow
          icon={FolderPlus}
          title="Save as a case"
          description="Keep it to work on later."
          onPress={saveDesign}
        />
      )}
      <ListRow
        icon={FileText}
        title="Export PDF"
        description={isSaved ? 'Share it or hand it in.' : 'Also saves it as a case.'}
        showChevron
        onPress={exportDesign}
      />
    </ListGroup>
  );
}

interface ResultsStepProps {
  attempt: Attempt;
  /** Starts at 1. */
  attemptNumber: number;
  modelDesign: Design;
  savedDesign: SavedDesign;
  banner: ReactNode;
  onCompare: () => void;
  onRetry: (keepsDesign: boolean) => void;
  onNewCase: PressHandler;
}

export function ResultsStep({
  attempt,
  attemptNumber,
  modelDesign,
  savedDesign,
  banner,
  onCompare,
  onRetry,
  onNewCase,
}: ResultsStepProps): ReactElement {
  const { design } = attempt;
  const grade = gradeAttempt(attempt, useNotation());
  const [selectedRemark, setSelectedRemark] = useState<SelectedRemark | null>(null);
  const [isRetrySheetVisible, setIsRetrySheetVisible] = useState(false);
  const isBlank = design.components.length === 0;

  return (
    <>
      <Screen
        scrollable
        header={
          <ScreenHeader
            title="Your marks"
            subtitle={`${EXERCISE_TITLE} · Attempt ${attemptNumber}`}
            onClose={router.back}
          />
        }
        footer={
          <View style={styles.actions}>
            <Button
              label="Try again"
              variant="secondary"
              onPress={() => (isBlank ? onRetry(true) : setIsRetrySheetVisible(true))}
              style={styles.action}
            />
            <Button label="Next case" onPress={onNewCase} style={styles.action} />
          </View>
        }
      >
        {banner}
        <ScoreSummary grade={grade} />
        <ComparisonCard modelDesign={modelDesign} onPress={onCompare} />
        <SectionHeader title="Marks by stage" />
        {grade.stages.map((stage) => (
          <StageCard
            key={stage.topic}
            arch={design.dentition.arch}
            stage={stage}
            onSelectRemark={(remark) => setSelectedRemark({ ...remark, topic: stage.topic })}
          />
        ))}
        <Text variant="caption" color="textSecondary" style={styles.markingNote}>
          {describeMarking(attempt)}
        </Text>
        {!isBlank && (
          <>
            <SectionHeader title="Keep your design" />
            <SaveActions {...savedDesign} />
          </>
        )}
      </Screen>
      <RemarkSheet
        design={design}
        remark={selectedRemark}
        onClose={() => setSelectedRemark(null)}
      />
      <RetrySheet
        visible={isRetrySheetVisible}
        onRetry={onRetry}
        onClose={() => setIsRetrySheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  markingNote: { paddingHorizontal: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
