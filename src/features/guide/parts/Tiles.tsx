import { chunk } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHART_ASPECT_RATIO } from '../../../chart';
import { PressableCard, spacing, Text, useHasLargeText } from '../../../ui';
import type { ComponentPage, GuidePage } from '../content/guidePages';
import { buildExample } from '../examples/buildExample';
import { openPage } from '../openPage';
import { DrawingFrame, ExampleChart } from './Drawing';

interface Tile {
  readonly page: GuidePage;
  readonly drawing: ReactNode;
  readonly summary?: string;
}

interface TileGridProps {
  /** Its length must be a multiple of `columnCount`. */
  readonly tiles: readonly Tile[];
  readonly columnCount?: number;
}

/** Links to pages by their drawings. With large text, the grid has a single column. */
export function TileGrid({ tiles, columnCount = 2 }: TileGridProps): ReactElement[] {
  const hasLargeText = useHasLargeText();
  return chunk(tiles, hasLargeText ? 1 : columnCount).map((row) => (
    <View key={row[0].page.path} style={styles.row}>
      {row.map(({ page, drawing, summary }) => (
        <PressableCard
          key={page.path}
          aria-label={page.title}
          accessibilityHint={summary}
          onPress={() => openPage(page)}
          style={styles.tile}
        >
          {drawing}
          <View style={[styles.labels, row.length > 2 && styles.narrowLabels]}>
            <Text variant={summary === undefined ? 'calloutStrong' : 'bodyStrong'}>
              {page.title}
            </Text>
            {summary !== undefined && (
              <Text variant="callout" color="textSecondary">
                {summary}
              </Text>
            )}
          </View>
        </PressableCard>
      ))}
    </View>
  ));
}

interface ComponentGridProps {
  readonly pages: readonly ComponentPage[];
  readonly columnCount?: number;
}

export function ComponentGrid({ pages, columnCount }: ComponentGridProps): ReactElement {
  const tiles = pages.map((page) => ({
    page,
    drawing: (
      <DrawingFrame>
        <ExampleChart
          example={buildExample(page.example)}
          label={null}
          aspectRatio={CHART_ASPECT_RATIO}
          showUndercuts={page.type === 'clasp'}
        />
      </DrawingFrame>
    ),
  }));
  return <TileGrid tiles={tiles} columnCount={columnCount} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, gap: spacing.xs, padding: spacing.sm },
  labels: { padding: spacing.xs },
  narrowLabels: { paddingHorizontal: 0 },
});
