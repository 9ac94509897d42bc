import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';

import { createHighlights } from '../../../../chart';
import {
  MARK_TABLE,
  TOPIC_LABELS,
  type Design,
  type PracticeTopic,
  type Remark,
} from '../../../../domain';
import { Button, Sheet, Text } from '../../../../ui';
import { ItemChart } from '../../ItemChart';
import { MARK_STYLES } from './markStyles';

const RESERVED_HEIGHT_POINTS = 360;

export interface SelectedRemark extends Remark {
  readonly topic: PracticeTopic;
}

interface RemarkSheetProps {
  design: Design;
  /** Null closes the sheet. */
  remark: SelectedRemark | null;
  onClose: () => void;
}

/** Shows the teeth of a remark on the student's design. */
export function RemarkSheet({ design, remark, onClose }: RemarkSheetProps): ReactElement {
  const ruleId = remark?.ruleId;

  function openGuidePage(): void {
    onClose();
    router.navigate(`/guide/rule/${ruleId}`);
  }

  return (
    <Sheet
      visible={remark !== null}
      title={remark?.title ?? ''}
      subtitle={
        remark ? `${TOPIC_LABELS[remark.topic]} · ${MARK_TABLE[remark.mark].label}` : undefined
      }
      onClose={onClose}
      footer={
        ruleId && (
          <Button label="Learn more" variant="tonal" icon={BookOpen} onPress={openGuidePage} />
        )
      }
    >
      {remark && (
        <>
          <ItemChart
            design={design}
            highlights={createHighlights(remark.toothPositions, MARK_STYLES[remark.mark].tone)}
            showFulcrumLine={
              remark.topic === 'indirectRetention' || ruleId === 'clasp-anterior-to-fulcrum'
            }
            reservedHeightPoints={RESERVED_HEIGHT_POINTS}
          />
          <Text>{remark.reason}</Text>
        </>
      )}
    </Sheet>
  );
}
