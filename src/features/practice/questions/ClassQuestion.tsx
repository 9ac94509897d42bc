import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ClassItem } from '../../../domain';
import { Button, Card, Screen, spacing } from '../../../ui';
import { ItemChart } from '../ItemChart';
import { listAnswerHighlights } from '../itemHighlights';
import { ClassPicker, EMPTY_CLASS_SELECTION } from './ClassPicker';
import type { AnswerProps, QuestionProps } from './questionProps';
import { QuestionTitle } from './QuestionTitle';

const RESERVED_HEIGHT_POINTS = 345;

interface ClassQuestionProps extends QuestionProps<ClassItem> {
  /** Shown above the chart in place of the question's title. */
  prompt?: ReactNode;
}

export function ClassQuestion({
  item,
  header,
  onAnswer,
  prompt = <QuestionTitle title="Which Kennedy class?" />,
}: ClassQuestionProps): ReactElement {
  const [selection, setSelection] = useState(EMPTY_CLASS_SELECTION);
  const { kennedyClass, modificationCount } = selection;

  function submitSelection(): void {
    if (kennedyClass === null) return;
    setSelection(EMPTY_CLASS_SELECTION);
    onAnswer({ ...item, answer: { kennedyClass, modificationCount } });
  }

  return (
    <Screen
      scrollable
      header={header}
      contentStyle={styles.content}
      footer={
        <>
          <ClassPicker value={selection} onChange={setSelection} />
          <Button label="Submit" disabled={kennedyClass === null} onPress={submitSelection} />
        </>
      }
    >
      {prompt}
      <Card style={styles.chartCard}>
        <ItemChart design={item.design} reservedHeightPoints={RESERVED_HEIGHT_POINTS} />
      </Card>
    </Screen>
  );
}

export function ClassAnswer({ item, header }: AnswerProps<ClassItem>): ReactElement {
  return (
    <Screen scrollable header={header} contentStyle={styles.content}>
      <Card style={styles.chartCard}>
        <ItemChart
          design={item.design}
          highlights={listAnswerHighlights(item)}
          reservedHeightPoints={RESERVED_HEIGHT_POINTS}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.sm },
  chartCard: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
  },
});
