import { useMachine } from '@xstate/react';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import type { PracticeItem, PracticeMode, RandomSource } from '../../../domain';
import { useServices } from '../../../services';
import { Text, useAnnouncement } from '../../../ui';
import { Question, RevealedAnswer } from '../questions/Question';
import { RoundSummary } from '../summary/RoundSummary';
import { useLeaveGuard } from '../useLeaveGuard';
import { FeedbackPanel } from './FeedbackPanel';
import { InputBlocker } from './InputBlocker';
import { INPUT_LOCKED_TAG } from './inputLock';
import { ProgressSegments } from './ProgressSegments';
import { RoundHeader } from './RoundHeader';
import { roundMachine } from './roundMachine';

/** From iOS 26 a swipe to the right anywhere on a screen goes back, but here it approves a card. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

interface RoundScreenProps {
  title: string;
  /** The exercise whose best score the round counts towards, if any. */
  mode?: PracticeMode;
  generateItems: (random: RandomSource) => readonly PracticeItem[];
}

export function RoundScreen({ title, mode, generateItems }: RoundScreenProps): ReactElement {
  const { random } = useServices();
  const [snapshot, send] = useMachine(roundMachine, {
    input: { generateItems: () => generateItems(random) },
  });
  const { items, answeredItems } = snapshot.context;
  const isLocked = snapshot.hasTag(INPUT_LOCKED_TAG);
  const isFinished = snapshot.matches('summary');
  const showsFeedback = snapshot.matches('feedback');
  const itemIndex = answeredItems.length - (showsFeedback ? 1 : 0);
  useAnnouncement(isFinished ? null : `Question ${itemIndex + 1} of ${items.length}`);
  useLeaveGuard(!isFinished);

  if (isFinished) {
    return (
      <InputBlocker isEnabled={isLocked}>
        <RoundSummary
          title={title}
          mode={mode}
          answeredItems={answeredItems}
          onRestart={() => send({ type: 'RESTART' })}
        />
      </InputBlocker>
    );
  }

  const header = (
    <RoundHeader>
      <ProgressSegments
        itemCount={items.length}
        itemIndex={itemIndex}
        answeredItems={answeredItems}
      />
      <Text aria-hidden variant="calloutStrong" color="textSecondary">
        {itemIndex + 1}/{items.length}
      </Text>
    </RoundHeader>
  );

  return (
    <InputBlocker isEnabled={isLocked}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {showsFeedback ? (
        <>
          <RevealedAnswer item={answeredItems[itemIndex]} header={header} />
          <FeedbackPanel
            answeredItem={answeredItems[itemIndex]}
            nextLabel={answeredItems.length < items.length ? 'Next' : 'See results'}
            onNext={() => send({ type: 'NEXT' })}
          />
        </>
      ) : (
        <Question
          item={items[itemIndex]}
          header={header}
          onAnswer={(answeredItem) => send({ type: 'ANSWER', answeredItem })}
        />
      )}
    </InputBlocker>
  );
}
