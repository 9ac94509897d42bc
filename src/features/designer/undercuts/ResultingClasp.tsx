import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import {
  assessAlternatives,
  assessComponent,
  CLASP_TABLE,
  findClasp,
  getTooth,
  selectClasp,
} from '../../../domain';
import { AssessmentCard } from '../components/AssessmentCard';
import { ReasonCard } from '../components/ReasonCard';
import { TOOL_ICONS } from '../editor/toolIcons';
import type { Editor } from '../editor/useEditor';

interface ResultingClaspProps {
  editor: Editor;
  position: number;
}

/** Judges the tooth's clasp against its undercut, or names the clasp that the undercut calls for. */
export function ResultingClasp({ editor, position }: ResultingClaspProps): ReactElement {
  const { design, analysis, notation } = editor;
  if (getTooth(design.dentition, position).undercutLocation === 'none') {
    return (
      <ReasonCard
        tone="undercut"
        icon={Ruler}
        title="No undercut recorded"
        text="Choose where the undercut lies, then its depth, to see which clasp reaches it. Tap any other tooth on the chart to survey it."
      />
    );
  }

  const clasp = findClasp(design.components, position);
  if (clasp) {
    return (
      <AssessmentCard
        assessment={assessComponent(design, clasp, notation)}
        alternatives={assessAlternatives(design, clasp, position, notation)}
      />
    );
  }

  const { claspType, reason } = selectClasp(analysis, position);
  return (
    <ReasonCard
      tone="primary"
      icon={TOOL_ICONS.clasp}
      title={`If you clasp this tooth: ${CLASP_TABLE[claspType].label}`}
      text={reason}
    />
  );
}
