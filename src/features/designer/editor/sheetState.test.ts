import {
  buildBlankDesign,
  buildComponent,
  buildDesign,
  parseFdiNumber,
} from '../../../../tests/helpers/designBuilders';
import { createComponentSheet, resolveSheet } from './sheetState';

describe('resolveSheet', () => {
  it('selects the clasp that replaced the selected one', () => {
    const sheet = createComponentSheet(buildComponent('clasp', 'rpi', 35));
    expect(resolveSheet(sheet, buildDesign({ missing: [36] }))).toMatchObject({
      component: { detail: 'akers' },
    });
  });

  it('selects the major connector that replaced the selected one', () => {
    const sheet = createComponentSheet(buildComponent('majorConnector', 'lingualPlate'));
    expect(resolveSheet(sheet, buildDesign({ missing: [36] }))).toMatchObject({
      component: { detail: 'lingualBar' },
    });
  });

  it('returns null when the selected component no longer exists', () => {
    const sheet = createComponentSheet(buildComponent('clasp', 'akers', 35));
    expect(resolveSheet(sheet, buildBlankDesign({ missing: [36] }))).toBeNull();
  });

  it('returns null when the surveyed tooth is missing', () => {
    const sheet = { type: 'undercut', position: parseFdiNumber(36) } as const;
    expect(resolveSheet(sheet, buildBlankDesign({ missing: [36] }))).toBeNull();
  });
});
