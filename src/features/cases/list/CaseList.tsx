import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useServices } from '../../../services';
import type { CaseSummary } from '../../../storage';
import { MessageState, SearchField, spacing, useAnnouncement } from '../../../ui';
import { CaseMenu } from './CaseMenu';
import { CaseRow } from './CaseRow';
import { createDesignLoader } from './createDesignLoader';
import { createCaseSearch } from './searchCases';
import { useStartOfToday } from './useStartOfToday';

const NO_RESULTS_TITLE = 'No matching cases';

/** By default FlashList keeps its first visible row in place, which hides a case added above it. */
const CONTENT_POSITION_OPTIONS = { disabled: true };

function getCaseKey({ id }: CaseSummary): string {
  return id;
}

export function CaseList({ summaries }: { readonly summaries: CaseSummary[] }): ReactElement {
  const { database } = useServices();
  const todayMs = useStartOfToday();
  const listRef = useRef<FlashListRef<CaseSummary>>(null);
  const [query, setQuery] = useState('');
  const [menu, setMenu] = useState<{ summary: CaseSummary; visible: boolean } | null>(null);

  const loadDesign = useMemo(() => createDesignLoader(database), [database]);
  const searchCases = useMemo(() => createCaseSearch(summaries), [summaries]);
  const matches = useMemo(() => searchCases(query), [searchCases, query]);
  const firstCaseId = matches.at(0)?.id;

  useAnnouncement(matches.length === 0 ? NO_RESULTS_TITLE : null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, firstCaseId]);

  const openMenu = useCallback((summary: CaseSummary) => {
    Keyboard.dismiss();
    setMenu({ summary, visible: true });
  }, []);

  const renderRow = useCallback<ListRenderItem<CaseSummary>>(
    ({ item }) => (
      <CaseRow summary={item} todayMs={todayMs} loadDesign={loadDesign} onOpenMenu={openMenu} />
    ),
    [todayMs, loadDesign, openMenu],
  );

  return (
    <>
      <SearchField label="Search cases" value={query} onChangeText={setQuery} />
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
              secondaryAction={{ label: 'Show all cases', onPress: () => setQuery('') }}
            />
          }
        />
      </View>
      {menu && <CaseMenu {...menu} onClose={() => setMenu({ ...menu, visible: false })} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Extends over the screen's side padding, so that a swiped row is not clipped there.
  list: { flex: 1, marginHorizontal: -spacing.lg },
});
