import { readdirSync } from 'node:fs';

import type { WalkReport } from './runRandomWalk';

function listAppRoutes(): string[] {
  return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map((filePath) => filePath.replace(/(\/index)?\.tsx$/, ''))
    .sort();
}

/** Lists the number of actions on every route of the app, including the routes with none. */
export function formatWalkReport({ routes, caseCounts }: WalkReport): string {
  const appRoutes = listAppRoutes();
  const routeLines = appRoutes.map((appRoute) => {
    const actionCount = routes.filter((route) => route === appRoute).length;
    return `${String(actionCount).padStart(6)}  ${appRoute}`;
  });
  const { created, renamed, deleted, edited } = caseCounts;
  return [
    `${routes.length} actions reached ${new Set(routes).size} of ${appRoutes.length} routes:`,
    ...routeLines,
    `${created} cases created, ${renamed} renamed, ${deleted} deleted; ${edited} design edits\n`,
  ].join('\n');
}
