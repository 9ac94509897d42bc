import fc from 'fast-check';

import { createPdfFileName, findUnusedPdfFileName } from './pdfFiles';

describe('createPdfFileName', () => {
  it.each([
    ['Class II (mod 1)', 'Class II (mod 1).pdf'],
    ['Émile', 'Émile.pdf'],
    ['下顎 症例', '下顎 症例.pdf'],
    ['حالة ١', 'حالة ١.pdf'],
    ['🦷', '🦷.pdf'],
    ['../a/b:c', 'a b c.pdf'],
    ['<b>A & B</b>', 'b A & B b.pdf'],
    ['Exam [1]', 'Exam 1.pdf'],
    ['a\u0000\nb\ud83e', 'a b.pdf'],
    ['...', 'RPD design.pdf'],
  ])('converts %j to %j', (caseName, expected) => {
    expect(createPdfFileName(caseName)).toBe(expected);
  });

  it('keeps 60 four-byte characters', () => {
    expect(createPdfFileName('🦷'.repeat(60))).toBe(`${'🦷'.repeat(60)}.pdf`);
  });

  it('reserves space for a copy number within 255 bytes', () => {
    expect(Buffer.byteLength(createPdfFileName('🦷'.repeat(100)))).toBe(244);
  });

  it('returns a single path segment without a leading dot for any name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary-ascii', maxLength: 80 }), (caseName) => {
        expect(createPdfFileName(caseName)).toMatch(/^[^./\\][^/\\]*\.pdf$/);
      }),
      { seed: 1 },
    );
  });
});

describe('findUnusedPdfFileName', () => {
  it('keeps a name that is unused', () => {
    expect(findUnusedPdfFileName('Exam.pdf', ['Other.pdf'])).toBe('Exam.pdf');
  });

  it('appends the first unused copy number', () => {
    expect(findUnusedPdfFileName('Exam.pdf', ['Exam.pdf', 'Exam (2).pdf'])).toBe('Exam (3).pdf');
  });

  it('ignores letter case', () => {
    expect(findUnusedPdfFileName('Exam.pdf', ['EXAM.PDF'])).toBe('Exam (2).pdf');
  });

  it('matches a name in decomposed form', () => {
    expect(findUnusedPdfFileName('Émile.pdf', ['E\u0301mile.pdf'])).toBe('Émile (2).pdf');
  });
});
