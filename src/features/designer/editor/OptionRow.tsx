import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type LayoutRectangle,
  type ScrollView,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScrollRow } from './ScrollRow';

interface OptionRowProps {
  /** Names the group for screen readers. */
  label: string;
  /** -1 when no option is selected. */
  selectedIndex: number;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactElement[];
}

/** A scrolling radio group that centres its selected option. */
export function OptionRow({
  label,
  selectedIndex,
  style,
  contentStyle,
  children,
}: OptionRowProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [rowWidth, setRowWidth] = useState(0);
  const [optionCenters, setOptionCenters] = useState<Partial<Record<number, number>>>({});
  const selectedCenter = optionCenters[selectedIndex];

  useEffect(() => {
    if (selectedCenter === undefined || rowWidth === 0) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(selectedCenter - rowWidth / 2, 0),
      animated: !isMotionReduced,
    });
  }, [selectedCenter, rowWidth, isMotionReduced]);

  function recordOptionLayout(index: number, { x, width }: LayoutRectangle): void {
    setOptionCenters((centers) => ({ ...centers, [index]: x + width / 2 }));
  }

  return (
    <ScrollRow
      ref={scrollViewRef}
      role="radiogroup"
      aria-label={label}
      style={style}
      contentContainerStyle={[styles.content, contentStyle]}
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
    >
      {children.map((option, index) => (
        <View
          key={option.key}
          style={styles.option}
          onLayout={({ nativeEvent }) => recordOptionLayout(index, nativeEvent.layout)}
        >
          {option}
        </View>
      ))}
    </ScrollRow>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'stretch' },
  option: { flexGrow: 1 },
});
