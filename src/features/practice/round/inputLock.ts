/** Longer than the interval between the two taps of a double tap. */
export const DOUBLE_TAP_LOCK_MS = 350;

export const INPUT_LOCKED_TAG = 'inputLocked';

/** An XState state node. Its parent must also define the state `ready`. */
export const DOUBLE_TAP_LOCK_STATE = {
  tags: INPUT_LOCKED_TAG,
  after: { [DOUBLE_TAP_LOCK_MS]: 'ready' },
};
