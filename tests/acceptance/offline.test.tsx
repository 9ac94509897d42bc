import { renderApp } from '../helpers';
import { drainUnexpectedConsoleErrors } from '../helpers/consoleErrors';
import { runFeatureTour } from '../helpers/featureTour';
import { createTourDriver } from '../helpers/tourDriver';

it('acceptance check 12: every feature works from a fresh install without a network call', async () => {
  const app = await renderApp();

  await runFeatureTour(createTourDriver(app));

  // tests/setup/guards.ts records each call of fetch, XMLHttpRequest or WebSocket as an error.
  expect(drainUnexpectedConsoleErrors()).toEqual([]);
});
