import { tapTooth } from './chartGestures';
import { selectOption } from './controls';
import { DESIGN_CASE_SEED, type Placement } from './designCaseFixtures';
import { pressAndSettle, renderPractice } from './practiceActions';
import type { RenderedApp } from './renderApp';

/** Opens the case of `DESIGN_CASE_SEED` when `caseOption` is "Random". */
export async function startDesignCase(caseOption = 'Random'): Promise<RenderedApp> {
  const app = await renderPractice('design-case', { seed: DESIGN_CASE_SEED });
  await selectOption(caseOption);
  await pressAndSettle('Start');
  return app;
}

export async function classifyCase(classOption: string): Promise<void> {
  await selectOption(classOption);
  await pressAndSettle('Continue to design');
}

export async function applyPlacements(placements: readonly Placement[]): Promise<void> {
  for (const { options, fdiNumbers } of placements) {
    for (const option of options) await selectOption(option);
    for (const fdiNumber of fdiNumbers) await tapTooth(fdiNumber, 'mesial');
  }
}

export async function submitDesign(): Promise<void> {
  await pressAndSettle('Submit design');
  await pressAndSettle('Submit');
}

export async function renderDesignStep(placements: readonly Placement[]): Promise<RenderedApp> {
  const app = await startDesignCase();
  await classifyCase('Class I');
  await applyPlacements(placements);
  return app;
}

export async function renderResultsStep(placements: readonly Placement[]): Promise<RenderedApp> {
  const app = await renderDesignStep(placements);
  await submitDesign();
  return app;
}
