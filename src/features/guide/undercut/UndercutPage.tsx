import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CLASP_TABLE, explainFinding, formatToothNumber, type GaugeDepth } from '../../../domain';
import {
  Badge,
  Card,
  ListGroup,
  SegmentedChoice,
  spacing,
  Text,
  useAnnouncement,
} from '../../../ui';
import { useNotation } from '../../settings';
import { UNDERCUT_NOTES } from '../content/notes';
import { Introduction, NoteList } from '../parts/Notes';
import type { PosteriorTooth } from '../sideView/toothProfiles';
import { DepthPicker } from './DepthPicker';
import { assessDepth, getAbutmentPosition, type ArmAssessment } from './depthSuitability';
import { UndercutSideView } from './UndercutSideView';

const TOOTH_OPTIONS = [
  { value: 'premolar', label: 'Premolar' },
  { value: 'molar', label: 'Molar' },
] as const;

const VERDICTS = {
  suitable: { label: 'Suits this depth', tone: 'success', icon: Check },
  marginal: { label: 'Not ideal', tone: 'tip', icon: Lightbulb },
  unsuitable: { label: 'Avoid', tone: 'warning', icon: TriangleAlert },
} as const;

function getVerdict({ finding }: ArmAssessment): (typeof VERDICTS)[keyof typeof VERDICTS] {
  if (!finding) return VERDICTS.suitable;
  return finding.severity === 'tip' ? VERDICTS.marginal : VERDICTS.unsuitable;
}

function ArmRow({ title, assessment }: { title: string; assessment: ArmAssessment }): ReactElement {
  const { claspTypes, finding } = assessment;
  return (
    <View accessible style={styles.armRow}>
      <View style={styles.armHeading}>
        <Text variant="bodyStrong">{title}</Text>
        <Badge {...getVerdict(assessment)} />
      </View>
      <Text variant="callout" color="textSecondary">
        {claspTypes.map((claspType) => CLASP_TABLE[claspType].label).join(', ')}
      </Text>
      {finding && <Text variant="callout">{explainFinding(finding)}</Text>}
    </View>
  );
}

export function UndercutPage(): ReactElement {
  const notation = useNotation();
  const [tooth, setTooth] = useState<PosteriorTooth>('premolar');
  const [depth, setDepth] = useState<GaugeDepth>(0.25);
  const { cast, wire } = assessDepth(tooth, depth, notation);
  useAnnouncement(`Cast arm: ${getVerdict(cast).label}. Wrought wire: ${getVerdict(wire).label}.`);

  const toothOptions = TOOTH_OPTIONS.map(({ value, label }) => ({
    value,
    label: `${label} ${formatToothNumber('mandibular', getAbutmentPosition(value), notation)}`,
  }));

  return (
    <>
      <Introduction>The deeper the undercut, the further a clasp arm has to flex.</Introduction>
      <Card style={styles.model}>
        <UndercutSideView tooth={tooth} depth={depth} isCastArm={!cast.finding} />
        <DepthPicker value={depth} onChange={setDepth} />
        <SegmentedChoice label="Tooth" options={toothOptions} value={tooth} onChange={setTooth} />
      </Card>
      <ListGroup>
        <ArmRow title="Cast arm" assessment={cast} />
        <ArmRow title="Wrought wire" assessment={wire} />
      </ListGroup>
      <NoteList title="Reading an undercut" notes={UNDERCUT_NOTES} />
    </>
  );
}

const styles = StyleSheet.create({
  model: { gap: spacing.sm, padding: spacing.sm },
  armRow: { gap: spacing.xs, paddingVertical: spacing.md },
  armHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
