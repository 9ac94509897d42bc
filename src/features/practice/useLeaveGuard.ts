import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useConfirm, type ConfirmOptions } from '../../ui';

type LeavePrompt = Pick<ConfirmOptions, 'title' | 'message'>;

const LEAVE_ROUND_PROMPT: LeavePrompt = {
  title: 'Leave this round?',
  message: 'Your answers so far will not count.',
};

/** While `isEnabled`, asks before `router.back()`, Android back or the iOS gesture closes the screen. */
export function useLeaveGuard(isEnabled: boolean, prompt: LeavePrompt = LEAVE_ROUND_PROMPT): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  usePreventRemove(isEnabled, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      ...prompt,
      confirmLabel: 'Leave',
      cancelLabel: 'Keep going',
      destructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
