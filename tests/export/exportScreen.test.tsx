import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { Design, Notation } from '../../src/domain';
import { pressButton, renderApp } from '../helpers';
import { CROWDED_DESIGN, USUAL_DESIGN } from '../helpers/exportCases';

async function renderExportScreen(design: Design = USUAL_DESIGN, notation?: Notation) {
  const { services } = await renderApp({
    disclaimerAccepted: true,
    notation,
    cases: [{ name: 'Seminar', design }],
    initialUrl: ([caseId]) => `/case/${caseId}/export`,
  });
  await screen.findByLabelText('PDF preview');
  return services;
}

describe('preview', () => {
  it('shows the document that is printed', async () => {
    const { pdf } = await renderExportScreen();

    await pressButton('Share');

    expect(pdf.requests).toEqual([
      {
        html: screen.getByLabelText('PDF preview').props.children,
        caseName: 'Seminar',
        pageSize: { width: 595, height: 842 },
      },
    ]);
  });

  it('uses the notation from Settings', async () => {
    await renderExportScreen(USUAL_DESIGN, 'Palmer');

    expect(screen.getByLabelText('PDF preview')).toHaveTextContent(/space at UL5–UL7/);
  });

  it('states the page count', async () => {
    await renderExportScreen(CROWDED_DESIGN);

    expect(screen.getByText(/^2 pages/)).toBeOnTheScreen();
  });

  it('reports an unknown case ID', async () => {
    await renderApp({ disclaimerAccepted: true, initialUrl: '/case/unknown/export' });

    expect(await screen.findByText('Case not found')).toBeOnTheScreen();
  });
});

describe('Share', () => {
  it('anchors the share sheet to the button', async () => {
    const { sharing } = await renderExportScreen();
    jest
      .mocked(View.prototype.measureInWindow)
      .mockImplementationOnce((handleMeasurement) => handleMeasurement(420, 1100, 300, 52));

    await pressButton('Share');

    expect(sharing.requests[0].anchor).toEqual({ x: 420, y: 1100, width: 300, height: 52 });
  });

  it('shows no message after the share sheet is dismissed', async () => {
    await renderExportScreen();

    await pressButton('Share');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('opens no share sheet after the user has left the screen', async () => {
    const { pdf, sharing } = await renderExportScreen();
    const resumeCalls = pdf.suspendCalls();
    await pressButton('Share');
    await pressButton('Back');

    await act(async () => resumeCalls());

    expect(sharing.requests).toEqual([]);
  });
});

describe('Save to files', () => {
  it('confirms the name of the saved file', async () => {
    await renderExportScreen();

    await pressButton('Save to files');

    expect(await screen.findByRole('alert')).toHaveTextContent('Saved as Seminar.pdf');
  });

  it('shows no message after the picker is cancelled', async () => {
    const { files } = await renderExportScreen();
    files.isPickerCancelled = true;

    await pressButton('Save to files');

    expect(files.requests).toHaveLength(1);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a pending export', () => {
  it('marks its button as busy', async () => {
    const { pdf } = await renderExportScreen();
    pdf.suspendCalls();

    await pressButton('Share');

    expect(screen.getByRole('button', { name: 'Share' })).toBeBusy();
  });

  it('disables the other button', async () => {
    const { pdf } = await renderExportScreen();
    pdf.suspendCalls();

    await pressButton('Share');

    expect(screen.getByRole('button', { name: 'Save to files' })).toBeDisabled();
  });

  it.each([
    ['Share', 'Share'],
    ['Save to files', 'Save to files'],
    ['Share', 'Save to files'],
  ])('starts once when %s and %s are pressed before a render', async (...names) => {
    const { pdf } = await renderExportScreen();
    const buttons = names.map((name) => screen.getByRole('button', { name }));

    await act(async () => buttons.forEach((button) => fireEvent.press(button)));

    expect(pdf.requests).toHaveLength(1);
  });
});

describe('a failed export', () => {
  it.each([
    ['pdf', 'Share', 'The PDF could not be created. Free some storage, then retry.'],
    ['sharing', 'Share', 'The PDF could not be shared.'],
    ['files', 'Save to files', 'The PDF could not be saved. Try another folder.'],
  ] as const)('reports an error of the %s service', async (service, button, expectedMessage) => {
    const services = await renderExportScreen();
    services[service].failNextCall();

    await pressButton(button);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('reports a timeout', async () => {
    const { pdf } = await renderExportScreen();
    pdf.failNextCall({ reason: 'timeout' });

    await pressButton('Share');

    expect(screen.getByRole('alert')).toHaveTextContent('Creating the PDF took too long.');
  });

  it.each([
    ['Share', 'sharing'],
    ['Save to files', 'files'],
  ] as const)('repeats %s on Retry', async (button, service) => {
    const services = await renderExportScreen();
    services.pdf.failNextCall();
    await pressButton(button);

    await pressButton('Retry');

    expect(services[service].requests).toHaveLength(1);
  });

  it('removes the error after a successful Retry', async () => {
    const { pdf } = await renderExportScreen();
    pdf.failNextCall();
    await pressButton('Share');

    await pressButton('Retry');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
