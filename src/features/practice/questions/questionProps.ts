import type { ReactNode } from 'react';

import type { Answered, PracticeItem } from '../../../domain';

export interface QuestionProps<Item extends PracticeItem, Result = Answered<Item>> {
  item: Item;
  header: ReactNode;
  onAnswer: (answeredItem: Result) => void;
}

export interface AnswerProps<Item> {
  item: Item;
  header: ReactNode;
}
