import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type Action } from './Button';
import { Card } from './Card';
import { useFontScale } from './fontScale';
import { Icon } from './Icon';
import { Text } from './Text';
import { radii, spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS = { error: CircleAlert, warning: TriangleAlert };

/** When the message would be narrower than this, the action wraps below it. */
const MIN_MESSAGE_WIDTH_POINTS = 112;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  action?: Action;
}

/** A message that stays until its cause is resolved. */
export function Banner({ message, tone = 'error', action }: BannerProps): ReactElement {
  const fontScale = useFontScale();
  const flexBasis = MIN_MESSAGE_WIDTH_POINTS * fontScale;
  useAnnouncement(message);
  return (
    <Card tone={tone} style={styles.banner}>
      <Icon icon={TONE_ICONS[tone]} color={tone} />
      <Text role="alert" variant="callout" style={[styles.message, { flexBasis }]}>
        {message}
      </Text>
      {action && <Button variant="secondary" size="compact" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  message: { flexGrow: 1, flexShrink: 1 },
});
