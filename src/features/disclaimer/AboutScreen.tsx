import Constants from 'expo-constants';
import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup, ListRow, Screen, ScreenHeader, SectionHeader, spacing, Text } from '../../ui';
import { DISCLAIMER_MESSAGE, DISCLAIMER_TITLE } from './disclaimerText';
import { FrameworkIllustration } from './FrameworkIllustration';

export function AboutScreen(): ReactElement {
  return (
    <Screen scrollable header={<ScreenHeader title="About and disclaimer" onBack={router.back} />}>
      <View style={styles.identity}>
        <FrameworkIllustration style={styles.illustration} />
        <Text variant="title" align="center">
          Dental Design Learning
        </Text>
        <Text variant="callout" color="textSecondary">
          Version {Constants.expoConfig?.version}
        </Text>
      </View>
      <ListGroup>
        <ListRow icon={GraduationCap} title={DISCLAIMER_TITLE} description={DISCLAIMER_MESSAGE} />
        <ListRow
          icon={Stethoscope}
          title="Not reviewed by a clinician"
          description="The rules follow published teaching, and schools differ. Where your instructor disagrees, follow your instructor."
        />
      </ListGroup>
      <SectionHeader title="Privacy" />
      <ListGroup>
        <ListRow
          icon={WifiOff}
          title="Works offline"
          description="The app never connects to the internet."
        />
        <ListRow
          icon={ShieldCheck}
          title="No tracking"
          description="There are no accounts, analytics, adverts or purchases."
        />
        <ListRow
          icon={Smartphone}
          title="Stored on this device"
          description="On iPhone and iPad, cases and scores are part of your own device backup. On Android they are not backed up. Removing the app deletes them."
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
  illustration: { width: 136, height: 112 },
});
