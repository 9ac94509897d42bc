import { useMachine } from '@xstate/react';
import type { ReactElement, ReactNode } from 'react';

import type { KennedyClass } from '../../../domain';
import { useServices } from '../../../services';
import { useConfirm } from '../../../ui';
import { InputBlocker } from '../round/InputBlocker';
import { INPUT_LOCKED_TAG } from '../round/inputLock';
import { useLeaveGuard } from '../useLeaveGuard';
import { ClassificationStep } from './ClassificationStep';
import { designCaseMachine, getAttempt } from './designCaseMachine';
import { DesignStep } from './DesignStep';
import { ComparisonStep } from './results/ComparisonStep';
import { ResultsStep } from './results/ResultsStep';
import { TopicResultRecorder } from './TopicResultRecorder';
import { useSavedDesign } from './useSavedDesign';

const UNSAVED_DESIGN_MESSAGE = 'Your design is not saved as a case, so it will be lost.';

interface CaseExerciseProps {
  requestedClass: KennedyClass | null;
  onNewCase: () => void;
}

/** Generates one case when it mounts, and runs every attempt at it. */
export function CaseExercise({ requestedClass, onNewCase }: CaseExerciseProps): ReactElement {
  const { random } = useServices();
  const requestConfirmation = useConfirm();
  const [snapshot, send] = useMachine(designCaseMachine, { input: { random, requestedClass } });
  const { modelDesign, classAnswer, history, submissionCount, topicResults } = snapshot.context;
  const savedDesign = useSavedDesign(history.present);
  const hasUnsavedDesign = history.present.components.length > 0 && !savedDesign.isSaved;
  const isComparing = snapshot.matches({ step: 'comparison' });
  useLeaveGuard(hasUnsavedDesign && !isComparing, {
    title: 'Leave this case?',
    message: UNSAVED_DESIGN_MESSAGE,
  });

  async function requestNewCase(): Promise<void> {
    const isConfirmed =
      !hasUnsavedDesign ||
      (await requestConfirmation({
        title: 'Start a new case?',
        message: UNSAVED_DESIGN_MESSAGE,
        confirmLabel: 'Discard design',
        destructive: true,
      }));
    if (isConfirmed) onNewCase();
  }

  function renderStep(saveFailureBanner?: ReactNode): ReactElement {
    if (snapshot.matches({ step: 'classifying' })) {
      return (
        <ClassificationStep
          dentition={modelDesign.dentition}
          requestedClass={requestedClass}
          previousAnswer={classAnswer}
          onAnswer={(answer) => send({ type: 'CLASSIFY', classAnswer: answer })}
        />
      );
    }
    if (snapshot.matches({ step: 'designing' })) {
      return (
        <DesignStep
          history={history}
          classAnswer={classAnswer}
          onChange={(design) => send({ type: 'EDIT', design })}
          onUndo={() => send({ type: 'UNDO' })}
          onRedo={() => send({ type: 'REDO' })}
          onReclassify={() => send({ type: 'RECLASSIFY' })}
          onSubmit={() => send({ type: 'SUBMIT' })}
        />
      );
    }
    if (isComparing) {
      return (
        <ComparisonStep
          design={history.present}
          modelDesign={modelDesign}
          onBack={() => send({ type: 'CLOSE_COMPARISON' })}
        />
      );
    }
    return (
      <ResultsStep
        attempt={getAttempt(snapshot.context)}
        attemptNumber={submissionCount}
        modelDesign={modelDesign}
        savedDesign={savedDesign}
        banner={saveFailureBanner}
        onCompare={() => send({ type: 'OPEN_COMPARISON' })}
        onRetry={(keepsDesign) => send({ type: 'RETRY', keepsDesign })}
        onNewCase={requestNewCase}
      />
    );
  }

  return (
    <InputBlocker isEnabled={snapshot.hasTag(INPUT_LOCKED_TAG)}>
      {topicResults ? (
        <TopicResultRecorder topicResults={topicResults}>{renderStep}</TopicResultRecorder>
      ) : (
        renderStep()
      )}
    </InputBlocker>
  );
}
