import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { announceMessage } from './announceMessage';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { spacing } from './tokens';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** A disabled stepper shows a dash instead of its value. */
  disabled?: boolean;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  disabled = false,
}: StepperProps): ReactElement {
  function changeValue(nextValue: number): void {
    onChange(nextValue);
    announceMessage(`${label}: ${nextValue}`);
  }

  return (
    <Card style={styles.card}>
      <Text
        variant="bodyStrong"
        color={disabled ? 'textSecondary' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </Text>
      <View style={styles.controls}>
        <IconButton
          icon={Minus}
          label={`Decrease ${label.toLowerCase()}`}
          outlined
          disabled={disabled || value <= min}
          onPress={() => changeValue(value - 1)}
        />
        <Text variant="heading" align="center" style={styles.value}>
          {disabled ? '–' : value}
        </Text>
        <IconButton
          icon={Plus}
          label={`Increase ${label.toLowerCase()}`}
          outlined
          disabled={disabled || value >= max}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  label: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 48, fontVariant: ['tabular-nums'] },
});
