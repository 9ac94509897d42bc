import { useState, type ReactElement } from 'react';

import type { KennedyClass } from '../../../domain';
import { CaseExercise } from './CaseExercise';
import { CasePicker } from './CasePicker';

export function DesignCaseScreen(): ReactElement {
  const [requestedClass, setRequestedClass] = useState<KennedyClass | null>(null);
  const [isStarted, setIsStarted] = useState(false);

  return isStarted ? (
    <CaseExercise requestedClass={requestedClass} onNewCase={() => setIsStarted(false)} />
  ) : (
    <CasePicker
      value={requestedClass}
      onChange={setRequestedClass}
      onStart={() => setIsStarted(true)}
    />
  );
}
