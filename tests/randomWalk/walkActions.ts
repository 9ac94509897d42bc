import { act, fireEventAsync } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State, type GestureType } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { pickElement, pickWeighted } from '../../src/domain';
import { advanceTime, changeAppState, pressSystemBack } from '../helpers';
import { listScreenInputs, type ScreenControl, type ScreenInputs } from '../helpers/screenInputs';
import type { WalkSession } from './WalkSession';

export interface WalkAction {
  readonly description: string;
  /** Relative probability. The presses of a screen share a total of `PRESS_WEIGHT`. */
  readonly weight: number;
  /** True if the action must leave the design in an open Designer as it is. */
  readonly keepsDesign?: boolean;
  readonly perform: () => unknown;
}

const PRESS_WEIGHT = 100;
const DOUBLE_TAP_SHARE = 0.15;
const DOUBLE_TAP_INTERVAL_MS = 60;
const DAY_MS = 86_400_000;
const WAIT_DURATIONS_MS = [1000, 5000, 20_000];
const SWIPE_DISTANCES_POINTS = [-200, -30, 30, 200];
const TYPED_TEXTS = [
  'Seminar',
  ' Seminar 2 ',
  'e',
  '<b>A & B</b>',
  "50%_'(",
  '下顎 🦷',
  '007',
  'x'.repeat(60),
  'x'.repeat(61),
  '',
];

/** A uniform choice would rarely finish a round or a form before leaving it. */
const LABEL_WEIGHTS: readonly (readonly [RegExp, number])[] = [
  [/^Leave/, 0.1],
  [/^(Back|Close|Learn more|Practice|Settings|Delete all cases)$/, 0.3],
  [
    /^(Next|See results|Start|Submit.*|Continue to design|Practise weak topics|Start a mixed round)$/,
    4,
  ],
  [/^(Create case|Save name|Auto framework|Undo|New case|Open in Designer.*)$/, 3],
];

function getLabelWeight({ label }: ScreenControl): number {
  return LABEL_WEIGHTS.find(([pattern]) => pattern.test(label))?.[1] ?? 1;
}

function listPressActions(session: WalkSession, controls: ScreenControl[]): WalkAction[] {
  const pressables = controls.filter(({ type, isDisabled }) => type === 'pressable' && !isDisabled);
  const totalWeight = pressables.reduce((total, control) => total + getLabelWeight(control), 0);
  const nameField = controls.find(({ label }) => label === 'Case name');

  async function pressOnce({ element, label, gestureId }: ScreenControl): Promise<void> {
    session.model.recordTouch(gestureId);
    const changesCaseList = session.model.recordPress(label, nameField?.element.props.value ?? '');
    // The model assumes that these succeed. The draft store's property test covers their failures.
    if (changesCaseList) await session.freeDisk();
    await fireEventAsync.press(element);
  }

  async function pressTwice(control: ScreenControl): Promise<void> {
    await pressOnce(control);
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    const isReachable = listScreenInputs().controls.some(
      ({ element, label }) => element === control.element && label === control.label,
    );
    if (isReachable) await fireEventAsync.press(control.element);
  }

  return pressables.flatMap((control) => {
    const weight = (PRESS_WEIGHT * getLabelWeight(control)) / totalWeight;
    return [
      {
        description: `press "${control.label}"`,
        weight: weight * (1 - DOUBLE_TAP_SHARE),
        perform: () => pressOnce(control),
      },
      {
        description: `double-tap "${control.label}"`,
        weight: weight * DOUBLE_TAP_SHARE,
        perform: () => pressTwice(control),
      },
    ];
  });
}

function createTypingAction(
  { random }: WalkSession,
  { element, label }: ScreenControl,
): WalkAction {
  const text = pickElement(random, TYPED_TEXTS);
  return {
    description: `type "${text}" into "${label}"`,
    weight: label === 'Case name' ? 80 : 5,
    keepsDesign: true,
    perform: () => fireEventAsync.changeText(element, text),
  };
}

