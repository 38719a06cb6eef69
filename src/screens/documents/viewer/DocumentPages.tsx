import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StateView } from '../../../components/common/StateView';
import { useDevice } from '../../../contexts/DeviceContext';
import { useReportActivity } from '../../../hooks/useReportActivity';
import type { ClientDocument } from '../../../services/api/api.generated';
import { DownloadProgress } from './DownloadProgress';

/** A WebView too old to run pdf.js reports neither success nor failure. */
const OPEN_TIMEOUT_MS = 30_000;

interface DocumentPagesProps {
  document: ClientDocument;
  fileUri: string;
  isSharing: boolean;
  onOpen: () => void;
  onShare: () => void;
}

export function DocumentPages({
  document,
  fileUri,
  isSharing,
  onOpen,
  onShare,
}: DocumentPagesProps): ReactElement {
  const { PdfView } = useDevice();
  const reportActivity = useReportActivity();
  const [status, setStatus] = useState<'opening' | 'open' | 'failed'>('opening');

  useEffect(() => {
    if (status !== 'opening') return undefined;
    const timer = setTimeout(() => setStatus('failed'), OPEN_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  function handleOpen(): void {
    setStatus('open');
    onOpen();
  }

  if (status === 'failed') {
    return (
      <StateView
        kind="error"
        title="We couldn’t display this document"
        message="You can share it to another app and read it there."
        action={{ label: 'Share document', onPress: onShare, isDisabled: isSharing }}
      />
    );
  }

  return (
    <View style={styles.container}>
      <PdfView
        fileUri={fileUri}
        onOpen={handleOpen}
        onError={() => setStatus('failed')}
        onActivity={reportActivity}
      />
      {status === 'opening' && (
        <View style={StyleSheet.absoluteFill}>
          <DownloadProgress document={document} fraction={1} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
