import { LOW_STORAGE_ADVICE, useConfirm, useToast } from '../../ui';
import { useCaseActions } from './drafts/CaseDraftProvider';

interface DeletionRequest {
  readonly id: string;
  /** Empty if the name is unknown. */
  readonly name: string;
  readonly onDeleted?: () => void;
}

/** Returns a function that asks for confirmation, deletes the case and reports the outcome. */
export function useConfirmedDeletion(): (request: DeletionRequest) => Promise<void> {
  const { deleteCase } = useCaseActions();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  return async ({ id, name, onDeleted }) => {
    async function runDeletion(): Promise<void> {
      const result = await deleteCase(id);
      if (result.isOk()) {
        showToast({ tone: 'success', message: 'Case deleted.' });
        onDeleted?.();
      } else {
        const message = `The case could not be deleted. ${LOW_STORAGE_ADVICE}`;
        showToast({ tone: 'error', message, action: { label: 'Retry', onPress: runDeletion } });
      }
    }

    const subject = name === '' ? 'This case' : `“${name}”`;
    const isConfirmed = await requestConfirmation({
      title: 'Delete this case?',
      message: `${subject} will be removed from this device. This cannot be undone.`,
      confirmLabel: 'Delete case',
      destructive: true,
    });
    if (isConfirmed) await runDeletion();
  };
}
