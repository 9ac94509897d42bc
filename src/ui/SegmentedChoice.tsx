import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from './fontScale';
import { OptionButton } from './OptionButton';
import { spacing } from './tokens';

/** The average glyph width of an option's label at a font scale of 1. */
const CHARACTER_WIDTH_POINTS = 8;

interface SegmentedChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; disabled?: boolean }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedChoice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedChoiceProps<Value>): ReactElement {
  const fontScale = useFontScale();
  // One basis for all options gives them equal widths, and wraps the row when they do not fit.
  const maxLabelLength = Math.max(...options.map((option) => option.label.length));
  const flexBasis = maxLabelLength * CHARACTER_WIDTH_POINTS * fontScale + spacing.sm;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <OptionButton
          key={option.value}
          label={option.label}
          selected={option.value === value}
          disabled={option.disabled}
          onPress={() => onChange(option.value)}
          style={[styles.option, { flexBasis }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, paddingHorizontal: 0 },
});
