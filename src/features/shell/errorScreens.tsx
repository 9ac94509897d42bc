import { usePathname, type ErrorBoundaryProps } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import DatabaseX from 'lucide-react-native/icons/database-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { MessageState, Screen, type PressHandler } from '../../ui';
import { CASES_PATH, OPEN_CASES_ACTION } from '../cases';

export function DatabaseErrorScreen({ onRetry }: { onRetry: PressHandler }): ReactElement {
  return (
    <Screen>
      <MessageState
        icon={DatabaseX}
        tone="error"
        title="Your data could not be opened"
        message="Nothing has been deleted. Free some storage, then retry. If that does not help, close the app and open it again."
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </Screen>
  );
}

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const isCasesTab = usePathname() === CASES_PATH;
  return (
    <Screen>
      <MessageState
        icon={TriangleAlert}
        tone="warning"
        title="Something went wrong"
        message="This screen could not be shown. Your cases and latest edits are safe."
        action={{ label: 'Retry', onPress: retry }}
        secondaryAction={isCasesTab ? undefined : OPEN_CASES_ACTION}
      />
    </Screen>
  );
}

/** For an error in the root layout, where no navigator or provider remains mounted. */
export function RootErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <MessageState
        icon={TriangleAlert}
        tone="error"
        title="The app has stopped"
        message="Your saved cases are safe."
        action={{ label: 'Restart', onPress: retry }}
      />
    </Screen>
  );
}

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <MessageState
        icon={Compass}
        title="Page not found"
        message="The link may be mistyped or out of date."
        action={OPEN_CASES_ACTION}
      />
    </Screen>
  );
}
