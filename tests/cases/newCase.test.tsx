import { fireEvent, screen } from '@testing-library/react-native';

import { createDesign } from '../../src/domain';
import {
  advanceTime,
  listStoredNames,
  loadStoredCase,
  pressButton,
  pressSystemBack,
  renderCaseList,
  renderNumberedCases,
  typeCaseName,
  type RenderedApp,
} from '../helpers';

async function openSheetWithName(name: string): Promise<RenderedApp> {
  const app = await renderCaseList();
  await pressButton('New case');
  await typeCaseName(name);
  return app;
}

describe('New case sheet', () => {
  it('opens a stored case with the trimmed name, the chosen arch and all teeth', async () => {
    const app = await openSheetWithName('  Exam ');
    fireEvent.press(screen.getByRole('radio', { name: 'Mandibular' }));

    await pressButton('Create case');

    const caseId = app.getPathname().replace('/case/', '');
    expect(await loadStoredCase(app.services.database, caseId)).toMatchObject({
      name: 'Exam',
      design: createDesign('mandibular'),
    });
  });

  it.each([
    ['a blank name', '   ', 'Enter a name for the case.'],
    ['a name of 61 characters', 'a'.repeat(61), 'Use 60 characters or fewer.'],
  ])('refuses %s', async (_description, name, expectedMessage) => {
    const app = await openSheetWithName(name);

    await pressButton('Create case');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await listStoredNames(app.services.database)).toEqual([]);
  });

  it('creates one case on a double tap', async () => {
    const app = await openSheetWithName('Exam');
    const createButton = screen.getByRole('button', { name: 'Create case' });

    fireEvent.press(createButton);
    fireEvent.press(createButton);
    await advanceTime(0);

    expect(await listStoredNames(app.services.database)).toEqual(['Exam']);
  });

  it('closes without confirmation while the name is empty', async () => {
    await openSheetWithName('');

    await pressButton('Close');

    expect(screen.queryByLabelText('Case name')).not.toBeOnTheScreen();
    expect(screen.queryByText('Discard this name?')).not.toBeOnTheScreen();
  });

  it('keeps a typed name if the user goes back and declines to discard it', async () => {
    await openSheetWithName('Exam');
    await pressSystemBack();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Case name')).toHaveDisplayValue('Exam');
  });

  it('opens empty after a name was discarded', async () => {
    await openSheetWithName('Exam');
    await pressButton('Close');
    await pressButton('Discard');

    await pressButton('New case');

    expect(screen.getByLabelText('Case name')).toHaveDisplayValue('');
  });

  it('refuses the 501st case', async () => {
    await renderNumberedCases(500);
    await pressButton('New case');
    await typeCaseName('Exam');

    await pressButton('Create case');

    expect(screen.getByRole('alert')).toHaveTextContent('Delete old cases to save more.');
  });
});
