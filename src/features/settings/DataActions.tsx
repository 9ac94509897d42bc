import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ResultAsync } from 'neverthrow';
import type { ReactElement } from 'react';

import { useServices } from '../../services';
import { resetPracticeScores } from '../../storage';
import {
  ListGroup,
  ListRow,
  LOW_STORAGE_ADVICE,
  useConfirm,
  useToast,
  type ConfirmOptions,
} from '../../ui';
import { useCaseActions } from '../cases';

interface Deletion {
  confirmation: ConfirmOptions;
  deleteData: () => ResultAsync<unknown, unknown>;
  successMessage: string;
  failureMessage: string;
}

export function DataActions(): ReactElement {
  const { database } = useServices();
  const { deleteAllCases } = useCaseActions();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  const scoreDeletion: Deletion = {
    confirmation: {
      title: 'Reset practice scores?',
      message: 'Your best scores and weak topics will be cleared. Your cases are kept.',
      confirmLabel: 'Reset scores',
    },
    deleteData: () => resetPracticeScores(database),
    successMessage: 'Practice scores reset.',
    failureMessage: `Your scores could not be reset. ${LOW_STORAGE_ADVICE}`,
  };

  const caseDeletion: Deletion = {
    confirmation: {
      title: 'Delete all cases?',
      message: 'Every case and its design will be removed from this device. This cannot be undone.',
      confirmLabel: 'Delete all',
    },
    deleteData: deleteAllCases,
    successMessage: 'All cases deleted.',
    failureMessage: `Your cases could not be deleted. ${LOW_STORAGE_ADVICE}`,
  };

  async function runDeletion(deletion: Deletion): Promise<void> {
    const result = await deletion.deleteData();
    if (result.isOk()) {
      showToast({ tone: 'success', message: deletion.successMessage });
    } else {
      const action = { label: 'Retry', onPress: () => runDeletion(deletion) };
      showToast({ tone: 'error', message: deletion.failureMessage, action });
    }
  }

  async function confirmDeletion(deletion: Deletion): Promise<void> {
    const isConfirmed = await requestConfirmation({ ...deletion.confirmation, destructive: true });
    if (isConfirmed) await runDeletion(deletion);
  }

  return (
    <ListGroup>
      <ListRow
        icon={RotateCcw}
        title="Reset practice scores"
        onPress={() => confirmDeletion(scoreDeletion)}
      />
      <ListRow
        icon={Trash}
        title="Delete all cases"
        destructive
        onPress={() => confirmDeletion(caseDeletion)}
      />
    </ListGroup>
  );
}
