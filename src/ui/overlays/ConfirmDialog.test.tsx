import { fireEventAsync, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Modal, Platform } from 'react-native';

import { pressSystemBack } from '../../../tests/helpers/deviceEvents';
import { Button } from '../Button';
import { useConfirm } from './overlayContext';
import { OverlayProvider } from './OverlayProvider';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';

const CONFIRMATION = { title: 'Delete?', message: 'This is permanent.', confirmLabel: 'Confirm' };

function DeleteButton({ onAnswer }: { onAnswer?: (isConfirmed: boolean) => void }): ReactElement {
  const requestConfirmation = useConfirm();
  return (
    <Button label="Delete" onPress={() => void requestConfirmation(CONFIRMATION).then(onAnswer)} />
  );
}

function OptionsSheet(props: Partial<SheetProps>): ReactElement {
  return (
    <Sheet visible title="Options" onClose={jest.fn()} {...props}>
      <DeleteButton />
    </Sheet>
  );
}

async function pressButton(name: string): Promise<void> {
  await fireEventAsync.press(screen.getByLabelText(name, { hidden: true }));
}

async function openDialog(element: ReactElement): Promise<void> {
  render(element, { wrapper: OverlayProvider });
  await pressButton('Delete');
}

beforeEach(() => jest.useFakeTimers());

describe('useConfirm', () => {
  it.each([
    [true, 'Confirm'],
    [false, 'Cancel'],
  ])('resolves to %s on %s', async (expectedAnswer, buttonName) => {
    const onAnswer = jest.fn();
    await openDialog(<DeleteButton onAnswer={onAnswer} />);

    await pressButton(buttonName);

    expect(onAnswer.mock.calls).toEqual([[expectedAnswer]]);
  });

  it('confirms only the last of two overlapping requests', async () => {
    const onAnswer = jest.fn();
    await openDialog(<DeleteButton onAnswer={onAnswer} />);
    await pressButton('Delete');

    await pressButton('Confirm');

    expect(onAnswer.mock.calls).toEqual([[false], [true]]);
  });

  if (Platform.OS === 'android') {
    it('resolves to false on the back button', async () => {
      const onAnswer = jest.fn();
      await openDialog(<DeleteButton onAnswer={onAnswer} />);

      await pressSystemBack();

      expect(onAnswer.mock.calls).toEqual([[false]]);
    });
  }

  it('hides the content behind the dialog from screen readers', async () => {
    await openDialog(<DeleteButton />);

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });
});

describe('useConfirm in a sheet', () => {
  it('presents no second Modal', async () => {
    await openDialog(<OptionsSheet />);

    expect(screen.getByRole('heading', { name: 'Delete?' })).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('closes only the dialog on system back', async () => {
    const onClose = jest.fn();
    await openDialog(<OptionsSheet onClose={onClose} />);

    await pressSystemBack();

    expect(screen.queryByRole('heading', { name: 'Delete?' })).toBeNull();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('shows the dialog after the sheet has closed', async () => {
    await openDialog(<OptionsSheet />);

    screen.rerender(<OptionsSheet visible={false} />);

    expect(await screen.findByRole('heading', { name: 'Delete?' })).toBeOnTheScreen();
  });
});
