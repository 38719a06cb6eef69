import { useCachedDocuments } from './useCachedQueries';

export function useUnreadDocumentCount(): number {
  const documents = useCachedDocuments().data?.items ?? [];
  return documents.filter(({ readAt }) => readAt === null).length;
}