function createToothAction({ random }: WalkSession, { element, label }: ScreenControl): WalkAction {
  const { name } = pickElement<{ name: string }>(random, element.props.accessibilityActions);
  return {
    description: `screen reader action "${name}" on "${label}"`,
    weight: 1,
    perform: () =>
      fireEventAsync(element, 'accessibilityAction', { nativeEvent: { actionName: name } }),
  };
}

async function fireGesture(gesture: GestureType, payload: Record<string, number>): Promise<void> {
  const events = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END].map((state) => ({
    ...payload,
    state,
  }));
  await act(async () => fireGestureHandler(gesture, events));
}

/** Touches a point on a random tooth or up to a quarter of its width outside it. */
function createChartAction(
  { random }: WalkSession,
  gesture: GestureType,
  teeth: ScreenControl[],
): WalkAction {
  const { left, top, width } = StyleSheet.flatten(pickElement(random, teeth).element.props.style);
  const [x, y] = [left, top].map((start) => Math.round(start + width * (1.5 * random() - 0.25)));
  return {
    description: `${gesture.config.testId} at (${x}, ${y})`,
    weight: gesture.handlerName === 'TapGestureHandler' ? 60 : 10,
    perform: () => fireGesture(gesture, { x, y }),
  };
}

function createSwipeAction({ random, model }: WalkSession, gesture: GestureType): WalkAction {
  const distance = pickElement(random, SWIPE_DISTANCES_POINTS);
  const motion = { translationX: distance, translationY: distance, velocityX: 0, velocityY: 0 };
  return {
    description: `drag ${gesture.config.testId} by ${distance} points`,
    weight: gesture.config.testId === 'review-card-swipe' ? 60 : 6,
    perform: () => {
      model.recordTouch(gesture.config.testId);
      return fireGesture(gesture, motion);
    },
  };
}

function listDeviceActions(session: WalkSession): WalkAction[] {
  const { clock, pdf } = session.app.services;
  const durationMs = pickElement(session.random, WAIT_DURATIONS_MS);

  async function suspendApp(): Promise<void> {
    await changeAppState('background');
    clock.advanceWithoutTimers(durationMs);
    await changeAppState('active');
  }

  return [
    { description: 'press system back', weight: 5, perform: pressSystemBack },
    { description: `wait ${durationMs} ms`, weight: 4, perform: () => advanceTime(durationMs) },
    { description: `background for ${durationMs} ms`, weight: 4, perform: suspendApp },
    { description: 'set the clock back', weight: 1, perform: () => clock.shiftWallTime(-DAY_MS) },
    { description: 'fill the disk', weight: 1.5, perform: () => session.fillDisk() },
    { description: 'free the disk', weight: 2, perform: () => session.freeDisk() },
    { description: 'fail the next PDF', weight: 1, perform: () => pdf.failNextCall() },
    {
      description: 'crash',
      weight: 0.5,
      perform: () => session.restartApp('crash', session.app.getPathname()),
    },
  ];
}

/** Lists everything that the user or the device can do next. */
function listWalkActions(session: WalkSession, inputs: ScreenInputs): WalkAction[] {
  const { controls, gestures } = inputs;
  const teeth = controls.filter(({ type }) => type === 'tooth');
  const textFields = controls.filter(({ type }) => type === 'textField');
  return [
    ...listPressActions(session, controls),
    ...textFields.map((textField) => createTypingAction(session, textField)),
    ...teeth.map((tooth) => createToothAction(session, tooth)),
    ...gestures.map((gesture) =>
      gesture.handlerName === 'PanGestureHandler'
        ? createSwipeAction(session, gesture)
        : createChartAction(session, gesture, teeth),
    ),
    ...listDeviceActions(session).map((action) => ({ ...action, keepsDesign: true })),
  ];
}

export function pickWalkAction(session: WalkSession, inputs: ScreenInputs): WalkAction {
  const actions = listWalkActions(session, inputs);
  const options = actions.map((action) => ({ value: action, weight: action.weight }));
  return pickWeighted(session.random, options);
}
