import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Screen, spacing, Text, type PressHandler } from '../../ui';
import { DisclaimerNotice } from './DisclaimerNotice';
import { FrameworkIllustration } from './FrameworkIllustration';

/** Below this window width, the headline needs more than two lines at the display size. */
const MIN_DISPLAY_HEADLINE_WIDTH_POINTS = 360;

export function DisclaimerScreen({ onAccept }: { onAccept: PressHandler }): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_DISPLAY_HEADLINE_WIDTH_POINTS;
  return (
    <Screen scrollable contentStyle={styles.content}>
      <View style={styles.introduction}>
        <FrameworkIllustration style={styles.illustration} />
        <Text role="heading" variant={isNarrow ? 'title' : 'display'}>
          Learn partial denture design by drawing it
        </Text>
        <Text color="textSecondary">
          Tap the missing teeth. See the class, the framework and the reason for every part.
        </Text>
      </View>
      <DisclaimerNotice />
      <Button label="I understand" onPress={onAccept} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 440 },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.sm },
  illustration: { flexGrow: 1, minHeight: 112, maxHeight: 340, margin: spacing.md },
});
