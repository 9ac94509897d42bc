import { createContext, use, useEffect, useId, type Dispatch, type SetStateAction } from 'react';

interface ModalQueue {
  /** In request order. Only the first is presented. */
  modalIds: readonly string[];
  setModalIds: Dispatch<SetStateAction<readonly string[]>>;
}

export const ModalQueueContext = createContext<ModalQueue | null>(null);

/**
 * Queues the calling component while it is mounted and returns whether it may present its Modal.
 * An iOS view controller presents one modal at a time and drops a second request.
 */
export function useModalQueue(): boolean {
  const queue = use(ModalQueueContext);
  if (!queue) throw new Error('useModalQueue requires an OverlayProvider ancestor');
  const { modalIds, setModalIds } = queue;
  const modalId = useId();

  useEffect(() => {
    setModalIds((queuedIds) => [...queuedIds, modalId]);
    return () => setModalIds((queuedIds) => queuedIds.filter((queuedId) => queuedId !== modalId));
  }, [modalId, setModalIds]);

  return modalIds[0] === modalId;
}
