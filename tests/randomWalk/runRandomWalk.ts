import { pickElement } from '../../src/domain';
import { advanceTime, createSeededRandom, createTestServices, renderApp } from '../helpers';
import { drainUnexpectedConsoleErrors } from '../helpers/consoleErrors';
import { listControlViolations } from '../helpers/controlAudit';
import { buildDesign } from '../helpers/designBuilders';
import { listScreenInputs } from '../helpers/screenInputs';
import type { CaseModel } from './CaseModel';
import { DESIGNER_URL, SegmentSchedule } from './SegmentSchedule';
import { pickWalkAction, type WalkAction } from './walkActions';
import { WalkSession } from './WalkSession';

/** The short delay lets the next action interrupt a transition, an input lock or an autosave. */
const ACTION_DELAYS_MS = [20, 400, 400, 700, 700];
const START_TIME_MS = Date.UTC(2026, 0, 15, 12);
const REPORTED_ACTION_COUNT = 25;

export interface WalkReport {
  /** The route on which each action ended. */
  readonly routes: string[];
  readonly caseCounts: CaseModel['counts'];
}

function createLaunchAction(session: WalkSession, startUrl: string): WalkAction {
  const caseIds = session.model.listCaseIds();
  let url = startUrl;
  if (url === DESIGNER_URL) {
    url = caseIds.length > 0 ? `/case/${pickElement(session.random, caseIds)}` : '/';
  }
  return {
    description: `restart on ${url}`,
    weight: 1,
    perform: () => session.restartApp('termination', url),
  };
}

async function startSession(seed: number): Promise<WalkSession> {
  const firstCase = { name: 'First case', design: buildDesign({ missing: [36, 37, 45] }) };
  const app = await renderApp({
    services: createTestServices({ seed }),
    disclaimerAccepted: true,
    cases: [{ ...firstCase, createdAt: START_TIME_MS }],
  });
  const session = new WalkSession(app, createSeededRandom(seed));
  session.setWallTime(START_TIME_MS);
  session.model.addCase(app.caseIds[0], firstCase);
  return session;
}

/** Rejects at the first action that raises an error, loses work or shows an inaccessible control. */
export async function runRandomWalk(seed: number, actionCount: number): Promise<WalkReport> {
  const session = await startSession(seed);
  const schedule = new SegmentSchedule(actionCount);
  const actionLog: string[] = [];
  const routes: string[] = [];

  try {
    for (let actionIndex = 0; actionIndex < actionCount; actionIndex++) {
      const inputs = listScreenInputs();
      expect(listControlViolations(inputs.controls)).toEqual([]);
      const pathname = session.app.getPathname();
      const startUrl = schedule.advanceSchedule(pathname);
      const action = startUrl
        ? createLaunchAction(session, startUrl)
        : pickWalkAction(session, inputs);
      actionLog.push(`${actionIndex} ${pathname}: ${action.description}`);
      if (action.keepsDesign) session.model.expectUnchangedDesign();
      await action.perform();
      await advanceTime(pickElement(session.random, ACTION_DELAYS_MS));
      expect(drainUnexpectedConsoleErrors()).toEqual([]);
      await session.assertCasesIntact();
      routes.push(session.app.getSegments().join('/'));
      // The native mocks would otherwise retain the arguments of every call.
      jest.clearAllMocks();
    }
    await session.restartApp('termination', '/');
  } catch (error) {
    const lastActions = actionLog.slice(-REPORTED_ACTION_COUNT).join('\n');
    throw new Error(`The walk with seed ${seed} failed after:\n${lastActions}`, { cause: error });
  }
  return { routes, caseCounts: session.model.counts };
}
