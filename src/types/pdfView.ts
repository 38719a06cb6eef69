import type { ComponentType } from 'react';

export interface PdfViewProps {
  fileUri: string;
  /** Called when the first page is on screen. */
  onOpen: () => void;
  onError: () => void;
  /** Called as the client scrolls or zooms. */
  onActivity: () => void;
}

export type PdfViewAdapter = ComponentType<PdfViewProps>;

/** The messages that the pdf.js page posts to its host. */
export type PdfPageMessage = 'ready' | 'opened' | 'failed' | 'activity';

/** The global functions of the pdf.js page, which its host calls after `ready`. */
export interface PdfPageCommands {
  appendChunk: (base64: string) => void;
  openDocument: () => void;
}
