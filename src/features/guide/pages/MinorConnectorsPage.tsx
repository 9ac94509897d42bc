import type { ReactElement } from 'react';

import { MESHWORK_NOTES, MINOR_CONNECTOR_NOTES } from '../content/notes';
import { buildExample } from '../examples/buildExample';
import { MESHWORK_EXAMPLE } from '../examples/componentExamples';
import { AnnotatedCloseUp } from '../parts/AnnotatedCloseUp';
import { Figure } from '../parts/Figure';
import { Introduction, NoteList } from '../parts/Notes';

export function MinorConnectorsPage(): ReactElement {
  return (
    <>
      <Introduction>
        Minor connectors tie the rests and clasps to the framework. Meshwork does the same for the
        acrylic saddles.
      </Introduction>
      <Figure>
        <AnnotatedCloseUp
          example={buildExample(MESHWORK_EXAMPLE)}
          componentTypes={['minorConnector', 'meshwork']}
        />
      </Figure>
      <NoteList title="Minor connectors" notes={MINOR_CONNECTOR_NOTES} />
      <NoteList title="Meshwork" notes={MESHWORK_NOTES} />
    </>
  );
}
