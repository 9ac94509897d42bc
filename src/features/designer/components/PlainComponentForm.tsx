import { useMemo, type ReactElement } from 'react';

import { listVariants } from '../../../domain';
import type { ComponentFormProps } from './ComponentSheet';
import { VariantPicker } from './VariantPicker';

/** Offers the variants of a component without judging them. */
export function PlainComponentForm(props: ComponentFormProps): ReactElement {
  const { editor, component, position } = props;
  const variants = useMemo(
    () =>
      listVariants(editor.analysis, component, position).map((variant) => ({ component: variant })),
    [editor.analysis, component, position],
  );
  return <VariantPicker {...props} variants={variants} />;
}
