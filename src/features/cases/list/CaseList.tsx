import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../services';
import type { CaseSummary } from '../../../storage';
import { MessageState, spacing, useAnnouncement } from '../../../ui';
import { CaseRow } from './CaseRow';
import { createDesignLoader } from './createDesignLoader';
import { useStartOfToday } from './useStartOfToday';

const NO_RESULTS_TITLE = 'No matching cases';

/** By default FlashList keeps its first visible row in place, which hides a case added above it. */
const CONTENT_POSITION_OPTIONS = { disabled: true };

function getCaseKey({ id }: CaseSummary): string {
  return id;
}

interface CaseListProps {
  readonly matches: readonly CaseSummary[];
  /** The list scrolls to its top when this changes. */
  readonly query: string;
  readonly onClearSearch: () => void;
  readonly onOpenMenu: (summary: CaseSummary) => void;
}

export const CaseList = memo(function CaseList({
  matches,
  query,
  onClearSearch,
  onOpenMenu,
}: CaseListProps): ReactElement {
  const { database } = useServices();
  const todayMs = useStartOfToday();
  const listRef = useRef<FlashListRef<CaseSummary>>(null);
  const loadDesign = useMemo(() => createDesignLoader(database), [database]);
  const firstCaseId = matches.at(0)?.id;

  useAnnouncement(matches.length === 0 ? NO_RESULTS_TITLE : null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, firstCaseId]);

  const renderRow = useCallback<ListRenderItem<CaseSummary>>(
    ({ item }) => (
      <CaseRow summary={item} todayMs={todayMs} loadDesign={loadDesign} onOpenMenu={onOpenMenu} />
    ),
    [todayMs, loadDesign, onOpenMenu],
  );

  return (
    <View style={styles.list}>
      <FlashList
        ref={listRef}
        data={matches}
        keyExtractor={getCaseKey}
        renderItem={renderRow}
        maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <MessageState
            icon={SearchX}
            tone="neutral"
            title={NO_RESULTS_TITLE}
            message="Check the spelling, or try a shorter part of the name."
            secondaryAction={{ label: 'Show all cases', onPress: onClearSearch }}
          />
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // Extends over the screen's side padding, so that a swiped row is not clipped there.
  list: { flex: 1, marginHorizontal: -spacing.lg },
});
