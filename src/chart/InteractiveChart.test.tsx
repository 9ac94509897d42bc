import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Path, Text } from 'react-native-svg';

import { longPressTooth, tapArchCenter, tapTooth } from '../../tests/helpers/chartGestures';
import { buildDentition, buildDesign } from '../../tests/helpers/designBuilders';
import { InteractiveChart, type InteractiveChartProps } from './InteractiveChart';

function renderChart(initialProps: Partial<InteractiveChartProps> = {}) {
  const handlers = { onTap: jest.fn(), onLongPress: jest.fn(), onToothAction: jest.fn() };
  const createElement = (props: Partial<InteractiveChartProps>) => (
    <GestureHandlerRootView>
      <InteractiveChart
        width={358}
        notation="FDI"
        describeTooth={(position) => ({ label: `Position ${position}`, selected: position === 3 })}
        {...buildDesign({ missing: [36, 37, 46, 47], undercuts: { 35: 'MB' } })}
        {...handlers}
        {...initialProps}
        {...props}
      />
    </GestureHandlerRootView>
  );
  render(createElement({}));
  return {
    ...handlers,
    updateProps: (props: Partial<InteractiveChartProps>) => screen.rerender(createElement(props)),
  };
}

afterEach(() => jest.restoreAllMocks());

describe('touch', () => {
  it('reports the tapped tooth and half', async () => {
    const { onTap } = renderChart();

    await tapTooth(44, 'distal');

    expect(onTap.mock.calls).toMatchObject([
      [{ position: 5, half: 'distal', isArchCenter: false }],
    ]);
  });

  it('reports the component under a long-press', async () => {
    const { onLongPress } = renderChart();

    await longPressTooth(35, 'buccal');

    expect(onLongPress.mock.calls).toMatchObject([[{ component: { detail: 'rpi' } }]]);
  });

  it('reports a tap in the middle of the arch', async () => {
    const { onTap } = renderChart();

    await tapArchCenter('mandibular');

    expect(onTap.mock.calls).toMatchObject([[{ isArchCenter: true }]]);
  });

  it('calls the latest handler', async () => {
    const onTap = jest.fn();
    renderChart().updateProps({ onTap });

    await tapTooth(44);

    expect(onTap).toHaveBeenCalledTimes(1);
  });
});

describe('screen readers', () => {
  it('get the state of each tooth', () => {
    renderChart();

    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Position 3');
  });

  it.each(['accessibilityAction', 'accessibilityTap'])('activate a tooth by %s', (eventName) => {
    const { onToothAction } = renderChart();

    fireEvent(screen.getByRole('button', { name: 'Position 5' }), eventName, {
      nativeEvent: { actionName: 'activate' },
    });

    expect(onToothAction.mock.calls).toEqual([[5, 'activate']]);
  });
});

describe('rendering', () => {
  it('renders no path again for an equal design', () => {
    const { updateProps } = renderChart({ showFulcrumLine: true, showUndercuts: true });
    const renderPath = jest.spyOn(Path.prototype, 'render');

    updateProps({});

    expect(renderPath).not.toHaveBeenCalled();
  });

  it('renders only the crown and the gingival margin again when a tooth is toggled', () => {
    const { updateProps } = renderChart({
      dentition: buildDentition({ missing: [36] }),
      components: [],
    });
    const renderPath = jest.spyOn(Path.prototype, 'render');

    updateProps({ dentition: buildDentition({ missing: [36, 45] }) });

    expect(renderPath).toHaveBeenCalledTimes(2);
  });

  it('renders only the number of the toggled tooth again', () => {
    const { updateProps } = renderChart();
    const renderText = jest.spyOn(Text.prototype, 'render');

    updateProps(buildDesign({ missing: [36, 37, 45, 46, 47] }));

    expect(renderText.mock.contexts.map((text) => text.props.children)).toEqual(['45']);
  });

  it('renders only the ring and its halo for a highlight', () => {
    const { updateProps } = renderChart();
    const renderPath = jest.spyOn(Path.prototype, 'render');

    updateProps({ highlight: { position: 4, tone: 'error' } });

    expect(renderPath).toHaveBeenCalledTimes(2);
  });

  it.each<Partial<InteractiveChartProps>>([
    { targets: [{ position: 4, surface: 'mesial' }, { position: 5 }] },
    { selectedComponent: buildDesign({ missing: [36] }).components[0] },
  ])('renders one path for %j', (props) => {
    const { updateProps } = renderChart();
    const renderPath = jest.spyOn(Path.prototype, 'render');

    updateProps(props);

    expect(renderPath).toHaveBeenCalledTimes(1);
  });
});
