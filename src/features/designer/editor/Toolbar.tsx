import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { COMPONENT_TYPE_LABELS } from '../../../domain';
import {
  createThemedStyles,
  Icon,
  MIN_TOUCH_TARGET_POINTS,
  radii,
  spacing,
  Text,
  Touchable,
} from '../../../ui';
import { TOOL_ICONS } from './toolIcons';
import type { Tool } from './tools';
import { TypePicker } from './TypePicker';
import type { Editor } from './useEditor';
import { useEditorMetrics } from './useEditorMetrics';

const TOOL_LABELS: Record<Tool, string> = { teeth: 'Teeth', ...COMPONENT_TYPE_LABELS };

const SHORT_TOOL_LABELS: Record<Tool, string> = {
  ...TOOL_LABELS,
  indirectRetainer: 'Indirect',
  majorConnector: 'Major',
  minorConnector: 'Minor',
  meshwork: 'Mesh',
};

export function Toolbar({ editor }: { editor: Editor }): ReactElement {
  const styles = useStyles();
  const isNarrow = useEditorMetrics().widthClass === 'narrow';
  const isEdentulous = editor.analysis.remainingPositions.length === 0;
  return (
    <View style={isNarrow ? styles.edgeToEdge : styles.card}>
      <TypePicker editor={editor} />
      <View role="radiogroup" aria-label="Tools" style={styles.tools}>
        {editor.tools.map((tool) => (
          <ToolButton
            key={tool}
            tool={tool}
            selected={tool === editor.tool}
            disabled={isEdentulous && tool !== 'teeth'}
            onSelect={editor.selectTool}
          />
        ))}
      </View>
    </View>
  );
}

interface ToolButtonProps {
  tool: Tool;
  selected: boolean;
  disabled: boolean;
  onSelect: (tool: Tool) => void;
}

const ToolButton = memo(function ToolButton({
  tool,
  selected,
  disabled,
  onSelect,
}: ToolButtonProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="radio"
      aria-label={TOOL_LABELS[tool]}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onSelect(tool)}
      style={[styles.tool, selected && styles.selectedTool]}
    >
      <Icon icon={TOOL_ICONS[tool]} color={color} size="large" />
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {SHORT_TOOL_LABELS[tool]}
      </Text>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  // On a narrow screen, seven 44-point tools do not fit inside the padding.
  edgeToEdge: { marginHorizontal: -spacing.lg },
  tools: { flexDirection: 'row', padding: spacing.xs },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET_POINTS,
    minHeight: 52,
    borderRadius: radii.button,
  },
  selectedTool: { backgroundColor: colors.primaryContainer },
  label: { fontSize: 12, letterSpacing: -0.2 },
}));
