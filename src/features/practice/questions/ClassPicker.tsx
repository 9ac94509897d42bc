import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KENNEDY_CLASSES, MAX_QUIZ_MODIFICATION_COUNT, type KennedyClass } from '../../../domain';
import { useServices } from '../../../services';
import { OptionButton, spacing, Stepper, Text } from '../../../ui';
import { useIsCompactHeight } from '../useIsCompactHeight';

export interface ClassSelection {
  readonly kennedyClass: KennedyClass | null;
  readonly modificationCount: number;
}

export const EMPTY_CLASS_SELECTION: ClassSelection = { kennedyClass: null, modificationCount: 0 };

interface ClassPickerProps {
  value: ClassSelection;
  onChange: (value: ClassSelection) => void;
}

/** Selecting Class IV sets the modification count to 0 and disables the stepper. */
export function ClassPicker({ value, onChange }: ClassPickerProps): ReactElement {
  const { haptics } = useServices();
  const isCompact = useIsCompactHeight();

  function selectClass(kennedyClass: KennedyClass): void {
    haptics.playFeedback('tap');
    const modificationCount = kennedyClass === 'IV' ? 0 : value.modificationCount;
    onChange({ kennedyClass, modificationCount });
  }

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Kennedy class" style={styles.classes}>
        {KENNEDY_CLASSES.map((kennedyClass) => {
          const isSelected = kennedyClass === value.kennedyClass;
          const color = isSelected ? 'onPrimary' : 'text';
          return (
            <OptionButton
              key={kennedyClass}
              label={`Class ${kennedyClass}`}
              selected={isSelected}
              onPress={() => selectClass(kennedyClass)}
              style={[styles.classOption, isCompact && styles.compactOption]}
            >
              <Text variant="captionStrong" color={color}>
                Class
              </Text>
              <Text variant="title" color={color}>
                {kennedyClass}
              </Text>
            </OptionButton>
          );
        })}
      </View>
      <Stepper
        label="Modifications"
        value={value.modificationCount}
        min={0}
        max={MAX_QUIZ_MODIFICATION_COUNT}
        disabled={value.kennedyClass === 'IV'}
        onChange={(modificationCount) => onChange({ ...value, modificationCount })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  classes: { flexDirection: 'row', gap: spacing.sm },
  classOption: { flex: 1, paddingHorizontal: 0, paddingVertical: spacing.lg },
  compactOption: { paddingVertical: spacing.xs },
});
