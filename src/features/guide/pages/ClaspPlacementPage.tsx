import { useState, type ReactElement } from 'react';

import { createHighlights } from '../../../chart';
import { formatToothList, listComponentPositions, type KennedyClass } from '../../../domain';
import { Badge } from '../../../ui';
import { useNotation } from '../../settings';
import { PLACEMENT_CLASS_NOTES, PLACEMENT_NOTES } from '../content/notes';
import { buildExample } from '../examples/buildExample';
import { CLASS_EXAMPLES } from '../examples/classExamples';
import { ClassPicker } from '../parts/ClassPicker';
import { NumberedChart } from '../parts/Drawing';
import { Caption, Figure } from '../parts/Figure';
import { Introduction, NoteList } from '../parts/Notes';

export function ClaspPlacementPage(): ReactElement {
  const notation = useNotation();
  const [kennedyClass, setKennedyClass] = useState<KennedyClass>('I');
  const { dentition, components } = buildExample(CLASS_EXAMPLES[kennedyClass]);
  const claspedPositions = listComponentPositions(components, 'clasp');
  const summary = `Clasps on ${formatToothList(dentition.arch, claspedPositions, notation)}`;
  return (
    <>
      <Introduction>
        Each class tips in its own way, so each has its own pattern of clasps.
      </Introduction>
      <ClassPicker value={kennedyClass} onChange={setKennedyClass} />
      <Figure>
        <Caption {...PLACEMENT_CLASS_NOTES[kennedyClass]} />
        <NumberedChart
          dentition={dentition}
          components={components}
          highlights={createHighlights(claspedPositions, 'primary')}
          label={`Class ${kennedyClass} framework`}
          showFulcrumLine
        />
        <Badge label={summary} tone="primary" />
      </Figure>
      <NoteList title="In every class" notes={PLACEMENT_NOTES} />
    </>
  );
}
