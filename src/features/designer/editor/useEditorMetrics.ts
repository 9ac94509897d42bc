import { clamp } from 'es-toolkit/math';
import { useWindowDimensions } from 'react-native';

import { MAX_FIXED_BAR_FONT_SCALE } from '../../../ui';

/** Window heights at the default text size. Below each, rows are dropped to keep the chart large. */
const REGULAR_MIN_HEIGHT_POINTS = 780;
const COMPACT_MIN_HEIGHT_POINTS = 520;
/** Window widths at the default text size. Below each, labels are shortened. */
const WIDE_MIN_WIDTH_POINTS = 390;
const MEDIUM_MIN_WIDTH_POINTS = 360;
const SHEET_HEIGHT_RATIO = 0.53;
const MAX_SHEET_HEIGHT_POINTS = 500;

export type Density = 'regular' | 'compact' | 'minimal';

type WidthClass = 'wide' | 'medium' | 'narrow';

interface EditorMetrics {
  readonly density: Density;
  readonly widthClass: WidthClass;
  /** Multiplier for the fixed height of a row of text. */
  readonly textScale: number;
  readonly maxSheetHeight: number;
}

function selectDensity(height: number): Density {
  if (height >= REGULAR_MIN_HEIGHT_POINTS) return 'regular';
  return height >= COMPACT_MIN_HEIGHT_POINTS ? 'compact' : 'minimal';
}

function selectWidthClass(width: number): WidthClass {
  if (width >= WIDE_MIN_WIDTH_POINTS) return 'wide';
  return width >= MEDIUM_MIN_WIDTH_POINTS ? 'medium' : 'narrow';
}

/** The metrics depend on the window and never on the design, so that no edit moves the chart. */
export function useEditorMetrics(): EditorMetrics {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = clamp(fontScale, 1, MAX_FIXED_BAR_FONT_SCALE);
  return {
    density: selectDensity(height / textScale),
    widthClass: selectWidthClass(width / textScale),
    textScale,
    maxSheetHeight: Math.min(height * SHEET_HEIGHT_RATIO, MAX_SHEET_HEIGHT_POINTS),
  };
}
