import { renderHook } from '@testing-library/react-native';

import { recordAnnouncements } from '../../tests/helpers/announcements';
import { useAnnouncement } from './useAnnouncement';

beforeEach(() => jest.useFakeTimers());

describe('useAnnouncement', () => {
  it('announces a changed message', async () => {
    const { rerender } = renderHook(useAnnouncement, { initialProps: 'Class I' });

    expect(await recordAnnouncements(() => rerender('Class II'))).toEqual(['Class II']);
  });

  it('does not repeat an unchanged message', async () => {
    const { rerender } = renderHook(useAnnouncement, { initialProps: 'Class I' });

    expect(await recordAnnouncements(() => rerender('Class I'))).toEqual([]);
  });

  it('announces nothing for null', async () => {
    expect(await recordAnnouncements(() => renderHook(() => useAnnouncement(null)))).toEqual([]);
  });

  it.each([
    ['New best', 'Well done.', 'New best. Well done.'],
    ['Removed the rest.', 'Class II', 'Removed the rest. Class II'],
    ['Class II', 'Class II', 'Class II'],
  ])('joins "%s" and "%s" of one render into "%s"', async (first, second, expectedMessage) => {
    function useTwoAnnouncements(): void {
      useAnnouncement(first);
      useAnnouncement(second);
    }

    const announcements = await recordAnnouncements(() => renderHook(useTwoAnnouncements));

    expect(announcements).toEqual([expectedMessage]);
  });
});
