import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PdfRequest, ShareAnchor } from '../../services';
import { Banner, Button, spacing } from '../../ui';
import { usePdfExport } from './usePdfExport';

export function ExportActions({ request }: { readonly request: PdfRequest }): ReactElement {
  const shareButtonRef = useRef<View>(null);
  const { pendingAction, failure, exportPdf } = usePdfExport(request, measureShareButton);

  /** The New Architecture invokes the `measureInWindow` callback synchronously. */
  function measureShareButton(): ShareAnchor | undefined {
    let anchor: ShareAnchor | undefined;
    shareButtonRef.current?.measureInWindow((x, y, width, height) => {
      anchor = { x, y, width, height };
    });
    return anchor;
  }

  return (
    <>
      {failure && (
        <Banner
          message={failure.message}
          action={{ label: 'Retry', onPress: () => exportPdf(failure.action) }}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label="Save to files"
          icon={FolderDown}
          variant="secondary"
          busy={pendingAction === 'save'}
          disabled={pendingAction !== null}
          onPress={() => exportPdf('save')}
          style={styles.button}
        />
        <View ref={shareButtonRef} collapsable={false} style={styles.button}>
          <Button
            label="Share"
            icon={Share}
            busy={pendingAction === 'share'}
            disabled={pendingAction !== null}
            onPress={() => exportPdf('share')}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
