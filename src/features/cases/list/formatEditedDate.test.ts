import { formatEditedDate } from './formatEditedDate';

const TODAY_MS = Date.parse('2027-01-10T15:00');

describe('formatEditedDate on 10 January 2027', () => {
  it.each([
    ['2027-01-10T00:05', 'Today, 00:05'],
    ['2027-01-09T23:59', 'Yesterday'],
    ['2027-01-06T12:00', '6 Jan'],
    ['2026-12-18T12:00', '18 Dec 2026'],
    ['2027-01-11T12:00', '11 Jan'],
  ])('formats %s as "%s"', (editedAt, expectedText) => {
    expect(formatEditedDate(Date.parse(editedAt), TODAY_MS)).toBe(expectedText);
  });
});
