import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, type Action } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii, spacing, toneColors, type Tone } from './tokens';

interface MessageStateProps {
  title: string;
  message: string;
  icon?: IconComponent;
  /** A drawing to show instead of an icon. */
  illustration?: ReactNode;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
}

/** An empty, error or success state. It centres in the free space and scrolls when taller. */
export function MessageState({
  title,
  message,
  icon,
  illustration,
  tone = 'primary',
  action,
  secondaryAction,
}: MessageStateProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, container } = toneColors[tone];
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {illustration}
      {icon && (
        <View style={[styles.iconTile, { backgroundColor: colors[container] }]}>
          <Icon icon={icon} color={foreground} size="extraLarge" />
        </View>
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 80,
    borderRadius: radii.sheet,
  },
  texts: { gap: spacing.sm, width: '100%', maxWidth: 340 },
  actions: { gap: spacing.xs, minWidth: 200, maxWidth: '100%' },
});
