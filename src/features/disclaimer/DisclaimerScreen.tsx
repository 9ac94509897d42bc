import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Screen, spacing, Text, type PressHandler } from '../../ui';
import { DisclaimerNotice } from './DisclaimerNotice';

export function DisclaimerScreen({ onAccept }: { onAccept: PressHandler }): ReactElement {
  return (
    <Screen scrollable>
      <View style={styles.introduction}>
        <Text role="heading" variant="display">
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
  introduction: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.sm },
});
