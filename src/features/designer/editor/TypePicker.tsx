import { union } from 'es-toolkit/array';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  CLASP_TABLE,
  CLASP_TYPES,
  createComponent,
  findMajorConnector,
  listArchMajorConnectors,
  MAJOR_CONNECTOR_TABLE,
  type ClaspType,
} from '../../../domain';
import {
  createThemedStyles,
  MIN_TOUCH_TARGET_POINTS,
  radii,
  spacing,
  Text,
  Touchable,
} from '../../../ui';
import { OptionRow } from './OptionRow';
import type { Tool } from './tools';
import type { Editor } from './useEditor';

export const TYPE_PICKER_HEIGHT_POINTS = MIN_TOUCH_TARGET_POINTS;

/** The most used types come first, so that they need no scrolling. */
const ORDERED_CLASP_TYPES = union<ClaspType>(
  ['akers', 'rpi', 'rpa', 'ring', 'embrasure'],
  CLASP_TYPES,
);

export function hasTypePicker(tool: Tool): boolean {
  return tool === 'clasp' || tool === 'majorConnector';
}

/** Selects the clasp type that the next tap places. A major connector needs no tap and is placed at once. */
export function TypePicker({ editor }: { editor: Editor }): ReactElement | null {
  const { design, tool, claspType, selectClaspType, placeComponent } = editor;
  if (!hasTypePicker(tool)) return null;
  if (tool === 'clasp') return <ClaspTypePicker value={claspType} onChange={selectClaspType} />;
  return (
    <TypeOptions
      label="Major connector type"
      types={listArchMajorConnectors(design.dentition.arch)}
      table={MAJOR_CONNECTOR_TABLE}
      value={findMajorConnector(design.components)?.detail}
      onChange={(type) => placeComponent(createComponent('majorConnector', [], type, 'manual'))}
    />
  );
}

interface SelectionProps<Type> {
  value: Type | undefined;
  onChange: (type: Type) => void;
}

const ClaspTypePicker = memo(function ClaspTypePicker(
  props: SelectionProps<ClaspType>,
): ReactElement {
  return (
    <TypeOptions label="Clasp type" types={ORDERED_CLASP_TYPES} table={CLASP_TABLE} {...props} />
  );
});

interface TypeOptionsProps<Type extends string> extends SelectionProps<Type> {
  label: string;
  types: readonly Type[];
  table: Record<Type, { label: string }>;
}

function TypeOptions<Type extends string>({
  label,
  types,
  table,
  value,
  onChange,
}: TypeOptionsProps<Type>): ReactElement {
  const styles = useStyles();
  return (
    <OptionRow
      label={label}
      selectedIndex={types.findIndex((type) => type === value)}
      contentStyle={styles.row}
    >
      {types.map((type) => (
        <Touchable
          key={type}
          role="radio"
          aria-label={table[type].label}
          aria-checked={type === value}
          onPress={() => onChange(type)}
          style={styles.option}
        >
          <View style={[styles.pill, type === value && styles.selectedPill]}>
            <Text variant="calloutStrong" color={type === value ? 'onPrimary' : 'text'}>
              {table[type].label}
            </Text>
          </View>
        </Touchable>
      ))}
    </OptionRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  option: {
    minWidth: MIN_TOUCH_TARGET_POINTS,
    height: TYPE_PICKER_HEIGHT_POINTS,
    paddingVertical: spacing.xs,
  },
  pill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  selectedPill: { backgroundColor: colors.primary },
}));
