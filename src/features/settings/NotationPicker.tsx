import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chart } from '../../chart';
import {
  createDentition,
  formatToothName,
  formatToothNumber,
  NOTATIONS,
  type Notation,
} from '../../domain';
import { Card, SegmentedChoice, spacing, Text } from '../../ui';

const NOTATION_OPTIONS = NOTATIONS.map((notation) => ({ value: notation, label: notation }));
const EXAMPLE_ARCH = 'maxillary';
const EXAMPLE_POSITION = 6;
const EXAMPLE_DENTITION = createDentition(EXAMPLE_ARCH);
const EXAMPLE_HIGHLIGHTS = [{ position: EXAMPLE_POSITION, tone: 'primary' }] as const;

interface NotationPickerProps {
  value: Notation;
  onChange: (notation: Notation) => void;
}

export function NotationPicker({ value, onChange }: NotationPickerProps): ReactElement {
  const toothName = formatToothName(EXAMPLE_ARCH, EXAMPLE_POSITION);
  const toothNumber = formatToothNumber(EXAMPLE_ARCH, EXAMPLE_POSITION, value);
  return (
    <Card style={styles.card}>
      <Chart
        dentition={EXAMPLE_DENTITION}
        notation={value}
        highlights={EXAMPLE_HIGHLIGHTS}
        label={`Upper teeth in ${value} notation`}
        style={styles.chart}
      />
      <Text variant="callout" color="textSecondary" align="center">
        {toothName}:{' '}
        <Text variant="calloutStrong" color="primary">
          {toothNumber}
        </Text>
      </Text>
      <SegmentedChoice
        label="Tooth notation"
        options={NOTATION_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  chart: { height: 256 },
});
