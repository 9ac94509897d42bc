import { formatWalkReport } from './formatWalkReport';
import { runRandomWalk } from './runRandomWalk';

// The library's JavaScript wrappers dominate the render time, so plain host elements replace them.
jest.mock('react-native-svg', () => {
  const exportNames = Object.keys(jest.requireActual('react-native-svg'));
  const hostElements = Object.fromEntries(exportNames.map((name) => [name, `Svg${name}`]));
  return { ...hostElements, __esModule: true };
});

// React's development build captures a stack for every element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

const SHORT_WALK_ACTION_COUNT = 150;
const TIMEOUT_PER_ACTION_MS = 2000;

const seed = Number(process.env.WALK_SEED ?? 1);
const actionCount = Number(process.env.WALK_ACTION_COUNT ?? SHORT_WALK_ACTION_COUNT);

it(
  `raises no error and loses no case or edit in ${actionCount} random actions with seed ${seed}`,
  async () => {
    const report = await runRandomWalk(seed, actionCount);

    if (actionCount > SHORT_WALK_ACTION_COUNT) process.stdout.write(formatWalkReport(report));
    expect(report.routes).toHaveLength(actionCount);
  },
  actionCount * TIMEOUT_PER_ACTION_MS,
);
