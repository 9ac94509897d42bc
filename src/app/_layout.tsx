import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CaseDraftProvider } from '../features/cases';
import { DisclaimerGuard } from '../features/disclaimer';
import { AppThemeProvider, RenderErrorScreen, StartupGuard } from '../features/shell';
import { OverlayProvider } from '../ui';

export { RootErrorScreen as ErrorBoundary } from '../features/shell';

/** Keeps the tabs under a deep-linked screen, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <AppThemeProvider>
        <OverlayProvider>
          <StartupGuard>
            <CaseDraftProvider>
              <DisclaimerGuard>
                {/* One boundary per screen: a render error does not unmount CaseDraftProvider. */}
                <Stack
                  screenOptions={{ headerShown: false }}
                  unstable_screenErrorBoundary={RenderErrorScreen}
                />
              </DisclaimerGuard>
            </CaseDraftProvider>
          </StartupGuard>
        </OverlayProvider>
      </AppThemeProvider>
    </GestureHandlerRootView>
  );
}
