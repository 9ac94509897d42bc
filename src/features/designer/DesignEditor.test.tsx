import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { longPressTooth, pressControl, renderApp, tapTooth } from '../../../tests/helpers';
import { buildBlankDesign } from '../../../tests/helpers/designBuilders';
import { getToothState } from '../../../tests/helpers/designer';
import { DesignEditor } from './DesignEditor';

function UnsavedEditor() {
  const [design, setDesign] = useState(() =>
    buildBlankDesign({ missing: [36, 37, 46, 47], undercuts: { 35: 'MB' } }),
  );
  return (
    <DesignEditor value={design} onChange={setDesign} header={null} panel={null} footer={null} />
  );
}

function renderUnsavedEditor() {
  return renderApp({
    disclaimerAccepted: true,
    extraRoutes: { editor: UnsavedEditor },
    initialUrl: '/editor',
  });
}

describe('DesignEditor', () => {
  it('edits the framework without showing the fulcrum line', async () => {
    await renderUnsavedEditor();
    await tapTooth(35, 'mesial');
    expect(getToothState(35)).toBe(
      'present, Mesiobuccal undercut, 0.25 mm, Mesial rest, Mesial minor connector',
    );
  });

  it('does not open the undercut editor on a long press', async () => {
    await renderUnsavedEditor();
    await longPressTooth(35);

    expect(screen.getByText('There is no component here to edit.')).toBeOnTheScreen();
  });

  it('does not offer the Teeth tool', async () => {
    await renderUnsavedEditor();
    expect(screen.queryByRole('radio', { name: 'Teeth' })).toBeNull();
  });

  it('offers the variants of a component without judging them', async () => {
    await renderUnsavedEditor();
    await pressControl('radio', 'Clasp');
    await tapTooth(35);
    await longPressTooth(35, 'buccal');
    expect(screen.getByRole('radio', { name: 'RPI' })).toBeOnTheScreen();
    expect(screen.queryByText(/Best choice|Acceptable|Not suitable/)).toBeNull();
  });
});
