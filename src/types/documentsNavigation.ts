export interface DocumentFilter {
  category?: 'statement' | 'advice' | 'tax' | 'report' | 'other';
  /** A calendar year such as `2026`, or a UK tax year such as `2025/26`. */
  year?: string;
  isUnreadOnly?: boolean;
}

export type DocumentsStackParamList = {
  Documents: DocumentFilter | undefined;
  DocumentViewer: { documentId: string; title: string };
};
