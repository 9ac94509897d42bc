import { renderHook } from '@testing-library/react-native';

import { FixedBar } from './FixedBar';
import { useFontScale } from './fontScale';

// React Native's Jest preset reports a system font scale of 2.

it('returns the system font scale', () => {
  const { result } = renderHook(useFontScale);

  expect(result.current).toBe(2);
});

it('limits the font scale inside a FixedBar', () => {
  const { result } = renderHook(useFontScale, { wrapper: FixedBar });

  expect(result.current).toBe(1.4);
});
