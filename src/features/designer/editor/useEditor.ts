import { useLayoutEffect, useMemo, useRef, useState } from 'react';

import {
  analyzeArch,
  applyEdits,
  formatComponentTitle,
  type ArchAnalysis,
  type ClaspType,
  type Component,
  type Design,
  type DesignEdit,
  type Notation,
  type Severity,
} from '../../../domain';
import { useServices } from '../../../services';
import { announceMessage, useStableCallback } from '../../../ui';
import { useNotation } from '../../settings';
import type { Tool } from './tools';
import { useSheetStack, type SheetStack } from './useSheetStack';

/** Replaces the tool's instruction in the hint line. */
export interface Feedback {
  readonly message: string;
  readonly tone: Severity | 'success';
  /** The tooth to highlight. */
  readonly position?: number | null;
}

/** The state and commands that the parts of an editor share. Every function has a stable identity. */
export interface Editor extends SheetStack {
  readonly design: Design;
  readonly analysis: ArchAnalysis;
  readonly notation: Notation;
  readonly tools: readonly Tool[];
  readonly tool: Tool;
  readonly claspType: ClaspType;
  readonly feedback: Feedback | null;
  readonly selectTool: (tool: Tool) => void;
  readonly selectClaspType: (claspType: ClaspType) => void;
  readonly showFeedback: (feedback: Feedback | null) => void;
  /** Applies `edits` as one undo step, or shows the reason for their refusal. */
  readonly commitEdits: (edits: readonly DesignEdit[], successMessage?: string) => void;
  readonly placeComponent: (component: Component) => void;
}

interface EditorOptions {
  readonly design: Design;
  readonly onChange: (design: Design) => void;
  /** The first tool is selected initially. */
  readonly tools: readonly Tool[];
}

function createOutcomeFeedback(notice: string | null, successMessage?: string): Feedback | null {
  if (notice !== null) return { message: notice, tone: 'warning' };
  return successMessage === undefined ? null : { message: successMessage, tone: 'success' };
}

export function useEditor({ design, onChange, tools }: EditorOptions): Editor {
  const { haptics } = useServices();
  const notation = useNotation();
  const sheetStack = useSheetStack(design);
  const analysis = useMemo(() => analyzeArch(design.dentition), [design.dentition]);
  const [tool, setTool] = useState(tools[0]);
  const [claspType, setClaspType] = useState<ClaspType>('akers');
  // Feedback is stored with the design that it describes, so that an undo also hides it.
  const [report, setReport] = useState<{ design: Design; feedback: Feedback } | null>(null);
  // A busy JavaScript thread can receive two taps before it renders the result of the first.
  const latestDesignRef = useRef(design);
  useLayoutEffect(() => {
    latestDesignRef.current = design;
  });

  function reportFeedback(feedback: Feedback | null, describedDesign = design): void {
    setReport(feedback && { design: describedDesign, feedback });
    if (feedback) announceMessage(feedback.message);
  }

  function commitEdits(edits: readonly DesignEdit[], successMessage?: string): void {
    applyEdits(latestDesignRef.current, edits, notation).match(
      (outcome) => {
        haptics.playFeedback('tap');
        reportFeedback(createOutcomeFeedback(outcome.notice, successMessage), outcome.design);
        if (outcome.design === latestDesignRef.current) return;
        latestDesignRef.current = outcome.design;
        onChange(outcome.design);
      },
      ({ reason }) => {
        haptics.playFeedback('error');
        reportFeedback({ message: reason, tone: 'error' });
      },
    );
  }

  function placeComponent(component: Component): void {
    const title = formatComponentTitle(design.dentition.arch, component, notation);
    commitEdits([{ type: 'addComponent', component }], `Added: ${title}.`);
  }

  function selectTool(nextTool: Tool): void {
    setTool(nextTool);
    setReport(null);
  }

  function selectClaspType(nextClaspType: ClaspType): void {
    setClaspType(nextClaspType);
    setReport(null);
  }

  return {
    ...sheetStack,
    design,
    analysis,
    notation,
    tools,
    tool,
    claspType,
    feedback: report?.design === design ? report.feedback : null,
    selectTool: useStableCallback(selectTool),
    selectClaspType: useStableCallback(selectClaspType),
    showFeedback: useStableCallback(reportFeedback),
    commitEdits: useStableCallback(commitEdits),
    placeComponent: useStableCallback(placeComponent),
  };
}
