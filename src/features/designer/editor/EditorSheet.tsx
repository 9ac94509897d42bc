import { useIsFocused } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { InlineSheet } from '../../../ui';
import { useEditorMetrics } from './useEditorMetrics';

type SheetContent = Pick<
  ComponentProps<typeof InlineSheet>,
  'title' | 'subtitle' | 'headerAccessory' | 'children'
> & {
  /** Set when a selection changes the length of the content, so that the options do not move. */
  hasFixedHeight?: boolean;
};

interface EditorSheetProps {
  /** Null closes the sheet, which keeps its last content while it slides out. */
  content: SheetContent | null;
  onClose: () => void;
}

const EMPTY_CONTENT: SheetContent = { title: '', children: null };

export function EditorSheet({ content, onClose }: EditorSheetProps): ReactElement {
  const isScreenFocused = useIsFocused();
  const { maxSheetHeight } = useEditorMetrics();
  const { hasFixedHeight, ...sheetProps } = content ?? EMPTY_CONTENT;
  return (
    <InlineSheet
      {...sheetProps}
      visible={content !== null}
      minHeight={hasFixedHeight ? maxSheetHeight : undefined}
      maxHeight={maxSheetHeight}
      isScreenFocused={isScreenFocused}
      onClose={onClose}
    />
  );
}
