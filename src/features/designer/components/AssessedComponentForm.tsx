import { sortBy } from 'es-toolkit/array';
import Ruler from 'lucide-react-native/icons/ruler';
import { useMemo, type ReactElement } from 'react';

import {
  assessAlternatives,
  assessComponent,
  getTooth,
  SUITABILITY_LABELS,
  type Assessment,
  type Suitability,
} from '../../../domain';
import { Banner, Button } from '../../../ui';
import { AssessmentCard, SUITABILITY_TONES } from './AssessmentCard';
import type { ComponentFormProps } from './ComponentSheet';
import { PlainComponentForm } from './PlainComponentForm';
import { VariantPicker, type Variant } from './VariantPicker';

const SUITABILITY_ORDER: readonly Suitability[] = [
  'best',
  'acceptable',
  'unsuitable',
  'impossible',
];

function listRankedVariants(alternatives: readonly Assessment[]): Variant[] {
  return sortBy(alternatives, [({ suitability }) => SUITABILITY_ORDER.indexOf(suitability)]).map(
    ({ component, suitability }) => ({
      component,
      caption: { text: SUITABILITY_LABELS[suitability], color: SUITABILITY_TONES[suitability] },
    }),
  );
}

/** Offers the variants of a component, with the reason why each suits the case or does not. */
export function AssessedComponentForm(props: ComponentFormProps): ReactElement {
  const { editor, component, position } = props;
  if (component.type !== 'clasp') return <AssessedVariants {...props} />;

  function openUndercutEditor(): void {
    editor.pushSheet({ type: 'undercut', position });
  }

  if (getTooth(editor.design.dentition, position).undercutLocation === 'none') {
    return (
      <>
        <PlainComponentForm {...props} />
        <Banner tone="warning" message="Set the undercut to see which clasps suit this tooth." />
        <Button
          label="Set the undercut"
          icon={Ruler}
          variant="tonal"
          size="compact"
          onPress={openUndercutEditor}
        />
      </>
    );
  }
  return (
    <>
      <AssessedVariants {...props} />
      <Button
        label="Change the undercut"
        icon={Ruler}
        variant="tonal"
        size="compact"
        onPress={openUndercutEditor}
      />
    </>
  );
}

function AssessedVariants(props: ComponentFormProps): ReactElement {
  const { component, position } = props;
  const { design, notation } = props.editor;
  const alternatives = useMemo(
    () => assessAlternatives(design, component, position, notation),
    [design, component, position, notation],
  );
  const variants = useMemo(() => listRankedVariants(alternatives), [alternatives]);
  return (
    <>
      <VariantPicker {...props} variants={variants} />

      <AssessmentCard
        assessment={assessComponent(design, component, notation)}
        alternatives={alternatives}
      />
    </>
  );
}
