import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { spacing, toneColors, type Tone } from './tokens';

interface NoteCardProps {
  title: string;
  text: string;
  tone: Tone;
  icon: IconComponent;
  style?: StyleProp<ViewStyle>;
  /** Shown below `text`. */
  children?: ReactNode;
}

export function NoteCard({
  title,
  text,
  tone,
  icon,
  style,
  children,
}: NoteCardProps): ReactElement {
  const { foreground } = toneColors[tone];
  return (
    <Card tone={tone} style={[styles.card, style]}>
      <View style={styles.titleRow}>
        <Icon icon={icon} color={foreground} />
        <Text role="heading" variant="bodyStrong" color={foreground} style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="callout">{text}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
