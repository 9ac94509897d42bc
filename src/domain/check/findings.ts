import type { Component } from '../framework/components';
import type { DesignEdit } from '../framework/edits';
import type { RuleId } from './ruleTable';

/** Most severe first. */
export const SEVERITIES = ['error', 'warning', 'tip'] as const;
export type Severity = (typeof SEVERITIES)[number];

/** What the button on a finding does. `label` is the button's text. */
export type FixAction =
  | { readonly type: 'applyEdits'; readonly label: string; readonly edits: readonly DesignEdit[] }
  | { readonly type: 'openUndercutEditor'; readonly label: string; readonly position: number }
  | { readonly type: 'openComponentEditor'; readonly label: string; readonly component: Component };

export interface Finding {
  /** Key of `RULE_TABLE`, which holds the rule's title. */
  readonly ruleId: RuleId;
  readonly severity: Severity;
  readonly toothPosition: number | null;
  /** The reason. */
  readonly message: string;
  /** The suggested correction, as a sentence. */
  readonly fix: string;
  /** Absent when the fix is advice that the chart cannot show. */
  readonly action?: FixAction;
  /** The component that does not suit the case. Absent when something is missing instead. */
  readonly component?: Component;
}

/** `clasp-undercut-mismatch` also reports a suitable clasp that lacks its required rest. */
export function isRequiredRestFinding({ ruleId, component }: Finding): boolean {
  return ruleId === 'clasp-undercut-mismatch' && component?.type !== 'clasp';
}

/** Returns the reason, followed by the suggested correction. */
export function explainFinding({ message, fix }: Finding): string {
  return `${message} ${fix}`;
}
