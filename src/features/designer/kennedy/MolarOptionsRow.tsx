import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactElement } from 'react';

import type { MolarOption } from '../../../domain';
import { formatCount, Text, ToggleChip } from '../../../ui';
import { ScrollRow } from '../editor/ScrollRow';
import type { Editor } from '../editor/useEditor';
import { createMolarToggleEdit } from './molarOptionEdit';

interface MolarOptionsRowProps {
  options: readonly MolarOption[];
  onEdit: Editor['commitEdits'];
}

export const MolarOptionsRow = memo(function MolarOptionsRow({
  options,
  onEdit,
}: MolarOptionsRowProps): ReactElement {
  const ignoredCount = options.filter(({ enabled }) => !enabled).length;
  return (
    <ScrollRow>
      <Text variant="caption" color="textSecondary">
        {ignoredCount > 0
          ? `${formatCount(ignoredCount, 'molar')}\nignored`
          : `${formatCount(options.length, 'molar')}\ncounted`}
      </Text>
      {options.map((option) => (
        <ToggleChip
          key={option.position}
          label={option.label}
          checked={option.enabled}
          onChange={() => onEdit([createMolarToggleEdit(option)])}
        />
      ))}
    </ScrollRow>
  );
}, isEqual);
