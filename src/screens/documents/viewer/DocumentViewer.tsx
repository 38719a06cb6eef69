import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { BackHeader } from '../../../components/common/BackHeader';
import { IconButton } from '../../../components/common/IconButton';
import { Screen } from '../../../components/common/Screen';
import { ScreenFooter } from '../../../components/common/ScreenFooter';
import { StateView } from '../../../components/common/StateView';
import { BAR_MAX_FONT_SCALE } from '../../../constants/typography';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useShareFile } from '../../../hooks/useShareFile';
import type { ClientDocument } from '../../../services/api/api.generated';
import { useMarkDocumentReadMutation } from '../../../services/api/documentsApi';
import { joinDetails } from '../../../utils/text';
import { listDocumentDetails } from '../documentDetails';
import { DocumentPages } from './DocumentPages';
import { DownloadProgress } from './DownloadProgress';
import { useDocumentFile } from './useDocumentFile';
import { WithdrawnDocument } from './WithdrawnDocument';

const SHARE_ICON = Platform.OS === 'android' ? 'share-social-outline' : 'share-outline';

interface DocumentViewerProps {
  document: ClientDocument;
  onBack: () => void;
}

export function DocumentViewer({ document, onBack }: DocumentViewerProps): ReactElement {
  const { result, downloadedFraction, restartDownload } = useDocumentFile(document);
  const { shareFile, isSharing } = useShareFile();
  const [markDocumentRead] = useMarkDocumentReadMutation();
  const isOffline = useIsOffline();

  function shareDocument(): void {
    if (result?.status === 'saved') void shareFile(result.fileUri, 'pdf');
  }

  function handleOpen(): void {
    if (document.readAt === null) void markDocumentRead(document.id);
  }

  function renderBody(): ReactElement {
    if (result === null) return <DownloadProgress document={document} fraction={downloadedFraction} />;
    if (result.status === 'saved') {
      return (
        <DocumentPages
          document={document}
          fileUri={result.fileUri}
          isSharing={isSharing}
          onOpen={handleOpen}
          onShare={shareDocument}
        />
      );
    }
    if (result.code === 'not_found') return <WithdrawnDocument onBack={onBack} />;
    if (isOffline) return <StateView kind="offline" />;
    return (
      <StateView
        kind="error"
        title="We couldn’t download this document"
        message={result.message}
        action={{ label: 'Retry', onPress: restartDownload }}
      />
    );
  }

  return (
    <Screen>
      <BackHeader
        title={document.title}
        onBack={onBack}
        action={
          <IconButton
            icon={SHARE_ICON}
            accessibilityLabel="Share"
            color="primary"
            isDisabled={result?.status !== 'saved' || isSharing}
            onPress={shareDocument}
          />
        }
      />
      {renderBody()}
      <ScreenFooter>
        <AppText
          variant="footnote"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {joinDetails(...listDocumentDetails(document))}
        </AppText>
      </ScreenFooter>
    </Screen>
  );
}
