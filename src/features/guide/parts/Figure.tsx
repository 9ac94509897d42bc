import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CLINICAL_CONDITION_TABLE, listActiveConditions, type Dentition } from '../../../domain';
import { Badge, Card, spacing, Text } from '../../../ui';
import type { Note } from '../content/notes';

/** A card that stacks a drawing, its badges and its caption. */
export function Figure({ children }: { children: ReactNode }): ReactElement {
  return <Card style={styles.figure}>{children}</Card>;
}

export function BadgeRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.badges}>{children}</View>;
}

/** Names the clinical conditions of an example, which the chart does not draw. */
export function ConditionBadges({ dentition }: { dentition: Dentition }): ReactElement[] {
  return listActiveConditions(dentition).map((condition) => (
    <Badge key={condition} label={CLINICAL_CONDITION_TABLE[condition].label} tone="warning" />
  ));
}

export function Caption({ title, text }: Note): ReactElement {
  return (
    <View style={styles.caption}>
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      <Text variant="callout" color="textSecondary">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  caption: { gap: spacing.xs },
});
