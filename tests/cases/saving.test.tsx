import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  changeAppState,
  fillDisk,
  freeDisk,
  getListedNames,
  listStoredNames,
  pressButton,
  renderCaseList,
  selectCaseAction,
  tapTooth,
  typeCaseName,
  type RenderedApp,
} from '../helpers';

const STORED_LABEL = 'Kennedy class: none';
const EDITED_LABEL = 'Class III, 0 modifications';
const SAVE_FAILURE_MESSAGE = 'Changes not saved. Free some storage, then retry.';

async function renderEditedCase(): Promise<RenderedApp> {
  const app = await renderCaseList('Exam');
  await pressButton(/^Exam,/);
  await tapTooth(36);
  return app;
}

async function renderFailedSave(): Promise<RenderedApp> {
  const app = await renderEditedCase();
  await fillDisk(app.services.database);
  await advanceTime(1000);
  return app;
}

describe('an edit', () => {
  it.each([
    ['1 second has passed', () => advanceTime(1000)],
    ['the app has left the foreground', () => changeAppState('inactive')],
    ['the Designer has closed', () => pressButton('Back')],
  ])('survives a force-quit once %s', async (_event, triggerSave) => {
    const app = await renderEditedCase();
    await triggerSave();

    await app.restartApp();

    expect(screen.getByText(EDITED_LABEL)).toBeOnTheScreen();
  });
});

describe('a save on a full disk', () => {
  it('shows a message in the Designer', async () => {
    await renderFailedSave();

    expect(screen.getByRole('alert', { name: SAVE_FAILURE_MESSAGE })).toBeOnTheScreen();
  });

  it('leaves the list showing what is stored, marked as having unsaved changes', async () => {
    await renderFailedSave();

    await pressButton('Back');

    expect(screen.getByText(STORED_LABEL)).toBeOnTheScreen();
    expect(screen.getByText('Unsaved changes')).toBeOnTheScreen();
  });

  it('keeps the edit after leaving the Designer and returning', async () => {
    await renderFailedSave();
    await pressButton('Back');

    await pressButton(/^Exam,/);

    expect(screen.getByText(EDITED_LABEL)).toBeOnTheScreen();
  });

  it.each([
    ['Retry', () => pressButton('Retry')],
    ['return to the app', () => changeAppState('active')],
  ])('succeeds on %s once the disk has space', async (_event, triggerSave) => {
    const app = await renderFailedSave();
    await pressButton('Back');
    await freeDisk(app.services.database);

    await triggerSave();

    expect(screen.getByText(EDITED_LABEL)).toBeOnTheScreen();
    expect(screen.queryByText(SAVE_FAILURE_MESSAGE)).not.toBeOnTheScreen();
  });
});

describe('Retry after a full disk', () => {
  it('creates the case with the name that was typed', async () => {
    const { database } = (await renderCaseList()).services;
    await fillDisk(database);
    await pressButton('New case');
    await typeCaseName('Exam');
    await pressButton('Create case');
    await freeDisk(database);

    await pressButton('Retry');

    expect(await listStoredNames(database)).toEqual(['Exam']);
  });

  it('duplicates the case', async () => {
    const { database } = (await renderCaseList('Exam')).services;
    await fillDisk(database);
    await selectCaseAction('Exam', 'Duplicate');
    await freeDisk(database);

    await pressButton('Retry');

    expect(getListedNames()).toEqual(['Exam', 'Exam copy']);
  });

  it('deletes the case, which stays listed until then', async () => {
    const { database } = (await renderCaseList('Exam')).services;
    await fillDisk(database);
    await selectCaseAction('Exam', 'Delete');
    await pressButton('Delete case');
    expect(getListedNames()).toEqual(['Exam']);
    await freeDisk(database);

    await pressButton('Retry');

    expect(getListedNames()).toEqual([]);
  });
});
