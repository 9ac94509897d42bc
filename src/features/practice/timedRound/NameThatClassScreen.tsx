import { useMachine } from '@xstate/react';
import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { generateClassRound } from '../../../domain';
import { useServices } from '../../../services';
import { EXERCISES } from '../exercises';
import { InputBlocker } from '../round/InputBlocker';
import { INPUT_LOCKED_TAG } from '../round/inputLock';
import { RoundSummary } from '../summary/RoundSummary';
import { useLeaveGuard } from '../useLeaveGuard';
import { TimedQuestion } from './TimedQuestion';
import { TimedRoundIntro } from './TimedRoundIntro';
import { getRemainingSeconds, timedRoundMachine } from './timedRoundMachine';

const LEAVE_PROMPT = {
  title: 'Leave this round?',
  message: 'The clock keeps running. If you leave before it stops, your answers will not count.',
};

export function NameThatClassScreen(): ReactElement {
  const { clock, random } = useServices();
  const [snapshot, send] = useMachine(timedRoundMachine, {
    input: { clock, generateItems: () => generateClassRound(random) },
  });
  const { items, answeredItems, elapsedMs } = snapshot.context;
  useLeaveGuard(snapshot.matches('running'), LEAVE_PROMPT);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') send({ type: 'APP_RESUMED' });
    });
    return () => subscription.remove();
  }, [send]);

  function startRound(): void {
    send({ type: 'START' });
  }

  if (snapshot.matches('idle')) return <TimedRoundIntro onStart={startRound} />;

  if (snapshot.matches('running')) {
    const itemIndex = answeredItems.length;
    return (
      <TimedQuestion
        item={items[itemIndex]}
        answeredItems={answeredItems}
        remainingSeconds={getRemainingSeconds(elapsedMs)}
        onAnswer={(answer) => send({ type: 'ANSWER', itemIndex, answer })}
      />
    );
  }

  return (
    <InputBlocker isEnabled={snapshot.hasTag(INPUT_LOCKED_TAG)}>
      <RoundSummary
        title={EXERCISES.nameClass.title}
        mode="nameClass"
        answeredItems={answeredItems}
        onRestart={startRound}
      />
    </InputBlocker>
  );
}
