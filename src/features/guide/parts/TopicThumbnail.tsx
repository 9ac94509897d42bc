import BookA from 'lucide-react-native/icons/book-a';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SceneSvg, type Box } from '../../../chart';
import { Icon } from '../../../ui';
import type { TopicId } from '../content/topicTable';
import { buildExample } from '../examples/buildExample';
import { CLASS_EXAMPLES } from '../examples/classExamples';
import {
  CLASP_EXAMPLES,
  MAJOR_CONNECTOR_EXAMPLES,
  MESHWORK_EXAMPLE,
  REST_EXAMPLES,
} from '../examples/componentExamples';
import { drawDenture, drawFulcrumMarker, drawJaw } from '../fulcrum/fulcrumShapes';
import { drawUndercutOverview } from '../undercut/undercutShapes';
import { DrawingFrame, ExampleChart } from './Drawing';

const FULCRUM_THUMBNAIL_BOX: Box = { x: -11, y: -8, width: 30, height: 30 };
const UNDERCUT_THUMBNAIL_BOX: Box = { x: 0, y: 7, width: 35, height: 25 };

const THUMBNAIL_EXAMPLES = {
  classes: CLASS_EXAMPLES.I,
  applegate: CLASS_EXAMPLES.III,
  rests: REST_EXAMPLES.cingulum,
  clasps: CLASP_EXAMPLES.akers,
  'major-connectors': MAJOR_CONNECTOR_EXAMPLES.anteriorPosteriorStrap,
  'minor-connectors': MESHWORK_EXAMPLE,
  'clasp-choice': CLASP_EXAMPLES.rpi,
  'clasp-placement': CLASS_EXAMPLES.II,
};

function renderDrawing(topicId: TopicId): ReactElement {
  switch (topicId) {
    case 'fulcrum-line':
      return (
        <SceneSvg
          viewBox={FULCRUM_THUMBNAIL_BOX}
          groups={[drawJaw(), drawDenture(true), drawFulcrumMarker()]}
        />
      );
    case 'undercut':
      return (
        <SceneSvg
          viewBox={UNDERCUT_THUMBNAIL_BOX}
          groups={[drawUndercutOverview({ tooth: 'molar', depth: 0.5, isCastArm: true })]}
        />
      );
    case 'glossary':
      return <Icon icon={BookA} color="primary" size="large" />;
    case 'classes':
    case 'applegate':
      return (
        <ExampleChart
          example={buildExample(THUMBNAIL_EXAMPLES[topicId])}
          components={[]}
          label={null}
          isThumbnail
        />
      );
    default: {
      const example = buildExample(THUMBNAIL_EXAMPLES[topicId]);
      return (
        <ExampleChart example={example} label={null} isThumbnail={!example.closeUpPositions} />
      );
    }
  }
}

interface TopicThumbnailProps {
  readonly topicId: TopicId;
  /** Sets the size. */
  readonly style: StyleProp<ViewStyle>;
}

export function TopicThumbnail({ topicId, style }: TopicThumbnailProps): ReactElement {
  return <DrawingFrame style={[styles.frame, style]}>{renderDrawing(topicId)}</DrawingFrame>;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center' },
});
