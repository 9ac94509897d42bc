import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { createContext, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, pressSystemBack } from '../../../tests/helpers/deviceEvents';
import { Text } from '../Text';
import { OverlayProvider } from './OverlayProvider';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';

const TRANSITION_TIMEOUT_MS = 300;

function OptionsSheet(props: Partial<SheetProps>): ReactElement {
  return (
    <Sheet visible title="Options" onClose={jest.fn()} {...props}>
      <Text>{props.children}</Text>
    </Sheet>
  );
}

function SiblingSheets({ openTitle }: { openTitle: string }): ReactElement[] {
  return ['Options', 'Rename'].map((title) => (
    <OptionsSheet key={title} title={title} visible={title === openTitle} />
  ));
}

function renderWithOverlays(element: ReactElement): void {
  render(element, { wrapper: OverlayProvider });
}

async function dragSheet(translationY: number): Promise<void> {
  fireGestureHandler(getByGestureTestId('sheet-drag'), [
    { state: State.ACTIVE, translationY },
    { state: State.END, translationY, velocityY: 0 },
  ]);
  await advanceTime(TRANSITION_TIMEOUT_MS);
}

beforeEach(() => jest.useFakeTimers());

describe('Sheet', () => {
  it.each([
    ['Close', () => fireEventAsync.press(screen.getByRole('button', { name: 'Close' }))],
    ['a tap outside', () => fireEventAsync.press(screen.getByTestId('scrim', { hidden: true }))],
    ['system back', pressSystemBack],
    ['a 120-point drag', () => dragSheet(120)],
  ])('calls onClose on %s', async (_name, dismissSheet) => {
    const onClose = jest.fn();
    renderWithOverlays(<OptionsSheet onClose={onClose} />);
    await advanceTime(TRANSITION_TIMEOUT_MS);

    await dismissSheet();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('stays open after a 20-point drag', async () => {
    const onClose = jest.fn();
    renderWithOverlays(<OptionsSheet onClose={onClose} />);

    await dragSheet(20);

    expect(onClose).not.toHaveBeenCalled();
  });

  it('gives its children the contexts of its parent', () => {
    const NameContext = createContext('default');

    renderWithOverlays(
      <NameContext value="Seminar 4">
        <OptionsSheet>
          <NameContext.Consumer>{(name) => name}</NameContext.Consumer>
        </OptionsSheet>
      </NameContext>,
    );

    expect(screen.getByText('Seminar 4')).toBeOnTheScreen();
  });

  it('keeps its last content during the exit transition', () => {
    renderWithOverlays(<OptionsSheet>Seminar 4</OptionsSheet>);

    screen.rerender(<OptionsSheet visible={false} />);

    expect(screen.getByText('Seminar 4', { hidden: true })).toBeOnTheScreen();
  });

  it('presents one Modal while a sibling sheet replaces it', () => {
    renderWithOverlays(<SiblingSheets openTitle="Options" />);

    screen.rerender(<SiblingSheets openTitle="Rename" />);

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('presents a sibling sheet after the exit transition', async () => {
    renderWithOverlays(<SiblingSheets openTitle="Options" />);

    screen.rerender(<SiblingSheets openTitle="Rename" />);

    expect(await screen.findByRole('heading', { name: 'Rename' })).toBeOnTheScreen();
  });
});
