import DatabaseX from 'lucide-react-native/icons/database-x';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chart } from '../../../chart';
import { createPartialDentition } from '../../../domain';
import { useStoredQuery } from '../../../services';
import { observeCaseSummaries } from '../../../storage';
import {
  Button,
  LargeTitleHeader,
  LoadingState,
  MessageState,
  READ_FAILURE_MESSAGE,
  Screen,
  type Action,
} from '../../../ui';
import { SaveFailureBanner } from '../drafts/SaveFailureBanner';
import { NewCaseSheet } from '../forms/NewCaseSheet';
import { SearchableCaseList } from './SearchableCaseList';

const EXAMPLE_DENTITION = createPartialDentition('mandibular', [1, 2, 3, 13, 14, 16]);

export function CasesScreen(): ReactElement {
  const { result, retryRead } = useStoredQuery(observeCaseSummaries);
  const [isCreating, setIsCreating] = useState(false);
  const summaries = result?.unwrapOr([]) ?? [];
  const hasCases = summaries.length > 0;
  const newCaseAction: Action = {
    label: 'New case',
    icon: Plus,
    onPress: () => setIsCreating(true),
  };

  return (
    <Screen
      hasTabBar
      header={
        <LargeTitleHeader
          title="Cases"
          actions={hasCases && <Button size="compact" {...newCaseAction} />}
        />
      }
      overlay={<NewCaseSheet visible={isCreating} onClose={() => setIsCreating(false)} />}
    >
      <SaveFailureBanner />
      {result === undefined && <LoadingState label="Loading cases" />}
      {result?.isErr() && (
        <MessageState
          icon={DatabaseX}
          tone="error"
          title="Your cases could not be loaded"
          message={READ_FAILURE_MESSAGE}
          action={{ label: 'Retry', onPress: retryRead }}
        />
      )}
      {result?.isOk() && !hasCases && (
        <MessageState
          illustration={
            <Chart label={null} dentition={EXAMPLE_DENTITION} style={styles.illustration} />
          }
          title="No cases yet"
          message="Start a case, tap the missing teeth, and see its class and framework."
          action={newCaseAction}
        />
      )}
      {hasCases && <SearchableCaseList summaries={summaries} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 180, height: 180 },
});
