import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { storeInitialData, type InitialData } from '../../dev/initialData';
import { ServicesProvider } from '../../src/services';
import { advanceTime } from './deviceEvents';
import { copyDatabaseFile } from './testDatabase';
import { createTestServices, type TestServices } from './testServices';

interface RenderAppOptions extends InitialData {
  readonly services?: TestServices;
  /** A function receives the IDs of `cases`, so that it can link to one of them. */
  readonly initialUrl?: string | ((caseIds: string[]) => string);
  /** Routes to add to those of the app, keyed by path without the leading slash. */
  readonly extraRoutes?: Record<string, () => ReactElement>;
}

export interface RenderedApp {
  readonly services: TestServices;
  readonly caseIds: string[];
  getPathname(): string;
  /** Returns the path of the current route's file, as in `['case', '[id]']`. */
  getSegments(): string[];
  /** Force-quits the app and launches it again. Only data that is already on disk survives. */
  restartApp(initialUrl?: string, seed?: number): Promise<RenderedApp>;
}

/** Renders the whole app under Jest's fake timers. Without options, this is a fresh install. */
export async function renderApp({
  services = createTestServices(),
  initialUrl = '/',
  extraRoutes = {},
  ...initialData
}: RenderAppOptions = {}): Promise<RenderedApp> {
  // WatermelonDB starts a queued writer from a timer, which an earlier render may have left faked.
  jest.useRealTimers();
  const caseIds = await storeInitialData(services.database, initialData);
  const routes = { appDir: 'src/app', overrides: extraRoutes };
  const { getPathname, getSegments } = renderRouter(routes, {
    initialUrl: typeof initialUrl === 'string' ? initialUrl : initialUrl(caseIds),
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await advanceTime(0);

  async function restartApp(restartUrl?: string, seed?: number): Promise<RenderedApp> {
    // A terminated process runs no effect clean-up, so writes during the unmount must not survive.
    const databasePath = copyDatabaseFile(services.databasePath);
    await screen.unmountAsync();
    return renderApp({
      services: createTestServices({ databasePath, seed }),
      initialUrl: restartUrl,
    });
  }

  return { services, caseIds, getPathname, getSegments, restartApp };
}
