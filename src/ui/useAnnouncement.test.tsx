import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement } from './useAnnouncement';

const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announceMock.mockClear());

describe('useAnnouncement', () => {
  it('announces each changed message', () => {
    const { rerender } = renderHook(useAnnouncement, { initialProps: 'Class I' });

    rerender('Class II');

    expect(announceMock.mock.calls).toEqual([['Class I'], ['Class II']]);
  });

  it('does not repeat an unchanged message', () => {
    const { rerender } = renderHook(useAnnouncement, { initialProps: 'Class I' });

    rerender('Class I');

    expect(announceMock).toHaveBeenCalledTimes(1);
  });

  it('announces nothing for null', () => {
    renderHook(() => useAnnouncement(null));

    expect(announceMock).not.toHaveBeenCalled();
  });
});
