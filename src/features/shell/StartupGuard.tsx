import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { Result } from 'neverthrow';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useServices } from '../../services';
import { loadSettings, type Settings, type StorageError } from '../../storage';
import { fontFamilies, useToast } from '../../ui';
import { SettingsProvider } from '../settings';
import { DatabaseErrorScreen } from './errorScreens';

const FONT_SOURCES = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.semibold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
};

/** After a failed migration, WatermelonDB's iOS bridge never settles a query. */
const DATABASE_OPEN_TIMEOUT_MS = 10_000;

// Called at module scope, because the splash screen may hide before the first effect runs.
void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the settings have loaded. */
export function StartupGuard({ children }: { children: ReactNode }): ReactElement | null {
  const { database } = useServices();
  const showToast = useToast();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [settingsResult, setSettingsResult] = useState<Result<Settings, StorageError>>();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isQueryPending = settingsResult === undefined && !hasTimedOut;
  // After a font error, text falls back to the system font.
  const isReady = (areFontsLoaded || fontError !== null) && !isQueryPending;

  useEffect(() => {
    // Observed queries swallow errors, so this awaited query is what detects a failed open.
    void loadSettings(database).then(setSettingsResult);
  }, [database]);

  useEffect(() => {
    if (!isQueryPending) return;
    const timeoutId = setTimeout(() => setHasTimedOut(true), DATABASE_OPEN_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isQueryPending]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  async function handleRetry(): Promise<void> {
    const result = await loadSettings(database);
    setSettingsResult(result);
    if (result.isErr()) showToast({ tone: 'error', message: 'Your data still cannot be opened.' });
  }

  if (!isReady) return null;
  if (!settingsResult?.isOk()) return <DatabaseErrorScreen onRetry={handleRetry} />;
  return <SettingsProvider initialSettings={settingsResult.value}>{children}</SettingsProvider>;
}
