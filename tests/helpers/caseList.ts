import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton } from './controls';
import { advanceTime } from './deviceEvents';
import { renderApp, type RenderedApp } from './renderApp';
import { buildCase, storeNumberedCases } from './storedCases';
import { createTestServices } from './testServices';

const MENU_LABEL_PREFIX = 'Options for ';

/** Renders the Cases tab with one stored case for each name, listed in the given order. */
export function renderCaseList(...names: string[]): Promise<RenderedApp> {
  const cases = names.map((name, index) => buildCase({ name, createdAt: names.length - index }));
  return renderApp({ disclaimerAccepted: true, cases });
}

export async function renderNumberedCases(caseCount: number): Promise<RenderedApp> {
  const services = createTestServices();
  await storeNumberedCases(services.database, caseCount);
  return renderApp({ services, disclaimerAccepted: true });
}

/** Sorts the names, because FlashList recycles cells and so does not render them in list order. */
export function getListedNames(): string[] {
  return screen
    .queryAllByLabelText(MENU_LABEL_PREFIX, { exact: false })
    .map(({ props }) => props.accessibilityLabel.slice(MENU_LABEL_PREFIX.length))
    .sort();
}

export async function selectCaseAction(caseName: string, action: string): Promise<void> {
  await pressButton(MENU_LABEL_PREFIX + caseName);
  await pressButton(action);
}

export function typeCaseName(name: string): Promise<void> {
  return fireEventAsync.changeText(screen.getByLabelText('Case name'), name);
}

export async function swipeCase(
  caseId: string,
  translationX: number,
  finalState: State = State.END,
): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${caseId}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: finalState, translationX, velocityX: 0 },
    ]),
  );
  await advanceTime(0);
}
