/** Longer than the interval between the two taps of a double tap. */
export const DOUBLE_TAP_LOCK_MS = 350;

export const INPUT_LOCKED_TAG = 'inputLocked';
