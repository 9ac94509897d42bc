import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Chart } from '../../chart';
import { createPartialDentition, generateDesign, updateTeeth, type Design } from '../../domain';

/** Maxillary Class II, modification 1. */
function createIllustrationDesign(): Design {
  let dentition = createPartialDentition('maxillary', [1, 3, 4, 13, 14, 15, 16]);
  dentition = updateTeeth(dentition, [2], { undercutLocation: 'DB', undercutDepth: 0.25 });
  dentition = updateTeeth(dentition, [5, 12], { undercutLocation: 'MB', undercutDepth: 0.25 });
  return generateDesign(dentition);
}

/** Fills the box that `style` defines, and adds no height of its own. */
export function FrameworkIllustration({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const [{ dentition, components }] = useState(createIllustrationDesign);
  return (
    <View style={style}>
      <Chart dentition={dentition} components={components} label={null} style={styles.chart} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { position: 'absolute', width: '100%', height: '100%' },
});
