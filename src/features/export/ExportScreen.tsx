import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DentalCase } from '../../domain';
import { useServices } from '../../services';
import { formatCount, MAX_FIXED_BAR_FONT_SCALE, Screen, ScreenHeader, Text } from '../../ui';
import { CaseDraftBoundary } from '../cases';
import { useNotation } from '../settings';
import { buildExportDocument } from './document/buildExportDocument';
import { PAPER_SIZE } from './document/pageLayout';
import { ExportActions } from './ExportActions';

export function ExportScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <CaseDraftBoundary caseId={id}>
      {({ dentalCase }) => <CaseExport dentalCase={dentalCase} />}
    </CaseDraftBoundary>
  );
}

function CaseExport({ dentalCase }: { readonly dentalCase: DentalCase }): ReactElement {
  const { HtmlPreview } = useServices();
  const notation = useNotation();
  const { html, pageCount } = useMemo(
    () => buildExportDocument(dentalCase, notation),
    [dentalCase, notation],
  );

  return (
    <Screen
      header={<ScreenHeader title="Export PDF" subtitle={dentalCase.name} onBack={router.back} />}
      footer={<ExportActions request={{ html, caseName: dentalCase.name, pageSize: PAPER_SIZE }} />}
      contentStyle={styles.content}
    >
      <HtmlPreview html={html} title="PDF preview" />
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}
      >
        {`${formatCount(pageCount, 'page')} · A4 · Pinch to zoom`}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The document has its own side margins, so a zoomed page can use the full width.
  content: { paddingHorizontal: 0 },
});
