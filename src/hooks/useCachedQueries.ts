import { useGetDashboardQuery, type Dashboard, type ClientDocumentList } from '../services/api/api.generated';
import { useListDocumentsQuery } from '../services/api/documentsApi';
import { useAppSelector } from '../store/hooks';
import type { QueryResult } from '../types/queryResult';

function addFallbackData<Data>(query: QueryResult<Data>, fallbackData: Data | undefined): QueryResult<Data> {
  const data = query.currentData ?? fallbackData;
  return { ...query, data, currentData: data };
}

/** Queries the dashboard, and returns its offline copy until the server has answered. */
export function useCachedDashboard(): QueryResult<Dashboard> {
  const cacheEntry = useAppSelector((state) => state.offlineCache.dashboard);
  return addFallbackData(useGetDashboardQuery(), cacheEntry?.data);
}

/** Queries the documents list, and returns its offline copy until the server has answered. */
export function useCachedDocuments(): QueryResult<ClientDocumentList> {
  const cacheEntry = useAppSelector((state) => state.offlineCache.documents);
  return addFallbackData(useListDocumentsQuery(), cacheEntry?.data);
}
