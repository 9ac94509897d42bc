import type { InitialData } from './initialData';

export type Operation =
  | 'databaseRead'
  | 'databaseWrite'
  | 'renderRoot'
  | 'renderPreview'
  | 'createPdf'
  | 'sharePdf'
  | 'savePdf';

/** An operation with a fault either fails or never settles. */
export type Faults = Partial<Record<Operation, 'error' | 'pending'>>;

export interface Scenario extends InitialData {
  readonly seed?: number;
  readonly faults?: Faults;
}

declare global {
  interface Window {
    /** Set by a browser test or benchmark before the bundle loads. */
    previewScenario?: Scenario;
    /** Set by the preview once the scenario is stored. A test may replace `faults` at any time. */
    previewState?: { readonly caseIds: string[]; faults?: Faults };
  }
}

export function getFault(operation: Operation): Faults[Operation] {
  return window.previewState?.faults?.[operation];
}
