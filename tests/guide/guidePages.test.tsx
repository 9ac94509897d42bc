import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import type { Notation } from '../../src/domain';
import { advanceTime, recordAnnouncements, renderApp, selectOption } from '../helpers';

const ANIMATION_DURATION_MS = 400;

function renderPage(path: string, notation: Notation = 'FDI') {
  return renderApp({ disclaimerAccepted: true, notation, initialUrl: `/guide/${path}` });
}

async function enableIndirectRetainer() {
  await fireEventAsync.press(screen.getByRole('switch', { name: 'Indirect retainer' }));
}

async function dragSaddle(translationY: number) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('saddle-drag'), [
      { translationY: 0 },
      { translationY: 0 },
      { translationY },
    ]);
  });
  await advanceTime(ANIMATION_DURATION_MS);
}

describe('Kennedy classes', () => {
  it('shows the example of the selected class', async () => {
    await renderPage('classes');

    await selectOption('Class III');

    expect(screen.getByText('Class III, 0 modifications')).toBeOnTheScreen();
  });

  it('writes tooth numbers in the notation from Settings', async () => {
    await renderPage('classes', 'Palmer');

    expect(screen.getByText(/The space at UR5 is the modification/)).toBeOnTheScreen();
  });
});

describe('Where to put clasps', () => {
  it('names the clasped teeth of the selected class', async () => {
    await renderPage('clasp-placement');

    await selectOption('Class II');

    expect(screen.getByText('Clasps on 47, 46 and 35')).toBeOnTheScreen();
  });
});

describe('Choosing a clasp', () => {
  it('draws the choices for the selected kind of space', async () => {
    await renderPage('clasp-choice');

    await selectOption('Bounded space');

    expect(screen.getByRole('img', { name: 'Ring on 37' })).toBeOnTheScreen();
  });
});

describe('Minor connectors and meshwork', () => {
  it('marks both minor connectors and the meshwork', async () => {
    await renderPage('minor-connectors');

    expect(screen.getAllByText(/minor connector on 35$|^Meshwork over 36$/)).toHaveLength(3);
  });
});

describe('Learn more', () => {
  it('states the fix of the worked example', async () => {
    await renderPage('rule/indirect-retainer-missing');

    expect(screen.getByText('Add an indirect retainer on 43 and 33.')).toBeOnTheScreen();
  });

  it('switches a whole-arch example to its corrected design', async () => {
    await renderPage('rule/indirect-retainer-missing');

    await selectOption('After');

    expect(screen.getByRole('img', { name: 'The example after the fix' })).toBeOnTheScreen();
  });
});

describe('Glossary', () => {
  it('shows the no-results state', async () => {
    await renderPage('glossary');

    await fireEventAsync.changeText(screen.getByLabelText('Search terms'), 'veneer');

    expect(screen.getByText('No matching terms')).toBeOnTheScreen();
  });
});

describe('Fulcrum line', () => {
  it('rotates the denture when the saddle is dragged up', async () => {
    await renderPage('fulcrum-line');

    await dragSaddle(-60);

    expect(getAnimatedStyle(screen.getByTestId('denture'))).toMatchObject({
      transform: [{ rotate: '-8deg' }],
    });
  });

  it('keeps the denture seated when the saddle is dragged down', async () => {
    await renderPage('fulcrum-line');

    await dragSaddle(60);

    expect(screen.getByText('The denture is seated')).toBeOnTheScreen();
  });

  it('holds the saddle down with an indirect retainer', async () => {
    await renderPage('fulcrum-line');
    await enableIndirectRetainer();

    await dragSaddle(-60);

    expect(screen.getByText('The saddle stays down')).toBeOnTheScreen();
  });

  it('pulls the clasp off with an indirect retainer and a long drag', async () => {
    await renderPage('fulcrum-line');
    await enableIndirectRetainer();

    await dragSaddle(-400);

    expect(screen.getByText('The clasp has to come off')).toBeOnTheScreen();
  });

  it('announces the outcome of a pull selected without dragging', async () => {
    await renderPage('fulcrum-line');

    const announcements = await recordAnnouncements(() => selectOption('Soft pull'));

    expect(announcements).toEqual([expect.stringContaining('The saddle lifts.')]);
  });

  it('names the teeth of the indirect retainer under the occlusal chart', async () => {
    await renderPage('fulcrum-line');

    await enableIndirectRetainer();

    expect(screen.getByText(/The rests on 43 and 33, in front of it/)).toBeOnTheScreen();
  });
});

describe('Undercut', () => {
  it('draws wrought wire in a depth that is too great for a cast arm', async () => {
    await renderPage('undercut');

    await selectOption('0.50 mm, 0.020 in');

    expect(screen.getByRole('img', { name: /a wrought wire in 0.50 mm/ })).toBeOnTheScreen();
  });

  it('accepts both kinds of arm in 0.50 mm on a molar', async () => {
    await renderPage('undercut');
    await selectOption('0.50 mm, 0.020 in');

    await selectOption('Molar 37');

    expect(screen.getAllByText('Suits this depth')).toHaveLength(2);
  });

  it("shows the check's reason for a depth that it warns about", async () => {
    await renderPage('undercut');

    await selectOption('0.75 mm, 0.030 in');

    expect(screen.getByText(/Flexing out of 0.75 mm strains 35/)).toBeOnTheScreen();
  });
});
