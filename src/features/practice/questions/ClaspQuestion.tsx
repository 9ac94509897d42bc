import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  CLASP_TABLE,
  formatToothNumber,
  type Answered,
  type ClaspItem,
  type ClaspType,
} from '../../../domain';
import {
  Card,
  createThemedStyles,
  Icon,
  PressableCard,
  radii,
  Screen,
  spacing,
  Text,
} from '../../../ui';
import { useNotation } from '../../settings';
import { useIsCompactHeight } from '../useIsCompactHeight';
import { AbutmentCard } from './AbutmentCard';
import type { AnswerProps, QuestionProps } from './questionProps';
import { QuestionTitle } from './QuestionTitle';

const OPTION_MARKS = {
  correct: { icon: Check, color: 'success', description: 'correct answer' },
  chosen: { icon: X, color: 'error', description: 'your answer, wrong' },
  other: { icon: null, color: 'textSecondary', description: 'wrong' },
} as const;

function getOptionMark(item: Answered<ClaspItem>, option: ClaspType): keyof typeof OPTION_MARKS {
  if (option === item.correctAnswer) return 'correct';
  return option === item.answer ? 'chosen' : 'other';
}

function ClaspTitle({ item }: { item: ClaspItem }): ReactElement {
  const tooth = formatToothNumber(item.design.dentition.arch, item.position, useNotation());
  return <QuestionTitle title={`Which clasp for ${tooth}?`} />;
}

export function ClaspQuestion({ item, header, onAnswer }: QuestionProps<ClaspItem>): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactHeight();
  return (
    <Screen scrollable header={header}>
      <ClaspTitle item={item} />
      <AbutmentCard item={item} showsFramework={false} />
      <View style={isCompact ? [styles.options, styles.bottomAligned] : styles.optionColumn}>
        {item.options.map((answer) => (
          <PressableCard
            key={answer}
            aria-label={CLASP_TABLE[answer].label}
            onPress={() => onAnswer({ ...item, answer })}
            style={[styles.option, !isCompact && styles.fullWidthOption]}
          >
            <Text variant="bodyStrong" align="center" style={styles.optionLabel}>
              {CLASP_TABLE[answer].label}
            </Text>
          </PressableCard>
        ))}
      </View>
    </Screen>
  );
}

export function ClaspAnswer({ item, header }: AnswerProps<Answered<ClaspItem>>): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactHeight();
  return (
    <Screen scrollable header={header} contentStyle={styles.answerContent}>
      {!isCompact && <ClaspTitle item={item} />}
      <AbutmentCard item={item} showsFramework />
      <View style={styles.options}>
        {item.options.map((option) => {
          const mark = getOptionMark(item, option);
          const { icon, color, description } = OPTION_MARKS[mark];
          const { label } = CLASP_TABLE[option];
          return (
            <Card
              key={option}
              accessible
              role="group"
              aria-label={`${label}, ${description}`}
              style={[styles.option, mark !== 'other' && styles[mark]]}
            >
              {icon && <Icon icon={icon} color={color} />}
              <Text variant="bodyStrong" color={color} align="center" style={styles.optionLabel}>
                {label}
              </Text>
            </Card>
          );
        })}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  answerContent: { paddingBottom: spacing.md },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 60,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  bottomAligned: { marginTop: 'auto' },
  optionColumn: { flexGrow: 1, gap: spacing.sm },
  fullWidthOption: { flexBasis: 'auto', maxHeight: 88 },
  optionLabel: { flexShrink: 1 },
  correct: { borderColor: colors.success, backgroundColor: colors.successContainer },
  chosen: { borderColor: colors.error, backgroundColor: colors.errorContainer },
}));
