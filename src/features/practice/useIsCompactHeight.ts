import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT_LIMIT_POINTS = 700;

/** True on a phone so short that a question needs smaller titles and options to fit. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT_LIMIT_POINTS;
}
