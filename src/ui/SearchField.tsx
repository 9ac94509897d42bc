import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { createThemedStyles, useTheme } from './theme';
import {
  fontFamilies,
  MAX_FIXED_BAR_FONT_SCALE,
  MIN_TOUCH_TARGET_POINTS,
  radii,
  spacing,
  typography,
} from './tokens';

interface SearchFieldProps {
  /** Shown as the placeholder and read by screen readers. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

export const SearchField = memo(function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focusedInput]}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} color="textSecondary" />
      </View>
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color="textSecondary"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: MIN_TOUCH_TARGET_POINTS,
    paddingHorizontal: MIN_TOUCH_TARGET_POINTS,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
  },
  focusedInput: {
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
  },
  searchIcon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
