import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chart } from '../../../chart';
import {
  formatUndercutDepth,
  GAUGE_DEPTHS,
  getSide,
  getTooth,
  UNDERCUT_DEPTHS,
  UNDERCUT_LABELS,
  type Arch,
  type UndercutDepth,
  type UndercutLocation,
  type UndercutZone,
} from '../../../domain';
import { createThemedStyles, OptionButton, radii, SegmentedChoice, spacing } from '../../../ui';
import type { Editor } from '../editor/useEditor';
import { useEditorMetrics } from '../editor/useEditorMetrics';
import { ResultingClasp } from './ResultingClasp';

const CLOSE_UP_HEIGHT_POINTS = 96;
const CLOSE_UP_WIDTH_POINTS = { narrow: 76, medium: 96, wide: 112 };

/** Arranges the zones as the chart draws them on a posterior tooth. */
function listZoneRows(arch: Arch, position: number): UndercutZone[][] {
  const isBuccalFirst = getSide(position) === 'right';
  const mesialRow: UndercutZone[] = isBuccalFirst ? ['MB', 'ML'] : ['ML', 'MB'];
  const distalRow: UndercutZone[] = isBuccalFirst ? ['DB', 'DL'] : ['DL', 'DB'];
  return arch === 'maxillary' ? [mesialRow, distalRow] : [distalRow, mesialRow];
}

interface UndercutFormProps {
  editor: Editor;
  position: number;
}

export function UndercutForm({ editor, position }: UndercutFormProps): ReactElement {
  const styles = useStyles();
  const closeUpWidth = CLOSE_UP_WIDTH_POINTS[useEditorMetrics().widthClass];
  const { dentition, components } = editor.design;
  const { undercutLocation, undercutDepth } = getTooth(dentition, position);
  const hasUndercut = undercutLocation !== 'none';

  function setUndercut(location: UndercutLocation, depth: UndercutDepth): void {
    editor.commitEdits([{ type: 'setUndercut', position, location, depth }]);
  }

  return (
    <>
      <View style={styles.locationRow}>
        <View style={[styles.closeUp, { width: closeUpWidth }]}>
          <Chart
            label={null}
            dentition={dentition}
            components={components}
            showUndercuts
            closeUpPositions={[position]}
            aspectRatio={closeUpWidth / CLOSE_UP_HEIGHT_POINTS}
          />
        </View>
        <View role="radiogroup" aria-label="Undercut location" style={styles.zones}>
          {listZoneRows(dentition.arch, position).map((zones, rowIndex) => (
            <View key={rowIndex} style={styles.zoneRow}>
              {zones.map((zone) => (
                <OptionButton
                  key={zone}
                  label={UNDERCUT_LABELS[zone]}
                  selected={zone === undercutLocation}
                  onPress={() => setUndercut(zone, hasUndercut ? undercutDepth : GAUGE_DEPTHS[0])}
                  style={styles.zone}
                />
              ))}
            </View>
          ))}
        </View>
      </View>
      <SegmentedChoice
        label="Undercut depth"
        options={UNDERCUT_DEPTHS.map((depth) =>
          depth === 0
            ? { value: depth, label: UNDERCUT_LABELS.none }
            : { value: depth, label: formatUndercutDepth(depth), disabled: !hasUndercut },
        )}
        value={undercutDepth}
        onChange={(depth) => setUndercut(depth === 0 ? 'none' : undercutLocation, depth)}
      />
      <ResultingClasp editor={editor} position={position} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  locationRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  closeUp: { borderRadius: radii.button, backgroundColor: colors.background, overflow: 'hidden' },
  zones: { flex: 1, gap: spacing.sm },
  zoneRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The shared minimum keeps the columns equal; larger text widens an option and wraps the row.
  zone: { flexGrow: 1, minWidth: '47%', paddingHorizontal: spacing.xs / 2 },
}));
