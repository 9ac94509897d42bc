import { fireEvent, screen } from '@testing-library/react-native';

import { listTopicHistories } from '../../src/storage';
import {
  fillDisk,
  freeDisk,
  listStoredNames,
  pressAndSettle,
  pressSystemBack,
  unwrapResult,
  type RenderedApp,
} from '../helpers';
import {
  classifyCase,
  renderDesignStep,
  renderResultsStep,
  startDesignCase,
  submitDesign,
} from '../helpers/designCaseActions';
import { MESHWORK } from '../helpers/designCaseFixtures';

const CASE_NAME = 'Design a Case: Class I, 0 modifications';

async function loadBaseResults({ services }: RenderedApp) {
  const histories = await unwrapResult(listTopicHistories(services.database));
  return histories.find(({ topic }) => topic === 'bases')?.recentResults;
}

async function retryCase(option: 'Keep my design' | 'Start from blank') {
  await pressAndSettle('Try again');
  await pressAndSettle(option);
}

describe('Design a Case: feedback', () => {
  it('opens the guide page of a remark', async () => {
    const app = await renderResultsStep([]);
    await pressAndSettle('Abutment without a rest, 35');

    await pressAndSettle('Learn more');

    expect(app.getPathname()).toBe('/guide/rule/abutment-without-rest');
  });

  it('explains the components of the model answer', async () => {
    await renderResultsStep([]);

    await pressAndSettle('Model answer');

    expect(screen.getByText(/^The floor of the mouth leaves room for a bar/)).toBeOnTheScreen();
  });

  it('returns from the model answer to the marks on system back', async () => {
    await renderResultsStep([]);
    await pressAndSettle('Model answer');

    await pressSystemBack();

    expect(screen.getByRole('heading', { name: 'Your marks' })).toBeOnTheScreen();
  });

  it('still guards an unsaved design after the model answer was closed', async () => {
    await renderResultsStep([MESHWORK]);
    await pressAndSettle('Model answer');
    await pressAndSettle('Back');

    await pressSystemBack();

    expect(await screen.findByText('Leave this case?')).toBeOnTheScreen();
  });
});

describe('Design a Case: another attempt', () => {
  it.each([
    ['Keep my design', 'Bases: Best choice'],
    ['Start from blank', 'Bases: Needs work'],
  ] as const)('marks a resubmission after "%s" as "%s"', async (option, expectedHeading) => {
    await renderResultsStep([MESHWORK]);
    await retryCase(option);

    await submitDesign();

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('restores the cleared design on undo', async () => {
    await renderResultsStep([MESHWORK]);
    await retryCase('Start from blank');

    await pressAndSettle('Undo');

    expect(screen.getByRole('button', { name: /^36, .*Meshwork/ })).toBeOnTheScreen();
  });

  it('asks for the class again after a wrong one', async () => {
    await startDesignCase();
    await classifyCase('Class III');
    await submitDesign();

    await pressAndSettle('Try again');

    expect(screen.getByRole('heading', { name: 'Which Kennedy class?' })).toBeOnTheScreen();
  });

  it('records the topic results of the first attempt only', async () => {
    const app = await renderResultsStep([MESHWORK]);
    await retryCase('Start from blank');

    await submitDesign();

    expect(await loadBaseResults(app)).toEqual([true]);
  });

  it('records the topic results of the next case', async () => {
    const app = await renderResultsStep([MESHWORK]);
    await pressAndSettle('Next case');
    await pressAndSettle('Discard design');
    await pressAndSettle('Start');
    await classifyCase('Class I');

    await submitDesign();

    expect(await loadBaseResults(app)).toEqual([true, false]);
  });
});

describe('Design a Case: saving', () => {
  it('records the topic results on Retry after a failed write', async () => {
    const app = await renderDesignStep([]);
    await fillDisk(app.services.database);
    await submitDesign();
    await freeDisk(app.services.database);

    await pressAndSettle('Retry');

    expect(await loadBaseResults(app)).toEqual([false]);
  });

  it('saves one case on a double tap', async () => {
    const app = await renderResultsStep([MESHWORK]);
    fireEvent.press(screen.getByRole('button', { name: 'Save as a case' }));

    await pressAndSettle('Save as a case');

    expect(await listStoredNames(app.services.database)).toEqual([CASE_NAME]);
  });

  it('exports the saved case without saving another', async () => {
    const app = await renderResultsStep([MESHWORK]);
    await pressAndSettle('Save as a case');

    await pressAndSettle('Export PDF');

    expect(app.getPathname()).toMatch(/^\/case\/.+\/export$/);
    expect(await listStoredNames(app.services.database)).toEqual([CASE_NAME]);
  });

  it('shows a message when the case cannot be saved', async () => {
    const app = await renderResultsStep([MESHWORK]);
    await fillDisk(app.services.database);

    await pressAndSettle('Export PDF');

    expect(screen.getByText(/^The case could not be saved/)).toBeOnTheScreen();
  });

  it('saves the design once the disk has space after a failed save', async () => {
    const app = await renderResultsStep([MESHWORK]);
    await fillDisk(app.services.database);
    await pressAndSettle('Save as a case');
    await freeDisk(app.services.database);

    await pressAndSettle('Save as a case');

    expect(await listStoredNames(app.services.database)).toEqual([CASE_NAME]);
  });

  it('leaves a saved design without confirmation', async () => {
    const app = await renderResultsStep([MESHWORK]);
    await pressAndSettle('Save as a case');

    await pressAndSettle('Close');

    expect(app.getPathname()).toBe('/');
  });
});
