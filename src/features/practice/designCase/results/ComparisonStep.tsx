import { usePreventRemove } from 'expo-router/react-navigation';
import Check from 'lucide-react-native/icons/check';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createHighlights } from '../../../../chart';
import {
  explainModelAnswer,
  listDifferingPositions,
  TOPIC_LABELS,
  type Design,
  type ModelComponentNote,
} from '../../../../domain';
import {
  Badge,
  Card,
  FixedBar,
  ListGroup,
  Screen,
  ScreenHeader,
  SectionHeader,
  SegmentedChoice,
  spacing,
  Text,
  useAnnouncement,
} from '../../../../ui';
import { useNotation } from '../../../settings';
import { ItemChart } from '../../ItemChart';

const RESERVED_HEIGHT_POINTS = 260;

const CHART_OPTIONS = [
  { value: 'student', label: 'Your design' },
  { value: 'model', label: 'Model answer' },
] as const;
type ChartOption = (typeof CHART_OPTIONS)[number]['value'];

function ComponentNote({ note }: { note: ModelComponentNote }): ReactElement {
  return (
    <View accessible style={styles.note}>
      <View style={styles.noteHeader}>
        <Text variant="calloutStrong" style={styles.noteTitle}>
          {note.title}
        </Text>
        {note.isMatched ? (
          <Badge label="In yours" tone="success" icon={Check} />
        ) : (
          <Badge label="Yours differs" tone="warning" />
        )}
      </View>
      <Text variant="callout" color="textSecondary">
        {note.reason}
      </Text>
    </View>
  );
}

interface ComparisonStepProps {
  design: Design;
  modelDesign: Design;
  onBack: () => void;
}

export function ComparisonStep({ design, modelDesign, onBack }: ComparisonStepProps): ReactElement {
  const notation = useNotation();
  const [chartOption, setChartOption] = useState<ChartOption>('model');
  const differingPositions = listDifferingPositions(design, modelDesign);
  // Android back and the iOS back gesture return to the marks instead of closing the route.
  usePreventRemove(true, onBack);
  useAnnouncement('Compare your design with the model answer');

  return (
    <Screen
      scrollable
      header={
        <ScreenHeader title="Compare" subtitle="Other designs can be right too" onBack={onBack} />
      }
    >
      <FixedBar>
        <SegmentedChoice
          label="Design on the chart"
          options={CHART_OPTIONS}
          value={chartOption}
          onChange={setChartOption}
        />
      </FixedBar>
      <Card style={styles.chartCard}>
        <ItemChart
          design={chartOption === 'model' ? modelDesign : design}
          highlights={createHighlights(differingPositions, 'warning')}
          reservedHeightPoints={RESERVED_HEIGHT_POINTS}
        />
        <Text variant="caption" color="textSecondary" align="center" style={styles.caption}>
          {differingPositions.length > 0
            ? 'The designs differ on the ringed teeth.'
            : 'Your rests, clasps and meshwork match the model answer.'}
        </Text>
      </Card>
      {explainModelAnswer(modelDesign, design, notation).map(({ topic, notes }) => (
        <Fragment key={topic}>
          <SectionHeader title={TOPIC_LABELS[topic]} />
          <ListGroup>
            {notes.map((note) => (
              <ComponentNote key={note.title} note={note} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chartCard: { paddingHorizontal: 0, paddingTop: spacing.sm, paddingBottom: spacing.md },
  caption: { paddingHorizontal: spacing.lg },
  note: { gap: spacing.xs, paddingVertical: spacing.md },
  noteHeader: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  noteTitle: { flexGrow: 1, flexBasis: '50%' },
});
