import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  EDENTULISM_LABEL,
  explainClassification,
  getKennedyLabel,
  listMolarOptions,
  type Dentition,
  type Notation,
} from '../../../domain';
import {
  Button,
  Card,
  MIN_TOUCH_TARGET_POINTS,
  spacing,
  Text,
  typography,
  useAnnouncement,
} from '../../../ui';
import type { Editor } from '../editor/useEditor';
import { useEditorMetrics, type Density } from '../editor/useEditorMetrics';
import { CaseFactsRow } from './CaseFactsRow';
import { MolarOptionsRow } from './MolarOptionsRow';

const EXPLANATION_LINE_COUNT = 2;
/** Keeps the longest class label on one line beside its button. */
const MAX_TITLE_SCALE = 1.2;
const ROW_HEIGHT_POINTS = MIN_TOUCH_TARGET_POINTS;

/** Below the title, `regular` has the explanation and the molar options, and `compact` one of them. */
function getPanelHeight(density: Density, textScale: number): number {
  const explanationHeight = EXPLANATION_LINE_COUNT * typography.caption.lineHeight * textScale;
  const detailsHeights = {
    regular: explanationHeight + ROW_HEIGHT_POINTS + spacing.sm,
    compact: Math.max(explanationHeight, ROW_HEIGHT_POINTS) + spacing.xs,
    minimal: 0,
  };
  return ROW_HEIGHT_POINTS + detailsHeights[density];
}

interface DetailsProps {
  dentition: Dentition;
  notation: Notation;
  onEdit: Editor['commitEdits'];
}

interface KennedyPanelProps extends DetailsProps {
  onExplain: () => void;
}

/** Has a fixed height, so that a change of class never moves the chart. */
export const KennedyPanel = memo(function KennedyPanel({
  onExplain,
  ...detailsProps
}: KennedyPanelProps): ReactElement {
  const { dentition, notation } = detailsProps;
  const { density, widthClass, textScale } = useEditorMetrics();
  const height = getPanelHeight(density, textScale);
  const label = getKennedyLabel(dentition);
  const titleVariant = widthClass === 'narrow' ? 'bodyStrong' : 'heading';
  useAnnouncement(label);

  if (label === EDENTULISM_LABEL) {
    return (
      <Card tone="warning" style={[styles.edentulousCard, { height }]}>
        <Text role="heading" variant={titleVariant} numberOfLines={2} adjustsFontSizeToFit>
          {label.replace('– ', '–\n')}
        </Text>
        {density === 'regular' && (
          <Text variant="caption">{explainClassification(dentition, notation)}</Text>
        )}
      </Card>
    );
  }
  return (
    <Card style={[styles.card, { height }]}>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant={titleVariant}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={styles.title}
        >
          {label}
        </Text>
        <WhyButton onPress={onExplain} />
      </View>
      {density !== 'minimal' && <ClassificationDetails {...detailsProps} />}
    </Card>
  );
});

const WhyButton = memo(function WhyButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Button label="Why?" variant="text" size="compact" onPress={onPress} style={styles.whyButton} />
  );
});

function getFirstSentence(text: string): string {
  return text.slice(0, text.indexOf('.') + 1);
}

function ClassificationDetails({ dentition, notation, onEdit }: DetailsProps): ReactElement {
  const { density, widthClass } = useEditorMetrics();
  const molarOptions = listMolarOptions(dentition, notation);
  const molarOptionsRow = molarOptions.length > 0 && (
    <MolarOptionsRow options={molarOptions} onEdit={onEdit} />
  );
  const explanation = explainClassification(dentition, notation);
  const explanationRow = (
    <Text
      variant="caption"
      color="textSecondary"
      numberOfLines={EXPLANATION_LINE_COUNT}
      style={styles.explanation}
    >
      {widthClass === 'wide' ? explanation : getFirstSentence(explanation)}
    </Text>
  );

  if (density === 'compact') return molarOptionsRow || explanationRow;
  return (
    <>
      {explanationRow}
      <View style={styles.lastRow}>
        {molarOptionsRow || <CaseFactsRow dentition={dentition} notation={notation} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  edentulousCard: { justifyContent: 'center', gap: spacing.xs, paddingVertical: 0 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    height: ROW_HEIGHT_POINTS,
    paddingLeft: spacing.lg,
  },
  // The top padding moves the title's text towards the explanation within the 44-point row.
  title: { flex: 1, paddingTop: spacing.xs },
  whyButton: { paddingTop: spacing.xs, paddingBottom: 0 },
  explanation: { flexGrow: 1, paddingHorizontal: spacing.lg },
  lastRow: { justifyContent: 'center', height: ROW_HEIGHT_POINTS, marginBottom: spacing.xs },
});
