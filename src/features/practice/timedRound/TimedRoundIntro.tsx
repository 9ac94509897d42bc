import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chart } from '../../../chart';
import {
  Badge,
  Button,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  spacing,
  Text,
} from '../../../ui';
import { EXERCISE_ILLUSTRATIONS } from '../exerciseIllustrations';
import { EXERCISES } from '../exercises';
import { useIsCompactHeight } from '../useIsCompactHeight';
import { usePracticeScores } from '../useStoredProgress';
import { TIME_LIMIT_SECONDS } from './timedRoundMachine';

export function TimedRoundIntro({ onStart }: { onStart: () => void }): ReactElement {
  const isCompact = useIsCompactHeight();
  const scores = usePracticeScores().result?.unwrapOr([]);
  const bestScore = scores?.find(({ mode }) => mode === 'nameClass')?.best ?? 0;
  return (
    <Screen
      scrollable
      header={<ScreenHeader title={EXERCISES.nameClass.title} onBack={router.back} />}
      footer={<Button label="Start" icon={Play} onPress={onStart} />}
    >
      <View style={styles.introduction}>
        {!isCompact && (
          <Chart {...EXERCISE_ILLUSTRATIONS.nameClass} label={null} style={styles.illustration} />
        )}
        <Text role="heading" variant="title" align="center">
          How many can you name?
        </Text>
        {bestScore > 0 && <Badge label={`Your best: ${bestScore}`} tone="primary" icon={Trophy} />}
      </View>
      <ListGroup>
        <ListRow
          icon={Timer}
          title={`${TIME_LIMIT_SECONDS} seconds`}
          description="The clock keeps running if you switch apps."
        />
        <ListRow
          icon={CheckCheck}
          title="Class and modifications"
          description="Both must be right to score."
        />
        <ListRow
          icon={CircleDashed}
          title="Dashed means missing"
          description="Third molars are always missing and never count."
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  illustration: { width: '75%' },
});
