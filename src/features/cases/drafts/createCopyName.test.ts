import { createCopyName } from './createCopyName';

describe('createCopyName', () => {
  it('appends "copy"', () => {
    expect(createCopyName('Seminar', ['Seminar'])).toBe('Seminar copy');
  });

  it('takes the first unused number', () => {
    expect(createCopyName('Seminar', ['Seminar copy', 'Seminar copy 2'])).toBe('Seminar copy 3');
  });

  it('numbers the copy of a copy', () => {
    expect(createCopyName('Seminar copy', ['Seminar copy'])).toBe('Seminar copy 2');
  });

  it('truncates a long name to 60 characters with its suffix', () => {
    expect(createCopyName('a'.repeat(60), [])).toBe(`${'a'.repeat(55)} copy`);
  });

  it('does not split a surrogate pair', () => {
    expect(createCopyName('🦷'.repeat(60), [])).toBe(`${'🦷'.repeat(55)} copy`);
  });
});
