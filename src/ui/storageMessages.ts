export const LOW_STORAGE_ADVICE = 'Free some storage, then retry.';

export const READ_FAILURE_MESSAGE =
  'Nothing has been deleted. Check that your device has free storage, then retry.';
