import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Chart } from '../../../chart';
import type { CaseSummary } from '../../../storage';
import { createThemedStyles, Icon, radii, spacing } from '../../../ui';
import type { DesignLoader } from './createDesignLoader';
import { useRowDesign } from './useRowDesign';

const WINDOW_WIDTH_FRACTION = 0.225;
const MAX_WIDTH_POINTS = 104;

interface CaseThumbnailProps {
  readonly summary: CaseSummary;
  readonly loadDesign: DesignLoader;
  readonly onUnreadableChange: (caseId: string | null) => void;
}

/** Holds the design in its own state, so that a load does not re-render the rest of the row. */
export function CaseThumbnail({
  summary,
  loadDesign,
  onUnreadableChange,
}: CaseThumbnailProps): ReactElement {
  const styles = useStyles();
  const { design, isCurrent } = useRowDesign(summary, loadDesign, onUnreadableChange);
  const width = Math.min(useWindowDimensions().width * WINDOW_WIDTH_FRACTION, MAX_WIDTH_POINTS);
  if (!summary.isReadable) {
    return (
      <View style={[styles.tile, styles.unreadableTile, { width }]}>
        <Icon icon={FileExclamationPoint} color="warning" size="extraLarge" />
      </View>
    );
  }
  return (
    <View style={[styles.tile, { width }]}>
      {typeof design === 'object' && (
        // A stale chart is hidden, not unmounted, so a recycled row reuses its native SVG views.
        <View style={[styles.chartFrame, !isCurrent && styles.hidden]}>
          <Chart
            isThumbnail
            label={null}
            dentition={design.dentition}
            components={design.components}
            style={styles.chart}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderRadius: radii.small,
    backgroundColor: colors.background,
  },
  unreadableTile: { backgroundColor: colors.warningContainer },
  chartFrame: { position: 'absolute', inset: spacing.xs },
  chart: { width: '100%', height: '100%' },
  hidden: { opacity: 0 },
}));
