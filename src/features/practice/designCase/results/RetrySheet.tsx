import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, Sheet, Text } from '../../../../ui';

interface RetrySheetProps {
  visible: boolean;
  onRetry: (keepsDesign: boolean) => void;
  onClose: () => void;
}

export function RetrySheet({ visible, onRetry, onClose }: RetrySheetProps): ReactElement {
  return (
    <Sheet title="Try this case again" visible={visible} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon={Pencil}
          title="Keep my design"
          description="Correct what you submitted."
          onPress={() => onRetry(true)}
        />
        <ListRow
          icon={Eraser}
          title="Start from blank"
          description="Undo brings your design back."
          onPress={() => onRetry(false)}
        />
      </ListGroup>
      <Text variant="callout" color="textSecondary" align="center">
        Only your first attempt counts towards weak topics.
      </Text>
    </Sheet>
  );
}
