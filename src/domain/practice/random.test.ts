import { pickElement, pickWeighted, sampleUntilAccepted, shuffleElements } from './random';

describe('pickElement', () => {
  it.each([
    [0, 'first'],
    [0.999, 'last'],
  ])('maps the random value %d to the %s element', (randomValue, expected) => {
    expect(pickElement(() => randomValue, ['first', 'middle', 'last'])).toBe(expected);
  });
});

describe('pickWeighted', () => {
  it.each([
    [0.74, 'frequent'],
    [0.75, 'rare'],
  ])('maps the random value %d to the %s option', (randomValue, expected) => {
    const options = [
      { value: 'frequent', weight: 3 },
      { value: 'rare', weight: 1 },
    ];

    expect(pickWeighted(() => randomValue, options)).toBe(expected);
  });
});

describe('shuffleElements', () => {
  it('reorders a copy of its input', () => {
    expect(shuffleElements(() => 0, Object.freeze([1, 2, 3]))).toEqual([2, 3, 1]);
  });
});

describe('sampleUntilAccepted', () => {
  it('returns the first candidate that is not null', () => {
    const generateCandidate = jest.fn().mockReturnValueOnce(null).mockReturnValueOnce(0);

    expect(sampleUntilAccepted(generateCandidate)).toBe(0);
  });

  it('throws when no candidate is ever accepted', () => {
    expect(() => sampleUntilAccepted(() => null)).toThrow('returned null in all 10000 attempts');
  });
});
