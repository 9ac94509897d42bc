import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import {
  getListedNames,
  pressButton,
  renderCaseList,
  renderNumberedCases,
  selectCaseAction,
  swipeCase,
  typeCaseName,
} from '../helpers';

async function renameCase(name: string, newName: string): Promise<void> {
  await selectCaseAction(name, 'Rename');
  await typeCaseName(newName);
  await pressButton('Save name');
}

describe('case menu', () => {
  it('renames a case', async () => {
    await renderCaseList('Exam', 'Seminar');

    await renameCase('Seminar', ' Tutorial ');

    expect(getListedNames()).toEqual(['Exam', 'Tutorial']);
  });

  it('starts a second rename from the name of its own case', async () => {
    await renderCaseList('Exam', 'Seminar');
    await renameCase('Seminar', 'Tutorial');

    await selectCaseAction('Exam', 'Rename');

    expect(screen.getByLabelText('Case name')).toHaveDisplayValue('Exam');
  });

  it('duplicates a case', async () => {
    await renderCaseList('Exam');

    await selectCaseAction('Exam', 'Duplicate');

    expect(getListedNames()).toEqual(['Exam', 'Exam copy']);
  });

  it('refuses a duplicate that would be the 501st case', async () => {
    await renderNumberedCases(500);

    await selectCaseAction('Case 500', 'Duplicate');

    expect(screen.getByRole('alert')).toHaveTextContent('Delete old cases to save more.');
  });

  it('shows the empty state after the last case is deleted', async () => {
    await renderCaseList('Exam');
    await selectCaseAction('Exam', 'Delete');

    await pressButton('Delete case');

    expect(screen.getByRole('heading', { name: 'No cases yet' })).toBeOnTheScreen();
  });
});

describe('swipe to delete', () => {
  it('keeps the case if the confirmation is cancelled', async () => {
    const app = await renderCaseList('Exam');
    await swipeCase(app.caseIds[0], -160);

    await pressButton('Cancel');

    expect(getListedNames()).toEqual(['Exam']);
  });

  it.each([
    ['a short swipe', -40, State.END],
    ['a swipe to the right', 160, State.END],
    ['a swipe that the system cancels', -160, State.CANCELLED],
  ])('ignores %s', async (_description, translationX, finalState) => {
    const app = await renderCaseList('Exam');

    await swipeCase(app.caseIds[0], translationX, finalState);

    expect(screen.queryByText('Delete this case?')).not.toBeOnTheScreen();
  });
});
