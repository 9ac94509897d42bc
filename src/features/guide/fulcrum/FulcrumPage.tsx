import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pointer from 'lucide-react-native/icons/pointer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Card,
  NoteCard,
  SectionHeader,
  SegmentedChoice,
  spacing,
  SwitchRow,
  Text,
  useAnnouncement,
  type IconComponent,
} from '../../../ui';
import { useNotation } from '../../settings';
import { FULCRUM_NOTES } from '../content/notes';
import { NumberedChart } from '../parts/Drawing';
import { Figure } from '../parts/Figure';
import { Introduction, NoteList } from '../parts/Notes';
import { buildFulcrumExample, describeFulcrumExample } from './fulcrumExample';
import { getMechanics, PULL_LABELS, type PullOutcome } from './fulcrumMechanics';
import { FulcrumSideView } from './FulcrumSideView';
import { useSaddlePull } from './useSaddlePull';

const PULL_OPTIONS = PULL_LABELS.map((label, level) => ({ value: level, label }));

const OUTCOME_ICONS: Record<PullOutcome['tone'], IconComponent> = {
  primary: Pointer,
  error: TriangleAlert,
  success: CircleCheck,
  tip: ChevronsUp,
};

export function FulcrumPage(): ReactElement {
  const notation = useNotation();
  const [hasIndirectRetainer, setHasIndirectRetainer] = useState(false);
  const { pull, pullLevel, dragGesture, selectPullLevel } = useSaddlePull();
  const { title, text, tone } = getMechanics(hasIndirectRetainer).outcomes[pullLevel];
  const example = buildFulcrumExample(hasIndirectRetainer);
  useAnnouncement(pullLevel > 0 ? `${title}. ${text}` : null);

  return (
    <>
      <Introduction>
        A denture with a free end turns like a see-saw about its rearmost rests.
      </Introduction>
      <Card style={styles.model}>
        <FulcrumSideView
          hasIndirectRetainer={hasIndirectRetainer}
          pull={pull}
          dragGesture={dragGesture}
        />
        <SegmentedChoice
          label="Pull on the saddle"
          options={PULL_OPTIONS}
          value={pullLevel}
          onChange={selectPullLevel}
        />
        <SwitchRow
          label="Indirect retainer"
          checked={hasIndirectRetainer}
          onChange={setHasIndirectRetainer}
          style={styles.switchRow}
        />
      </Card>
      <NoteCard title={title} text={text} tone={tone} icon={OUTCOME_ICONS[tone]} />
      <SectionHeader title="The same denture from above" />
      <Figure>
        <NumberedChart
          dentition={example.dentition}
          components={example.components}
          label="The framework with its fulcrum line"
          showFulcrumLine
        />
        <Text variant="callout" color="textSecondary">
          {describeFulcrumExample(example, notation)}
        </Text>
      </Figure>
      <NoteList title="Placing an indirect retainer" notes={FULCRUM_NOTES} />
    </>
  );
}

const styles = StyleSheet.create({
  model: { gap: spacing.sm, padding: spacing.sm },
  switchRow: { paddingHorizontal: spacing.sm },
});
