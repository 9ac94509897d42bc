import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  COMPONENT_SOURCE_LABELS,
  explainComponent,
  filterComponents,
  formatComponentTitle,
  getComponentKey,
  type Component,
  type ComponentType,
} from '../../../domain';
import {
  Badge,
  Icon,
  ListGroup,
  MessageState,
  MIN_TOUCH_TARGET_POINTS,
  spacing,
  Text,
  Touchable,
  useHasLargeText,
} from '../../../ui';
import { TOOL_ICONS } from '../editor/toolIcons';
import { COMPONENT_TOOLS } from '../editor/tools';
import type { Editor } from '../editor/useEditor';

const SECTION_TITLES: Record<ComponentType, string> = {
  rest: 'Rests',
  clasp: 'Clasps',
  indirectRetainer: 'Indirect retainers',
  majorConnector: 'Major connector',
  minorConnector: 'Minor connectors',
  meshwork: 'Meshwork',
};

interface ComponentListProps {
  editor: Editor;
  onSelect: (component: Component) => void;
}

export function ComponentList({ editor, onSelect }: ComponentListProps): ReactElement {
  const { components } = editor.design;
  if (components.length === 0) {
    return (
      <MessageState
        icon={List}
        title="No components yet"
        message="Tap Auto framework, or choose a tool and tap a tooth."
      />
    );
  }
  const usedTypes = COMPONENT_TOOLS.filter((type) =>
    components.some((component) => component.type === type),
  );
  return (
    <>
      {usedTypes.map((type) => (
        <View key={type} style={styles.section}>
          <View style={styles.sectionHeader}>
            <Icon icon={TOOL_ICONS[type]} color="textSecondary" />
            <Text role="heading" variant="calloutStrong" color="textSecondary">
              {SECTION_TITLES[type]}
            </Text>
          </View>
          <ListGroup>
            {filterComponents(components, type).map((component) => (
              <ComponentRow
                key={getComponentKey(component)}
                editor={editor}
                component={component}
                onSelect={onSelect}
              />
            ))}
          </ListGroup>
        </View>
      ))}
    </>
  );
}

interface ComponentRowProps extends ComponentListProps {
  component: Component;
}

function ComponentRow({ editor, component, onSelect }: ComponentRowProps): ReactElement {
  const { dentition, components } = editor.design;
  const title = formatComponentTitle(dentition.arch, component, editor.notation);
  const reason = explainComponent(dentition, components, component, editor.notation);
  const hasLargeText = useHasLargeText();
  const sourceLabel = COMPONENT_SOURCE_LABELS[component.source];
  return (
    <Touchable
      role="button"
      aria-label={`${title}, ${sourceLabel}`}
      accessibilityHint={reason}
      onPress={() => onSelect(component)}
      style={styles.row}
    >
      <View style={hasLargeText ? styles.titleColumn : styles.titleRow}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Badge label={sourceLabel} tone={component.source === 'manual' ? 'primary' : 'neutral'} />
      </View>
      <Text variant="callout" color="textSecondary">
        {reason}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingBottom: spacing.xs },
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  row: { gap: spacing.xs, minHeight: MIN_TOUCH_TARGET_POINTS, paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleColumn: { gap: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});
