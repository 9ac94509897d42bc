import { Fragment, type ReactElement } from 'react';

import {
  ARCH_LABELS,
  ARCHES,
  CLASP_TYPES,
  listArchMajorConnectors,
  REST_SURFACES,
} from '../../../domain';
import { SectionHeader } from '../../../ui';
import { getClaspPage, getConnectorPage, getRestPage } from '../content/guidePages';
import { CLASP_NOTES, MAJOR_CONNECTOR_NOTES, REST_NOTES } from '../content/notes';
import { Introduction, NoteList } from '../parts/Notes';
import { ComponentGrid } from '../parts/Tiles';

export function RestsPage(): ReactElement {
  return (
    <>
      <Introduction>
        A rest passes biting force to a tooth, so that the denture does not sink into the gum.
      </Introduction>
      <ComponentGrid pages={REST_SURFACES.map(getRestPage)} columnCount={REST_SURFACES.length} />
      <NoteList title="Where rests go" notes={REST_NOTES} />
    </>
  );
}

export function ClaspsPage(): ReactElement {
  return (
    <>
      <Introduction>
        A clasp holds the denture with a flexible tip in an undercut, shown here in violet. The
        types differ in how the arm gets there.
      </Introduction>
      <ComponentGrid pages={CLASP_TYPES.map(getClaspPage)} />
      <NoteList title="What every clasp needs" notes={CLASP_NOTES} />
    </>
  );
}

export function MajorConnectorsPage(): ReactElement {
  return (
    <>
      <Introduction>
        Every framework has one major connector. It joins the two sides, so that the whole arch
        shares each load.
      </Introduction>
      {ARCHES.map((arch) => (
        <Fragment key={arch}>
          <SectionHeader title={ARCH_LABELS[arch]} />
          <ComponentGrid pages={listArchMajorConnectors(arch).map(getConnectorPage)} />
        </Fragment>
      ))}
      <NoteList title="A good connector is" notes={MAJOR_CONNECTOR_NOTES} />
    </>
  );
}
