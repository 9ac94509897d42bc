import { screen } from '@testing-library/react-native';

import { advanceTime, fillDisk, freeDisk, longPressTooth, pressControl } from '../helpers';
import { buildBlankDesign, buildDesign } from '../helpers/designBuilders';
import {
  AUTOSAVE_DELAY_MS,
  CLASS_I_MISSING_TEETH,
  getToothState,
  openListedCase,
  renderDesigner,
} from '../helpers/designer';

async function generateOnFullDisk() {
  const app = await renderDesigner(buildBlankDesign({ missing: CLASS_I_MISSING_TEETH }));
  await fillDisk(app.services.database);
  await pressControl('button', 'Auto framework');
  await advanceTime(AUTOSAVE_DELAY_MS);
  await screen.findByText('Mandibular · Not saved');
  return app;
}

async function restartAfterDeletion() {
  const app = await renderDesigner(buildDesign({ missing: CLASS_I_MISSING_TEETH }));
  await longPressTooth(43, 'cingulum');
  await pressControl('button', 'Delete');
  await advanceTime(AUTOSAVE_DELAY_MS);
  await screen.findByText('Mandibular · Saved');
  await app.restartApp();
  await openListedCase();
}

it('keeps a deletion after a restart', async () => {
  await restartAfterDeletion();

  expect(getToothState(43)).toBe('present');
});

it('treats a deletion as a manual edit after a restart', async () => {
  await restartAfterDeletion();

  await pressControl('button', 'Auto framework');

  expect(await screen.findByText('Replace your edits?')).toBeOnTheScreen();
});

it('keeps an unsaved draft and its Retry after leaving and returning', async () => {
  await generateOnFullDisk();

  await pressControl('button', 'Back');
  await openListedCase();

  expect(getToothState(36)).toBe('missing, Meshwork');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('saves the draft on Retry once the disk has space', async () => {
  const app = await generateOnFullDisk();
  await freeDisk(app.services.database);

  await pressControl('button', 'Retry');
  await screen.findByText('Mandibular · Saved');

  await app.restartApp();
  await openListedCase();
  expect(getToothState(36)).toBe('missing, Meshwork');
});
