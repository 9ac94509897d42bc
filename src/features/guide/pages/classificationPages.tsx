import { compact } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';

import { createHighlights } from '../../../chart';
import {
  explainClassification,
  getKennedyLabel,
  listApplegateSteps,
  parseFdiNumber,
  type KennedyClass,
} from '../../../domain';
import { Badge, SectionHeader } from '../../../ui';
import { useNotation } from '../../settings';
import { CLASS_NOTES, type Note } from '../content/notes';
import { buildExample } from '../examples/buildExample';
import {
  APPLEGATE_EXAMPLES,
  CLASS_EXAMPLES,
  MODIFICATION_EXAMPLE,
  type ClassExample,
} from '../examples/classExamples';
import { ClassPicker } from '../parts/ClassPicker';
import { NumberedChart } from '../parts/Drawing';
import { Caption, Figure } from '../parts/Figure';
import { Introduction } from '../parts/Notes';

interface ClassFigureProps extends Note {
  readonly definition: ClassExample;
}

function ClassFigure({ definition, title, text }: ClassFigureProps): ReactElement {
  const notation = useNotation();
  const { dentition } = buildExample(definition);
  const highlightedPositions = (definition.highlighted ?? []).map(parseFdiNumber);
  return (
    <Figure>
      <Caption title={title} text={text} />
      <NumberedChart
        dentition={dentition}
        highlights={createHighlights(highlightedPositions, 'primary')}
        label={explainClassification(dentition, notation)}
      />
      <Badge label={getKennedyLabel(dentition)} tone="primary" />
    </Figure>
  );
}

export function ClassesPage(): ReactElement {
  const notation = useNotation();
  const [kennedyClass, setKennedyClass] = useState<KennedyClass>('I');
  return (
    <>
      <Introduction>
        The class names the pattern of spaces, which decides how the denture is supported.
      </Introduction>
      <ClassPicker value={kennedyClass} onChange={setKennedyClass} />
      <ClassFigure definition={CLASS_EXAMPLES[kennedyClass]} {...CLASS_NOTES[kennedyClass]} />
      <SectionHeader title="Modifications" />
      <ClassFigure
        definition={MODIFICATION_EXAMPLE}
        title="When there are more spaces"
        text={explainClassification(buildExample(MODIFICATION_EXAMPLE).dentition, notation)}
      />
    </>
  );
}

export function ApplegatePage(): ReactElement {
  const notation = useNotation();
  return (
    <>
      <Introduction>
        Eight rules settle which teeth count and which space names the class.
      </Introduction>
      {APPLEGATE_EXAMPLES.map((definition, ruleIndex) => {
        const { dentition } = buildExample(definition);
        const { ruleNumber, rule, outcome } = listApplegateSteps(dentition, notation)[ruleIndex];
        return (
          <ClassFigure
            key={ruleNumber}
            definition={definition}
            title={`${ruleNumber}. ${rule}`}
            text={compact([outcome, definition.remark]).join(' ')}
          />
        );
      })}
    </>
  );
}
