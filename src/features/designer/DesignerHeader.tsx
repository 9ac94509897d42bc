import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';

import { ARCH_LABELS, type Arch } from '../../domain';
import { IconButton, ScreenHeader } from '../../ui';
import type { SaveStatus } from '../cases';
import { useEditorMetrics } from './editor/useEditorMetrics';
import { HistoryButtons, type HistoryButtonsProps } from './HistoryButtons';

const SAVE_STATUS_LABELS: Record<SaveStatus, string> = {
  saved: 'Saved',
  pending: 'Saving…',
  failed: 'Not saved',
};

interface DesignerHeaderProps extends HistoryButtonsProps {
  name: string;
  arch: Arch;
  saveStatus: SaveStatus;
  onOpenOptions: () => void;
}

export const DesignerHeader = memo(function DesignerHeader({
  name,
  arch,
  saveStatus,
  onOpenOptions,
  ...historyProps
}: DesignerHeaderProps): ReactElement {
  const isNarrow = useEditorMetrics().widthClass === 'narrow';
  const statusLabel = SAVE_STATUS_LABELS[saveStatus];
  return (
    <ScreenHeader
      title={name}
      subtitle={isNarrow ? statusLabel : `${ARCH_LABELS[arch]} · ${statusLabel}`}
      onBack={router.back}
      actions={
        <>
          <HistoryButtons {...historyProps} />
          <IconButton icon={Ellipsis} label="Case options" onPress={onOpenOptions} />
        </>
      }
    />
  );
});
