import { screen } from '@testing-library/react-native';

import { listCaseSummaries } from '../../src/storage';
import {
  getListedNames,
  pressButton,
  renderApp,
  swipeCase,
  typeCaseName,
  unwrapResult,
} from '../helpers';

async function createCaseAndReturn(name: string): Promise<void> {
  await pressButton('New case');
  await typeCaseName(name);
  await pressButton('Create case');
  await pressButton('Back');
}

it('acceptance check 8: a case that is swiped and confirmed stays deleted after a restart', async () => {
  const app = await renderApp();
  await pressButton('I understand');
  await createCaseAndReturn('Seminar');
  await createCaseAndReturn('Mistake');
  const [newestCase] = await unwrapResult(listCaseSummaries(app.services.database));

  await swipeCase(newestCase.id, -160);
  expect(screen.getByText(/^“Mistake” will be removed/)).toBeOnTheScreen();
  await pressButton('Delete case');
  expect(getListedNames()).toEqual(['Seminar']);

  await app.restartApp();
  expect(getListedNames()).toEqual(['Seminar']);
});
