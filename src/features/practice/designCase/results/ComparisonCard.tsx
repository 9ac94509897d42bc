import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Design } from '../../../../domain';
import { Icon, PressableCard, spacing, Text } from '../../../../ui';
import { ChartTile } from '../../ChartTile';

const TILE_SIZE_POINTS = 72;

interface ComparisonCardProps {
  modelDesign: Design;
  onPress: () => void;
}

export function ComparisonCard({ modelDesign, onPress }: ComparisonCardProps): ReactElement {
  const { dentition, components } = modelDesign;
  return (
    <PressableCard aria-label="Model answer" onPress={onPress} style={styles.card}>
      <ChartTile dentition={dentition} components={components} style={styles.tile} />
      <View style={styles.labels}>
        <Text variant="bodyStrong">Model answer</Text>
        <Text variant="callout" color="textSecondary">
          Compare it with yours.
        </Text>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  tile: { width: TILE_SIZE_POINTS, height: TILE_SIZE_POINTS },
  labels: { flex: 1 },
});
