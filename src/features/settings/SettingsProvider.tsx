import { createContext, use, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import type { Notation } from '../../domain';
import { useServices } from '../../services';
import { updateSettings, type Settings } from '../../storage';

interface SettingsContextValue {
  settings: Settings;
  /** True while `settings` holds a change that the database rejected. */
  hasSaveFailed: boolean;
  /** Applies `changes` at once and saves all settings. Resolves to whether the save succeeded. */
  saveSettings: (changes?: Partial<Settings>) => Promise<boolean>;
}

const SettingsContext = createContext<SettingsContextValue | null>(null);

interface SettingsProviderProps {
  initialSettings: Settings;
  children: ReactNode;
}

export function SettingsProvider({
  initialSettings,
  children,
}: SettingsProviderProps): ReactElement {
  const { database } = useServices();
  const [settings, setSettings] = useState(initialSettings);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const value = useMemo<SettingsContextValue>(
    () => ({
      settings,
      hasSaveFailed,
      async saveSettings(changes) {
        const nextSettings = { ...settings, ...changes };
        setSettings(nextSettings);
        const result = await updateSettings(database, nextSettings);
        setHasSaveFailed(result.isErr());
        return result.isOk();
      },
    }),
    [database, settings, hasSaveFailed],
  );

  return <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSettings(): SettingsContextValue {
  const value = use(SettingsContext);
  if (!value) throw new Error('useSettings requires a SettingsProvider ancestor');
  return value;
}

export function useNotation(): Notation {
  return useSettings().settings.notation;
}
