import { render } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { advanceTime, fillDisk, renderApp, tapTooth } from '../helpers';
import { listControlViolations } from '../helpers/controlAudit';
import { buildDesign } from '../helpers/designBuilders';
import { AUTOSAVE_DELAY_MS, renderDesigner } from '../helpers/designer';
import { runFeatureTour } from '../helpers/featureTour';
import { listScreenInputs } from '../helpers/screenInputs';
import { createTourDriver } from '../helpers/tourDriver';

function auditScreen(): string[] {
  return listControlViolations(listScreenInputs().controls);
}

it('reports a control that has no role, no label and too little height', () => {
  render(<Pressable onPress={jest.fn()} style={{ width: 44, height: 43 }} />);

  expect(auditScreen()).toEqual([
    'pressable "" has no role',
    'pressable "" has no label',
    'pressable "" has a height of 43 points',
  ]);
});

describe('every control has a role, a label and, teeth apart, a size of 44 points', () => {
  it('on the screens, sheets and dialogs of every feature', async () => {
    const violations: string[] = [];
    const driver = createTourDriver(await renderApp(), (controls) => {
      violations.push(...listControlViolations(controls));
    });

    await runFeatureTour(driver);

    expect(violations).toEqual([]);
  });

  it.each([
    '/guide/classes',
    '/guide/clasp-choice',
    '/guide/clasps',
    '/guide/clasp/rpi',
    '/guide/glossary',
    '/case/unknown',
    '/unknown-route',
  ])('on %s', async (initialUrl) => {
    await renderApp({ disclaimerAccepted: true, initialUrl });

    expect(auditScreen()).toEqual([]);
  });

  it('after a failed save', async () => {
    const { services } = await renderDesigner(buildDesign({ missing: [36] }));
    await fillDisk(services.database);

    await tapTooth(46);
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(auditScreen()).toEqual([]);
  });
});
