import type { ReactElement } from 'react';

import type { AnsweredItem, PracticeItem } from '../../../domain';
import { ClaspAnswer, ClaspQuestion } from './ClaspQuestion';
import { ClassAnswer, ClassQuestion } from './ClassQuestion';
import type { AnswerProps, QuestionProps } from './questionProps';
import { ReviewAnswer } from './ReviewAnswer';
import { ReviewQuestion } from './ReviewQuestion';

/** The screen that asks `item`. */
export function Question({
  item,
  ...screenProps
}: QuestionProps<PracticeItem, AnsweredItem>): ReactElement {
  switch (item.mode) {
    case 'approveReturn':
      return <ReviewQuestion item={item} {...screenProps} />;
    case 'whichClasp':
      return <ClaspQuestion item={item} {...screenProps} />;
    case 'nameClass':
      return <ClassQuestion item={item} {...screenProps} />;
  }
}

/** The screen that draws the right answer to `item`, above the feedback panel. */
export function RevealedAnswer({ item, header }: AnswerProps<AnsweredItem>): ReactElement {
  switch (item.mode) {
    case 'approveReturn':
      return <ReviewAnswer item={item} header={header} />;
    case 'whichClasp':
      return <ClaspAnswer item={item} header={header} />;
    case 'nameClass':
      return <ClassAnswer item={item} header={header} />;
  }
}
