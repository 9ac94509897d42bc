import { fireEventAsync, screen } from '@testing-library/react-native';

import { generateReviewRound, RULE_IDS, RULE_TABLE } from '../../src/domain';
import { RULE_PAGES } from '../../src/features/guide/content/rulePages';
import { TOPIC_IDS, TOPIC_TABLE } from '../../src/features/guide/content/topicTable';
import {
  findSeededRound,
  pressAndSettle,
  pressButton,
  renderApp,
  renderPractice,
} from '../helpers';

function renderGuide(path = '') {
  return renderApp({ disclaimerAccepted: true, initialUrl: `/guide${path}` });
}

describe('guide routes', () => {
  it.each(TOPIC_IDS)('opens the topic %s from the index', async (topicId) => {
    await renderGuide();
    const { title } = TOPIC_TABLE[topicId];

    await pressButton(title);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it.each(RULE_IDS)('links the rule %s to a guide page that exists', async (ruleId) => {
    await renderGuide(`/rule/${ruleId}`);

    expect(screen.getByRole('heading', { name: RULE_TABLE[ruleId].title })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: RULE_PAGES[ruleId].title })).toBeOnTheScreen();
  });

  it.each([
    ['/rests', 'Cingulum rest', 'Cingulum rest on 23'],
    ['/clasps', 'Ring', 'Ring on 37'],
    ['/major-connectors', 'Horseshoe', 'Horseshoe'],
  ])('opens a drawn component from %s', async (path, buttonName, expectedImageName) => {
    await renderGuide(path);

    await pressButton(buttonName);

    expect(screen.getByRole('img', { name: expectedImageName })).toBeOnTheScreen();
  });

  it.each(['/unknown', '/rule/constructor', '/clasp/mesial', '/rest/rpi', '/connector/rpi'])(
    'shows the not-found state for %s',
    async (path) => {
      await renderGuide(path);

      expect(screen.getByRole('heading', { name: 'Page not found' })).toBeOnTheScreen();
    },
  );

  it('opens the index from the not-found state', async () => {
    const app = await renderGuide('/unknown');

    await pressButton('Open the contents');

    expect(app.getPathname()).toBe('/guide');
  });
});

describe('Back', () => {
  it('returns to the feedback of a round in progress', async () => {
    const { seed } = findSeededRound(
      generateReviewRound,
      ([first]) => first.correctAnswer === 'return',
    );
    await renderPractice('approve-or-return', { seed });
    await pressAndSettle('Return');
    await pressAndSettle('Learn more');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
  });

  it('returns to the previous page after a link to a page already in the stack', async () => {
    const app = await renderGuide('/classes');
    await pressButton('Applegate’s rules');
    await pressButton('Kennedy classes');

    await pressButton('Back');

    expect(app.getPathname()).toBe('/guide/applegate');
  });

  it('returns to the index after a double tap on a topic', async () => {
    const app = await renderGuide();
    const button = screen.getByRole('button', { name: 'Glossary' });
    await fireEventAsync.press(button);
    await fireEventAsync.press(button);

    await pressButton('Back');

    expect(app.getPathname()).toBe('/guide');
  });
});
