import type { CSSProperties, ReactElement } from 'react';

import type { HtmlPreviewProps } from '../src/services';

const frameStyle: CSSProperties = { flex: 1, width: '100%', minHeight: 0, border: 0 };

export function IframePreview({ html, title }: HtmlPreviewProps): ReactElement {
  return <iframe title={title} srcDoc={html} sandbox="allow-same-origin" style={frameStyle} />;
}
