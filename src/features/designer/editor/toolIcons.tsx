import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { IconComponent } from '../../../ui';
import type { Tool } from './tools';

/** Paths use Lucide's 24-unit grid. `filledPath` marks the part that the tool places. */
function createIcon(outlinePath: string, filledPath?: string): IconComponent {
  return function ToolIcon({ color, size }): ReactElement {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={outlinePath}
          fill="none"
          stroke={color}
          strokeWidth={1.75}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {filledPath !== undefined && <Path d={filledPath} fill={color} />}
      </Svg>
    );
  };
}

export const TOOL_ICONS: Record<Tool, IconComponent> = {
  teeth: createIcon(
    'M12 4.6C10.5 4.6 9.6 3 7.6 3 5.3 3 4 5 4 7.4c0 2.6 1.4 4 1.8 6.6.5 3.4.9 7 2.7 7 2.2 0 1.3-6.2 3.5-6.2s1.3 6.2 3.5 6.2c1.8 0 2.2-3.6 2.7-7 .4-2.6 1.8-4 1.8-6.6C20 5 18.7 3 16.4 3c-2 0-2.9 1.6-4.4 1.6Z',
  ),
  rest: createIcon(
    'M12 3.5c5.5 0 8.5 3 8.5 8.5s-3 8.5-8.5 8.5-8.5-3-8.5-8.5 3-8.5 8.5-8.5ZM8.5 15.5c2.2-1.2 4.8-1.2 7 0',
    'M7.5 4h9c0 3.6-2.2 7.5-4.5 7.5S7.5 7.6 7.5 4Z',
  ),
  clasp: createIcon(
    'M7.5 3.5a8 8 0 1 0 9 0M12 18.2V22M12 6.7a3.4 3.4 0 1 0 0 6.8 3.4 3.4 0 0 0 0-6.8Z',
  ),
  indirectRetainer: createIcon(
    'M2.5 19.5h4m3.5 0h4m3.5 0h4M12 9v7',
    'M8.5 3h7c.7 0 1.1.6.9 1.3C15.7 7.3 13.9 10 12 10S8.3 7.3 7.6 4.3C7.4 3.6 7.8 3 8.5 3Z',
  ),
  majorConnector: createIcon(
    'M3 4h4.5c0 7 1.3 12 4.5 12s4.5-5 4.5-12H21c0 10-3 16.5-9 16.5S3 14 3 4Z',
  ),
  minorConnector: createIcon(
    'M3 20.5h18M3 16h3.5c2.5 0 3.5-1.3 3.5-3.5V5.5a2 2 0 0 1 4 0v7c0 2.2 1 3.5 3.5 3.5H21',
  ),
  meshwork: createIcon(
    'M8.5 3h7a3 3 0 0 1 3 3v12a3 3 0 0 1-3 3h-7a3 3 0 0 1-3-3V6a3 3 0 0 1 3-3ZM12 3v18M5.5 9h13M5.5 15h13',
  ),
};
