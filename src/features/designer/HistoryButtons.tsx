import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';

import { IconButton } from '../../ui';

export interface HistoryButtonsProps {
  canUndo: boolean;
  canRedo: boolean;
  onUndo: () => void;
  onRedo: () => void;
}

export const HistoryButtons = memo(function HistoryButtons({
  canUndo,
  canRedo,
  onUndo,
  onRedo,
}: HistoryButtonsProps): ReactElement {
  return (
    <>
      <IconButton icon={Undo2} label="Undo" disabled={!canUndo} onPress={onUndo} />
      <IconButton icon={Redo2} label="Redo" disabled={!canRedo} onPress={onRedo} />
    </>
  );
});
