import { Asset } from 'expo-asset';

import pdfViewerPage from '../../../assets/generated/pdf_viewer.html';
import type { PdfPageCommands, PdfPageMessage, PdfViewProps } from '../../types/pdfView';

/** A multiple of 4, so that each chunk is valid base64. */
const CHUNK_LENGTH = 1_000_000;

interface PageHost extends Omit<PdfViewProps, 'fileUri'> {
  commands: PdfPageCommands;
  readBase64: () => Promise<string>;
}

/** Returns a URI from which the pdf.js page loads without a connection. */
export async function loadPageUri(): Promise<string> {
  const asset = await Asset.fromModule(pdfViewerPage).downloadAsync();
  return asset.localUri ?? asset.uri;
}

async function sendDocument({ commands, readBase64 }: PageHost): Promise<void> {
  const base64 = await readBase64();
  for (let offset = 0; offset < base64.length; offset += CHUNK_LENGTH) {
    commands.appendChunk(base64.slice(offset, offset + CHUNK_LENGTH));
  }
  commands.openDocument();
}

export function handlePageMessage(message: string, host: PageHost): void {
  const handlers: Partial<Record<string, () => void>> = {
    ready: () => void sendDocument(host).catch(host.onError),
    opened: host.onOpen,
    failed: host.onError,
    activity: host.onActivity,
  } satisfies Record<PdfPageMessage, () => void>;
  handlers[message]?.();
}
