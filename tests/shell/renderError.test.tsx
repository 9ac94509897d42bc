import { fireEventAsync, screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { createDesign, getTooth, updateTeeth } from '../../src/domain';
import { useCaseDraft } from '../../src/features/cases/drafts/useCaseDraft';
import { Button, LoadingState, SwitchRow } from '../../src/ui';
import {
  allowConsoleError,
  createTestServices,
  pressButton,
  renderApp,
  type RenderedApp,
} from '../helpers';
import { fillDisk } from '../helpers/databaseFaults';

function ThrowingEditor(): ReactElement {
  const draft = useCaseDraft(useLocalSearchParams<{ caseId: string }>().caseId);
  const [shouldThrow, setShouldThrow] = useState(false);
  if (shouldThrow) throw new Error('Injected render error');
  if (draft.status !== 'ready') return <LoadingState label="Loading" />;

  const { design } = draft.dentalCase;
  return (
    <>
      <SwitchRow
        label="Tooth missing"
        checked={getTooth(design.dentition, 3).missing}
        onChange={(missing) =>
          draft.updateDesign({
            ...design,
            dentition: updateTeeth(design.dentition, [3], { missing }),
          })
        }
      />
      <Button label="Throw" onPress={() => setShouldThrow(true)} />
    </>
  );
}

function renderThrowingEditor(route = 'editor'): Promise<RenderedApp> {
  allowConsoleError(/Injected render error/);
  return renderApp({
    disclaimerAccepted: true,
    cases: [{ name: 'Seminar 4', design: createDesign('maxillary') }],
    extraRoutes: { [route]: ThrowingEditor },
    initialUrl: ([caseId]) => `/editor?caseId=${caseId}`,
  });
}

describe('render error', () => {
  it('replaces the screen with a message', async () => {
    await renderThrowingEditor();

    await pressButton('Throw');

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it.each(['editor', '(tabs)/editor'])('links from route %s to the Cases tab', async (route) => {
    const app = await renderThrowingEditor(route);
    await pressButton('Throw');

    await pressButton('Go to Cases');

    expect(app.getPathname()).toBe('/');
  });

  it('offers Restart when a root provider throws', async () => {
    allowConsoleError(/Injected render error/);
    const services = Object.defineProperty(createTestServices(), 'clock', {
      get() {
        throw new Error('Injected render error');
      },
    });

    await renderApp({ services });

    expect(screen.getByRole('button', { name: 'Restart' })).toBeOnTheScreen();
  });

  it('keeps a draft that could not be saved', async () => {
    const app = await renderThrowingEditor();
    await fillDisk(app.services.database);
    await fireEventAsync.press(await screen.findByRole('switch', { name: 'Tooth missing' }));
    await pressButton('Throw');

    await pressButton('Retry');

    expect(screen.getByRole('switch', { name: 'Tooth missing' })).toBeChecked();
  });
});
