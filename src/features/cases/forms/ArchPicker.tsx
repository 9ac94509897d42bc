import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chart } from '../../../chart';
import { ARCH_LABELS, ARCHES, createDentition, type Arch } from '../../../domain';
import { MAX_FIXED_BAR_FONT_SCALE, OptionButton, spacing, Text } from '../../../ui';

const JAW_LABELS: Record<Arch, string> = { maxillary: 'Upper jaw', mandibular: 'Lower jaw' };
const FULL_DENTITIONS = ARCHES.map(createDentition);
const CHART_SIZE_POINTS = 88;

interface ArchPickerProps {
  readonly value: Arch;
  readonly onChange: (arch: Arch) => void;
}

export function ArchPicker({ value, onChange }: ArchPickerProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="calloutStrong">Arch</Text>
      <View role="radiogroup" aria-label="Arch" style={styles.options}>
        {ARCHES.map((arch, index) => (
          <OptionButton
            key={arch}
            variant="outlined"
            label={ARCH_LABELS[arch]}
            selected={arch === value}
            onPress={() => onChange(arch)}
            style={styles.option}
          >
            <Chart
              isThumbnail
              label={null}
              dentition={FULL_DENTITIONS[index]}
              style={styles.chart}
            />
            <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}>
              {ARCH_LABELS[arch]}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}
            >
              {JAW_LABELS[arch]}
            </Text>
          </OptionButton>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  options: { flexDirection: 'row', gap: spacing.md },
  chart: { width: CHART_SIZE_POINTS, height: CHART_SIZE_POINTS, marginBottom: spacing.xs },
  option: { flex: 1, paddingVertical: spacing.md },
});
