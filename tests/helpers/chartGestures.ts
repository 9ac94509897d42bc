import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Arch, Point } from '../../src/domain';
import {
  CHART_TEST_ID,
  getArchCenterViewPoint,
  getSurfaceViewPoint,
  type ToothSurface,
} from './chartPoints';

async function fireChartGesture(gestureTestId: string, getPoint: (chartWidth: number) => Point) {
  const chart = await screen.findByTestId(CHART_TEST_ID);
  const point = getPoint(StyleSheet.flatten(chart.props.style).width);
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...point, state }));
  await act(async () => fireGestureHandler(getByGestureTestId(gestureTestId), events));
}

export function tapTooth(fdiNumber: number, surface?: ToothSurface) {
  return fireChartGesture('chart-tap', (width) => getSurfaceViewPoint(width, fdiNumber, surface));
}

export function longPressTooth(fdiNumber: number, surface?: ToothSurface) {
  return fireChartGesture('chart-long-press', (width) =>
    getSurfaceViewPoint(width, fdiNumber, surface),
  );
}

export function tapArchCenter(arch: Arch) {
  return fireChartGesture('chart-tap', (width) => getArchCenterViewPoint(width, arch));
}
