import { fireEventAsync, screen } from '@testing-library/react-native';

import { openPracticeTab, pressAndSettle, pressSystemBack } from '../helpers';
import {
  applyPlacements,
  classifyCase,
  renderDesignStep,
  startDesignCase,
  submitDesign,
} from '../helpers/designCaseActions';
import { DESIGN_CASE_SEED, MESHWORK, MODEL_PLACEMENTS } from '../helpers/designCaseFixtures';

function queryMeshworkTooth() {
  return screen.queryByRole('button', { name: /^36, .*Meshwork/ });
}

describe('Design a Case', () => {
  it('gives full marks to a whole attempt from a fresh install', async () => {
    await openPracticeTab(DESIGN_CASE_SEED);
    await pressAndSettle('Design a Case');
    await pressAndSettle('Start');
    await classifyCase('Class I');
    await applyPlacements(MODEL_PLACEMENTS);

    await submitDesign();

    expect(screen.getByLabelText('Score: 12 of 12')).toBeOnTheScreen();
  });

  it('shows the clinical notes', async () => {
    await startDesignCase();

    expect(screen.getByText('Shallow buccal vestibule')).toBeOnTheScreen();
  });

  it('lists the undercuts as text', async () => {
    await startDesignCase();

    expect(screen.getAllByText('Mesiobuccal')).toHaveLength(2);
  });

  it('asks only for the modifications of a requested class', async () => {
    await startDesignCase('Class II');

    expect(screen.getByRole('heading', { name: 'How many modifications?' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('leaves classification unmarked when Class IV was requested', async () => {
    await startDesignCase('Class IV');
    await pressAndSettle('Continue to design');

    await submitDesign();

    expect(screen.getByLabelText('Score: 0 of 10')).toBeOnTheScreen();
  });

  it('ignores the second tap of a double tap that opens the next step', async () => {
    await startDesignCase('Class IV');
    await fireEventAsync.press(screen.getByRole('button', { name: 'Continue to design' }));

    await fireEventAsync.press(screen.getByRole('button', { name: 'Submit design' }));

    expect(screen.queryByText('Submit for marking?')).toBeNull();
  });

  it('undoes a placement', async () => {
    await renderDesignStep([MESHWORK]);

    await pressAndSettle('Undo');

    expect(queryMeshworkTooth()).toBeNull();
  });

  it('redoes an undone placement', async () => {
    await renderDesignStep([MESHWORK]);
    await pressAndSettle('Undo');

    await pressAndSettle('Redo');

    expect(queryMeshworkTooth()).toBeOnTheScreen();
  });

  it('keeps the design while the class is changed', async () => {
    await renderDesignStep([MESHWORK]);
    await pressAndSettle('Change class');

    await classifyCase('Class II');

    expect(screen.getByText('Class II, 0 modifications')).toBeOnTheScreen();
    expect(queryMeshworkTooth()).toBeOnTheScreen();
  });

  it('returns to the design when the submission is cancelled', async () => {
    await renderDesignStep([MESHWORK]);
    await pressAndSettle('Submit design');

    await pressAndSettle('Keep designing');

    expect(queryMeshworkTooth()).toBeOnTheScreen();
  });

  it('requests confirmation before leaving a design', async () => {
    await renderDesignStep([MESHWORK]);

    await pressSystemBack();

    expect(await screen.findByText('Leave this case?')).toBeOnTheScreen();
  });

  it('leaves a blank chart without confirmation', async () => {
    const app = await renderDesignStep([]);

    await pressAndSettle('Close');

    expect(app.getPathname()).toBe('/');
  });
});
