import { useMachine } from '@xstate/react';
import type { ReactElement } from 'react';

import { InputBlocker } from '../round/InputBlocker';
import { INPUT_LOCKED_TAG } from '../round/inputLock';
import { CaseExercise } from './CaseExercise';
import { CasePicker } from './CasePicker';
import { caseSelectionMachine } from './caseSelectionMachine';

export function DesignCaseScreen(): ReactElement {
  const [snapshot, send] = useMachine(caseSelectionMachine);
  const { requestedClass } = snapshot.context;

  if (snapshot.matches('started')) {
    return (
      <CaseExercise requestedClass={requestedClass} onNewCase={() => send({ type: 'NEXT_CASE' })} />
    );
  }
  return (
    <InputBlocker isEnabled={snapshot.hasTag(INPUT_LOCKED_TAG)}>
      <CasePicker
        value={requestedClass}
        onChange={(value) => send({ type: 'SELECT_CLASS', requestedClass: value })}
        onStart={() => send({ type: 'START' })}
      />
    </InputBlocker>
  );
}
