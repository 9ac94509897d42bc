import { getArchPoint, getToothFrame, getToothPoint } from './archCoordinates';
import { ARCHES } from './teeth';

it("puts the patient's right on the viewer's left", () => {
  expect(getToothFrame('maxillary', 1).center.x).toBeLessThan(0);
});

it('puts maxillary molars below the incisors', () => {
  expect(getToothFrame('maxillary', 3).center.y).toBeGreaterThan(20);
});

it('puts mandibular molars above the incisors', () => {
  expect(getToothFrame('mandibular', 3).center.y).toBeLessThan(-20);
});

describe.each(ARCHES)('%s arch', (arch) => {
  it.each([0, 10, 30, 60])('advances 1 mm for 1 mm of arc length at %i mm', (arcLength) => {
    const start = getArchPoint(arch, arcLength, 0);
    const end = getArchPoint(arch, arcLength + 1, 0);

    expect(Math.hypot(end.x - start.x, end.y - start.y)).toBeCloseTo(1, 2);
  });

  it('sets neighbouring crowns in contact', () => {
    const distalContact = getToothPoint(arch, 13, 1, 0);
    const mesialContact = getToothPoint(arch, 14, -1, 0);

    expect(
      Math.hypot(distalContact.x - mesialContact.x, distalContact.y - mesialContact.y),
    ).toBeLessThan(0.1);
  });
});
