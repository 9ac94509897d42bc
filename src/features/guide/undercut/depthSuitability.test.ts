import { GAUGE_DEPTHS } from '../../../domain';
import { assessDepth, formatDepthInInches } from './depthSuitability';

describe('assessDepth', () => {
  it.each([
    ['premolar', 0.25, { wire: 'tip' }],
    ['premolar', 0.5, { cast: 'tip' }],
    ['premolar', 0.75, { cast: 'warning' }],
    ['molar', 0.25, { wire: 'tip' }],
    ['molar', 0.5, {}],
    ['molar', 0.75, { cast: 'warning' }],
  ] as const)('gives a %s at %d mm the severities %j', (tooth, depth, expectedSeverities) => {
    const { cast, wire } = assessDepth(tooth, depth, 'FDI');

    expect({ cast: cast.finding?.severity, wire: wire.finding?.severity }).toEqual(
      expectedSeverities,
    );
  });

  it('omits the ring clasp on a premolar', () => {
    expect(assessDepth('premolar', 0.25, 'FDI').cast.claspTypes).not.toContain('ring');
  });

  it('lists only the combination clasp under wrought wire', () => {
    expect(assessDepth('molar', 0.5, 'FDI').wire.claspTypes).toEqual(['combination']);
  });
});

describe('formatDepthInInches', () => {
  it('returns the inch sizes of the three gauges', () => {
    expect(GAUGE_DEPTHS.map(formatDepthInInches)).toEqual(['0.010 in', '0.020 in', '0.030 in']);
  });
});
