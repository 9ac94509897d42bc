import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chart } from '../../../chart';
import {
  createPartialDentition,
  KENNEDY_CLASSES,
  PRACTICE_TOPICS,
  TOPIC_LABELS,
  type Dentition,
  type KennedyClass,
} from '../../../domain';
import {
  Badge,
  Button,
  Icon,
  OptionButton,
  Screen,
  ScreenHeader,
  SectionHeader,
  spacing,
  Text,
} from '../../../ui';
import { QuestionTitle } from '../questions/QuestionTitle';
import { useIsCompactHeight } from '../useIsCompactHeight';
import { EXERCISE_TITLE } from './exerciseTitle';

const EXAMPLE_ARCHES: Record<KennedyClass, Dentition> = {
  I: createPartialDentition('maxillary', [1, 2, 3, 4, 13, 14, 15, 16]),
  II: createPartialDentition('maxillary', [1, 13, 14, 15, 16]),
  III: createPartialDentition('maxillary', [1, 12, 13, 14, 16]),
  IV: createPartialDentition('maxillary', [1, 7, 8, 9, 10, 16]),
};

/** The height of an example arch as a fraction of the window height. */
const EXAMPLE_HEIGHT_RATIOS = { regular: 0.15, compact: 0.125 };

interface CasePickerProps {
  /** Null is a random class. */
  value: KennedyClass | null;
  onChange: (value: KennedyClass | null) => void;
  onStart: () => void;
}

export function CasePicker({ value, onChange, onStart }: CasePickerProps): ReactElement {
  const isCompact = useIsCompactHeight();
  const exampleHeight =
    useWindowDimensions().height * EXAMPLE_HEIGHT_RATIOS[isCompact ? 'compact' : 'regular'];
  return (
    <Screen
      scrollable
      header={<ScreenHeader title={EXERCISE_TITLE} onBack={router.back} />}
      footer={<Button label="Start" icon={Play} onPress={onStart} />}
    >
      <View style={styles.introduction}>
        <QuestionTitle title="Choose your case" />
        <Text variant={isCompact ? 'callout' : 'body'} color="textSecondary">
          Classify a surveyed arch, design its framework unaided, and get it marked.
        </Text>
      </View>
      <View role="radiogroup" aria-label="Class of the case" style={styles.options}>
        <OptionButton
          label="Random"
          variant="outlined"
          selected={value === null}
          onPress={() => onChange(null)}
          style={[styles.randomOption, !isCompact && styles.tallOption]}
        >
          <Icon icon={Shuffle} color="primary" size="large" />
          <View style={styles.randomLabels}>
            <Text variant="bodyStrong">Random</Text>
            <Text variant="callout" color="textSecondary">
              Any class, as in the exam.
            </Text>
          </View>
        </OptionButton>
        {KENNEDY_CLASSES.map((kennedyClass) => (
          <OptionButton
            key={kennedyClass}
            label={`Class ${kennedyClass}`}
            variant="outlined"
            selected={value === kennedyClass}
            onPress={() => onChange(kennedyClass)}
            style={styles.classOption}
          >
            <Chart
              isThumbnail
              dentition={EXAMPLE_ARCHES[kennedyClass]}
              label={null}
              style={{ width: '100%', height: exampleHeight }}
            />
            <Text variant="bodyStrong">Class {kennedyClass}</Text>
          </OptionButton>
        ))}
      </View>
      {!isCompact && (
        <>
          <SectionHeader title="Marked stage by stage" />
          <View style={styles.stages}>
            {PRACTICE_TOPICS.map((topic) => (
              <Badge key={topic} label={TOPIC_LABELS[topic]} />
            ))}
          </View>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  randomOption: {
    width: '100%',
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  tallOption: { paddingVertical: spacing.lg },
  randomLabels: { flex: 1 },
  stages: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  classOption: { flexGrow: 1, flexBasis: '40%' },
});
