import { groupBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { Fragment, memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatList, MOLAR_OPTION_LABELS, type MolarOption } from '../../../domain';
import { Text, ToggleChip } from '../../../ui';
import { ScrollRow } from '../editor/ScrollRow';
import type { Editor } from '../editor/useEditor';
import { createMolarToggleEdit } from './molarOptionEdit';

interface MolarOptionsRowProps {
  options: readonly MolarOption[];
  onEdit: Editor['commitEdits'];
}

function formatTeeth(options: readonly MolarOption[]): string {
  return formatList(options.map(({ toothNumber }) => toothNumber));
}

function describeStatus(options: readonly MolarOption[]): string {
  const disabledOptions = options.filter(({ enabled }) => !enabled);
  return disabledOptions.length > 0
    ? `${formatTeeth(disabledOptions)} ignored`
    : `${formatTeeth(options)} counted`;
}

export const MolarOptionsRow = memo(function MolarOptionsRow({
  options,
  onEdit,
}: MolarOptionsRowProps): ReactElement {
  const optionGroups = Object.values(groupBy(options, ({ option }) => option));
  return (
    <ScrollRow>
      {optionGroups.map((group) => (
        <Fragment key={group[0].option}>
          <View>
            <Text variant="captionStrong">{MOLAR_OPTION_LABELS[group[0].option]}</Text>
            <Text variant="caption" color="textSecondary">
              {describeStatus(group)}
            </Text>
          </View>
          {group.map((option) => (
            <ToggleChip
              key={option.position}
              label={option.toothNumber}
              aria-label={option.label}
              checked={option.enabled}
              onChange={() => onEdit([createMolarToggleEdit(option)])}
            />
          ))}
        </Fragment>
      ))}
    </ScrollRow>
  );
}, isEqual);
