import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chart } from '../../../chart';
import { KENNEDY_CLASSES, type KennedyClass } from '../../../domain';
import { MAX_FIXED_BAR_FONT_SCALE, OptionButton, spacing, Text } from '../../../ui';
import { buildExample } from '../examples/buildExample';
import { CLASS_EXAMPLES } from '../examples/classExamples';

interface ClassPickerProps {
  readonly value: KennedyClass;
  readonly onChange: (kennedyClass: KennedyClass) => void;
}

export function ClassPicker({ value, onChange }: ClassPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Kennedy class" style={styles.group}>
      {KENNEDY_CLASSES.map((kennedyClass) => (
        <OptionButton
          key={kennedyClass}
          label={`Class ${kennedyClass}`}
          variant="outlined"
          selected={kennedyClass === value}
          onPress={() => onChange(kennedyClass)}
          style={styles.option}
        >
          <Chart
            dentition={buildExample(CLASS_EXAMPLES[kennedyClass]).dentition}
            label={null}
            isThumbnail
          />
          <Text
            variant="captionStrong"
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}
          >
            Class {kennedyClass}
          </Text>
        </OptionButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1, justifyContent: 'flex-start', gap: spacing.xs, paddingHorizontal: spacing.xs },
});
