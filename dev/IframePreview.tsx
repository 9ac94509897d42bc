import type { CSSProperties, ReactElement } from 'react';

import type { HtmlPreviewProps } from '../src/services';
import { getFault } from './scenario';

const frameStyle: CSSProperties = { flex: 1, width: '100%', minHeight: 0, border: 0 };

export function IframePreview({ html, title }: HtmlPreviewProps): ReactElement {
  if (getFault('renderPreview') === 'error') throw new Error('Injected renderPreview fault');
  return <iframe title={title} srcDoc={html} sandbox="allow-same-origin" style={frameStyle} />;
}
