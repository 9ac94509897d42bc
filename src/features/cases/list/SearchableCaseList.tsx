import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { CaseSummary } from '../../../storage';
import { SearchField } from '../../../ui';
import { CaseList } from './CaseList';
import { CaseMenu } from './CaseMenu';
import { createCaseSearch } from './searchCases';

interface SearchableCaseListProps {
  readonly summaries: readonly CaseSummary[];
}

export function SearchableCaseList({ summaries }: SearchableCaseListProps): ReactElement {
  const [query, setQuery] = useState('');
  const [menu, setMenu] = useState<{ summary: CaseSummary; visible: boolean } | null>(null);
  // The field commits first, and the next keystroke interrupts the render of outdated rows.
  const deferredQuery = useDeferredValue(query);
  const searchCases = useMemo(() => createCaseSearch(summaries), [summaries]);
  const matches = useMemo(() => searchCases(deferredQuery), [searchCases, deferredQuery]);

  const clearSearch = useCallback(() => setQuery(''), []);
  const openMenu = useCallback((summary: CaseSummary) => {
    Keyboard.dismiss();
    setMenu({ summary, visible: true });
  }, []);

  return (
    <>
      <SearchField label="Search cases" value={query} onChangeText={setQuery} />
      <CaseList
        matches={matches}
        query={deferredQuery}
        onClearSearch={clearSearch}
        onOpenMenu={openMenu}
      />
      {menu && <CaseMenu {...menu} onClose={() => setMenu({ ...menu, visible: false })} />}
    </>
  );
}
