import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatComponentTitle,
  formatUndercutDepth,
  getKennedyLabel,
  getTooth,
  UNDERCUT_LABELS,
  type ToothState,
} from '../../../domain';
import { Badge, Card, NoteCard, spacing, Text } from '../../../ui';
import { useNotation } from '../../settings';
import type { Fact } from '../content/claspFacts';
import type { ComponentPage } from '../content/guidePages';
import { buildExample } from '../examples/buildExample';
import { getShownComponent } from '../examples/shownComponents';
import { CLOSE_UP_ASPECT_RATIO, DrawingFrame, ExampleChart, NumberedChart } from '../parts/Drawing';
import { BadgeRow, ConditionBadges, Figure } from '../parts/Figure';
import { Introduction } from '../parts/Notes';

function UndercutBadge({ tooth }: { tooth: ToothState }): ReactElement {
  const label = `${UNDERCUT_LABELS[tooth.undercutLocation]} · ${formatUndercutDepth(tooth.undercutDepth)}`;
  return <Badge label={label} tone="undercut" />;
}

function ComponentFigure({ page }: { page: ComponentPage }): ReactElement {
  const notation = useNotation();
  const example = buildExample(page.example);
  const { dentition, components, closeUpPositions } = example;
  const component = getShownComponent(example, page.type);
  const title = formatComponentTitle(dentition.arch, component, notation);
  const isClasp = page.type === 'clasp';
  return (
    <Figure>
      {closeUpPositions ? (
        <DrawingFrame>
          <ExampleChart
            example={example}
            label={title}
            aspectRatio={CLOSE_UP_ASPECT_RATIO}
            showUndercuts={isClasp}
          />
        </DrawingFrame>
      ) : (
        <NumberedChart dentition={dentition} components={components} label={title} />
      )}
      <BadgeRow>
        {closeUpPositions && <Badge label={title} tone="primary" />}
        <Badge label={getKennedyLabel(dentition)} />
        {isClasp &&
          component.toothPositions.map((position) => (
            <UndercutBadge key={position} tooth={getTooth(dentition, position)} />
          ))}
        <ConditionBadges dentition={dentition} />
      </BadgeRow>
    </Figure>
  );
}

function FactGrid({ facts }: { facts: readonly Fact[] }): ReactElement {
  return (
    <Card style={styles.facts}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="calloutStrong">{value}</Text>
        </View>
      ))}
    </Card>
  );
}

/** The page of one clasp, rest or major connector. Its text comes from the component's table. */
export function ComponentDetails({ page }: { page: ComponentPage }): ReactElement {
  const { description, useWhen, avoidWhen } = page.definition;
  return (
    <>
      <Introduction>{description}</Introduction>
      <ComponentFigure page={page} />
      <NoteCard title="Use it when" text={useWhen} tone="success" icon={CircleCheck} />
      <NoteCard title="Avoid it when" text={avoidWhen} tone="error" icon={Ban} />
      {page.facts && <FactGrid facts={page.facts} />}
    </>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fact: { flexBasis: '40%', flexGrow: 1 },
});
