import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import type { Box } from './scene';
import type { PathShape } from './scene/shapes';
import { SceneSvg } from './SceneSvg';

const VIEW_BOX: Box = { x: 0, y: 0, width: 10, height: 10 };
const SOLID_LINE: PathShape = { path: 'M0 0L10 10', stroke: 'toothOutline', strokeWidth: 1 };
const DASHED_LINE: PathShape = { ...SOLID_LINE, strokeDasharray: '1 1' };

it('remounts a path whose strokeDasharray is removed', () => {
  render(<SceneSvg viewBox={VIEW_BOX} groups={[[DASHED_LINE]]} />);
  const dashedInstance = screen.UNSAFE_getByType(Path).instance;

  screen.rerender(<SceneSvg viewBox={VIEW_BOX} groups={[[SOLID_LINE]]} />);

  const isInstanceReused = screen.UNSAFE_getByType(Path).instance === dashedInstance;
  expect(isInstanceReused).toBe(false);
});
