import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionButton } from './OptionButton';
import { spacing } from './tokens';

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
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <OptionButton
          key={option.value}
          label={option.label}
          selected={option.value === value}
          disabled={option.disabled}
          onPress={() => onChange(option.value)}
          style={styles.option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
