import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { COMPONENT_TYPE_LABELS } from '../../../domain';
import {
  createThemedStyles,
  Icon,
  MAX_CONTENT_WIDTH_POINTS,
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

/** Larger labels touch each other on a 320-point screen. */
const MAX_LABEL_SCALE = 1.15;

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
  return (
    <View style={isNarrow ? styles.edgeToEdge : styles.card}>
      <TypePicker editor={editor} />
      <ToolButtons
        tools={editor.tools}
        value={editor.tool}
        canPlaceComponents={editor.analysis.remainingPositions.length > 0}
        onChange={editor.selectTool}
      />
    </View>
  );
}

interface ToolButtonsProps {
  tools: readonly Tool[];
  value: Tool;
  canPlaceComponents: boolean;
  onChange: (tool: Tool) => void;
}

const ToolButtons = memo(function ToolButtons({
  tools,
  value,
  canPlaceComponents,
  onChange,
}: ToolButtonsProps): ReactElement {
  const styles = useStyles();
  const isTablet = useWindowDimensions().width >= MAX_CONTENT_WIDTH_POINTS;
  const labels = isTablet ? TOOL_LABELS : SHORT_TOOL_LABELS;
  return (
    <View role="radiogroup" aria-label="Tools" style={styles.tools}>
      {tools.map((tool) => {
        const color = tool === value ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={tool}
            role="radio"
            aria-label={TOOL_LABELS[tool]}
            aria-checked={tool === value}
            disabled={tool !== 'teeth' && !canPlaceComponents}
            onPress={() => onChange(tool)}
            style={[styles.tool, tool === value && styles.selectedTool]}
          >
            <Icon icon={TOOL_ICONS[tool]} color={color} size="large" />
            <Text
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={styles.label}
            >
              {labels[tool]}
            </Text>
          </Touchable>
        );
      })}
    </View>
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
  edgeToEdge: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
  tools: { flexDirection: 'row', padding: spacing.xs },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET_POINTS,
    minHeight: 50,
    borderRadius: radii.button,
  },
  selectedTool: { backgroundColor: colors.primaryContainer },
  label: { fontSize: 12, letterSpacing: -0.2 },
}));
