import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatUndercutDepth, GAUGE_DEPTHS, type GaugeDepth } from '../../../domain';
import { OptionButton, spacing, Text } from '../../../ui';
import { formatDepthInInches } from './depthSuitability';

interface DepthPickerProps {
  readonly value: GaugeDepth;
  readonly onChange: (depth: GaugeDepth) => void;
}

export function DepthPicker({ value, onChange }: DepthPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Undercut depth" style={styles.group}>
      {GAUGE_DEPTHS.map((depth) => (
        <OptionButton
          key={depth}
          label={`${formatUndercutDepth(depth)}, ${formatDepthInInches(depth)}`}
          selected={depth === value}
          onPress={() => onChange(depth)}
          style={styles.option}
        >
          <Text variant="calloutStrong" color={depth === value ? 'onPrimary' : 'text'}>
            {formatUndercutDepth(depth)}
          </Text>
          <Text variant="caption" color={depth === value ? 'onPrimary' : 'textSecondary'}>
            {formatDepthInInches(depth)}
          </Text>
        </OptionButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1 },
});
