import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Icon,
  radii,
  spacing,
  Text,
  toneColors,
  useAnnouncement,
  type IconComponent,
  type Tone,
} from '../../../ui';

interface ReasonCardProps {
  tone: Tone;
  icon: IconComponent;
  title: string;
  reason: string;
  children?: ReactNode;
}

/** States the consequence of a choice, and announces its title whenever that changes. */
export function ReasonCard({ tone, icon, title, reason, children }: ReasonCardProps): ReactElement {
  const { foreground } = toneColors[tone];
  useAnnouncement(title);
  return (
    <Card tone={tone} style={styles.card}>
      <View style={styles.titleRow}>
        <Icon icon={icon} color={foreground} />
        <Text variant="bodyStrong" color={foreground} style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="callout">{reason}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md, borderRadius: radii.button },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
