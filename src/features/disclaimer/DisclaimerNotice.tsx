import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, spacing, Text } from '../../ui';
import { DISCLAIMER_MESSAGE, DISCLAIMER_TITLE } from './disclaimerText';

export function DisclaimerNotice(): ReactElement {
  return (
    <Card style={styles.card}>
      <Icon icon={GraduationCap} color="primary" size="large" />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{DISCLAIMER_TITLE}</Text>
        <Text variant="callout" color="textSecondary">
          {DISCLAIMER_MESSAGE}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
});
