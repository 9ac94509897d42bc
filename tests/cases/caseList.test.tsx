import { fireEventAsync, screen } from '@testing-library/react-native';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';

import {
  buildCase,
  changeAppState,
  countQueries,
  createTestServices,
  getListedNames,
  pressButton,
  renderApp,
  renderCaseList,
  storeNumberedCases,
} from '../helpers';
import { buildDesign } from '../helpers/designBuilders';

const UNUSUAL_NAME_SEARCHES = [
  ['<b>A & B</b>', '<b>a &'],
  ['../a/b:c', '../a'],
  ['Émile', ' EMILE '],
  ['下顎 症例', '症例'],
  ['حالة ١', 'حالة'],
  ['🦷', '🦷'],
];

function typeQuery(query: string): Promise<void> {
  return fireEventAsync.changeText(screen.getByLabelText('Search cases'), query);
}

async function countLaunchQueries(caseCount: number): Promise<number> {
  const services = createTestServices();
  await storeNumberedCases(services.database, caseCount);
  const queryCount = await countQueries(services.database, () =>
    renderApp({ services, disclaimerAccepted: true }),
  );
  await screen.unmountAsync();
  return queryCount;
}

describe('Cases list', () => {
  it('shows the name, Kennedy label, arch and date of a case', async () => {
    const design = buildDesign({ missing: [36, 37, 45] });
    const createdAt = Date.parse('2020-03-04T12:00');

    await renderApp({ disclaimerAccepted: true, cases: [{ name: 'Exam', design, createdAt }] });

    expect(
      screen.getByRole('button', {
        name: 'Exam, Class II, modification 1, Mandibular · 4 Mar 2020',
      }),
    ).toBeOnTheScreen();
  });

  it('opens the Designer of a tapped case', async () => {
    const app = await renderCaseList('Exam', 'Seminar');

    await pressButton(/^Seminar,/);

    expect(app.getPathname()).toBe(`/case/${app.caseIds[1]}`);
  });

  it('changes "Today" to "Yesterday" when the app resumes on the next day', async () => {
    const app = await renderApp({
      disclaimerAccepted: true,
      cases: [buildCase({ createdAt: Date.now() })],
    });
    app.services.clock.shiftWallTime(startOfTomorrow().getTime() - Date.now());

    await changeAppState('active');

    expect(screen.getByText('Mandibular · Yesterday')).toBeOnTheScreen();
  });

  it('runs as many queries for 500 cases as for 5', async () => {
    expect(await countLaunchQueries(500)).toBe(await countLaunchQueries(5));
  });
});

describe('search', () => {
  it.each(UNUSUAL_NAME_SEARCHES)('finds only the stored name %s by "%s"', async (name, query) => {
    await renderCaseList(name, 'Seminar');

    await typeQuery(query);

    expect(getListedNames()).toEqual([name]);
  });

  it('shows the no-results state when no case matches', async () => {
    await renderCaseList('Exam');

    await typeQuery('%');

    expect(screen.getByRole('heading', { name: 'No matching cases' })).toBeOnTheScreen();
  });

  it('lists every case again after "Show all cases"', async () => {
    await renderCaseList('Exam', 'Seminar');
    await typeQuery('%');

    await pressButton('Show all cases');

    expect(getListedNames()).toEqual(['Exam', 'Seminar']);
  });
});
