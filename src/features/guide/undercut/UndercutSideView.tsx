import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SceneSvg } from '../../../chart';
import { formatUndercutDepth } from '../../../domain';
import { spacing } from '../../../ui';
import { DrawingFrame } from '../parts/Drawing';
import {
  drawOverviewLabels,
  drawUndercutDetail,
  drawUndercutOverview,
  UNDERCUT_VIEW_BOX,
  type ClaspedTooth,
} from './undercutShapes';

export function UndercutSideView(claspedTooth: ClaspedTooth): ReactElement {
  const { tooth, depth, isCastArm } = claspedTooth;
  const arm = isCastArm ? 'a cast arm' : 'a wrought wire';
  return (
    <View
      accessible
      role="img"
      aria-label={`Side view of a ${tooth} with the tip of ${arm} in ${formatUndercutDepth(depth)} of undercut`}
      style={styles.panels}
    >
      <DrawingFrame style={styles.panel}>
        <SceneSvg
          viewBox={UNDERCUT_VIEW_BOX}
          groups={[drawUndercutOverview(claspedTooth), drawOverviewLabels()]}
        />
      </DrawingFrame>
      <DrawingFrame style={styles.panel}>
        <SceneSvg viewBox={UNDERCUT_VIEW_BOX} groups={[drawUndercutDetail(claspedTooth)]} />
      </DrawingFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  panels: { flexDirection: 'row', gap: spacing.sm },
  panel: { flex: 1, aspectRatio: UNDERCUT_VIEW_BOX.width / UNDERCUT_VIEW_BOX.height },
});
