import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CLASP_SELECTION_TABLE, formatComponentTitle } from '../../../domain';
import { Button, SectionHeader, SegmentedChoice, spacing, Text } from '../../../ui';
import { useNotation } from '../../settings';
import { getClaspPage } from '../content/guidePages';
import { CLASP_CHOICE_NOTES } from '../content/notes';
import { buildExample } from '../examples/buildExample';
import { SITUATION_EXAMPLES, type ClaspSituation } from '../examples/componentExamples';
import {
  getShownComponent,
  listAcceptedAlternatives,
  listSituations,
  type ClaspedRole,
} from '../examples/shownComponents';
import { openPage } from '../openPage';
import { DrawingFrame, ExampleChart } from '../parts/Drawing';
import { Figure } from '../parts/Figure';
import { Introduction, NoteList } from '../parts/Notes';

const CLOSE_UP_WIDTH_POINTS = { min: 80, max: 104 };
/** Fits the widest button at a font scale of 1. With less room, the text wraps below the close-up. */
const MIN_TEXT_WIDTH_POINTS = 160;

const ROLE_OPTIONS = [
  { value: 'terminal', label: 'Free end' },
  { value: 'bounded', label: 'Bounded space' },
] as const;

function SituationFigure({ situationKey }: { situationKey: ClaspSituation }): ReactElement {
  const notation = useNotation();
  const { fontScale } = useWindowDimensions();
  const { situation, claspType, reason } = CLASP_SELECTION_TABLE[situationKey];
  const claspPage = getClaspPage(claspType);
  const example = buildExample(SITUATION_EXAMPLES[situationKey]);
  const clasp = getShownComponent(example, 'clasp');
  const alternatives = listAcceptedAlternatives(example, clasp, notation);
  return (
    <Figure>
      <View style={styles.summary}>
        <DrawingFrame style={styles.closeUp}>
          <ExampleChart
            example={example}
            label={formatComponentTitle(example.dentition.arch, clasp, notation)}
            showUndercuts
          />
        </DrawingFrame>
        <View style={[styles.choice, { flexBasis: MIN_TEXT_WIDTH_POINTS * fontScale }]}>
          <Text role="heading" variant="calloutStrong">
            {situation}
          </Text>
          <Button
            label={claspPage.title}
            variant="tonal"
            size="compact"
            icon={ChevronRight}
            iconPosition="trailing"
            onPress={() => openPage(claspPage)}
          />
        </View>
      </View>
      <Text variant="callout" color="textSecondary">
        {reason}
      </Text>
      {alternatives.length > 0 && (
        <View>
          <Text variant="calloutStrong">Also acceptable</Text>
          <Text variant="callout" color="textSecondary">
            {alternatives.join(', ')}
          </Text>
        </View>
      )}
    </Figure>
  );
}

export function ClaspChoicePage(): ReactElement {
  const [role, setRole] = useState<ClaspedRole>('terminal');
  return (
    <>
      <Introduction>Survey the tooth, then ask four questions in this order.</Introduction>
      <NoteList notes={CLASP_CHOICE_NOTES} />
      <SectionHeader title="The first choice for each situation" />
      <SegmentedChoice
        label="Space beside the abutment"
        options={ROLE_OPTIONS}
        value={role}
        onChange={setRole}
      />
      {listSituations(role).map((situationKey) => (
        <SituationFigure key={situationKey} situationKey={situationKey} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  closeUp: { flexGrow: 1, width: CLOSE_UP_WIDTH_POINTS.min, maxWidth: CLOSE_UP_WIDTH_POINTS.max },
  choice: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: spacing.sm },
});
