import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  assessAlternatives,
  assessComponent,
  CLASP_TABLE,
  findClasp,
  getTooth,
  selectClasp,
} from '../../../domain';
import { Card, radii, spacing, Text } from '../../../ui';
import { AssessmentCard } from '../components/AssessmentCard';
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
      <Card tone="neutral" style={styles.card}>
        <Text variant="bodyStrong">No undercut recorded</Text>
        <Text variant="callout">Choose where the undercut lies to see which clasp reaches it.</Text>
      </Card>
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
    <Card tone="primary" style={styles.card}>
      <Text variant="bodyStrong" color="primary">
        If you clasp this tooth: {CLASP_TABLE[claspType].label}
      </Text>
      <Text variant="callout">{reason}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.button },
});
