import { createSlice } from '@reduxjs/toolkit';

import appConfig from '../../app.json';
import { api, type Dashboard, type ClientDocumentList } from '../services/api/api.generated';
import { sessionEnded, sessionStarted } from './sessionSlice';

// Keeps the encrypted entry under the 2 MB that Android can read back.
const MAX_CACHED_DOCUMENT_COUNT = 2500;

interface CacheEntry<Data> {
  data: Data;
  fetchedAt: number;
  appVersion: string;
}

export interface OfflineCache {
  /** The `userId` of the client whose data this is. */
  ownerId: string | null;
  hasPinHash: boolean;
  dashboard: CacheEntry<Dashboard> | null;
  documents: CacheEntry<ClientDocumentList> | null;
}

const initialState: OfflineCache = { ownerId: null, hasPinHash: false, dashboard: null, documents: null };

function createCacheEntry<Data>(data: Data, fetchedAt: number): CacheEntry<Data> {
  return { data, fetchedAt, appVersion: appConfig.expo.version };
}

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    pinHashSaved(cache) {
      // The client may have signed out while the hash was being written.
      cache.hasPinHash = cache.ownerId !== null;
    },
    pinHashInvalidated(cache) {
      cache.hasPinHash = false;
    },
    /** Another version's data may lack a field, and a screen that fails to render never refetches it. */
    cacheRestored(cache) {
      if (cache.dashboard?.appVersion !== appConfig.expo.version) cache.dashboard = null;
      if (cache.documents?.appVersion !== appConfig.expo.version) cache.documents = null;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (cache, { payload: { userId } }) =>
        userId === cache.ownerId ? cache : { ...initialState, ownerId: userId },
      )
      .addCase(sessionEnded, () => initialState)
      .addMatcher(api.endpoints.getDashboard.matchFulfilled, (cache, { payload, meta }) => {
        cache.dashboard = createCacheEntry(payload, meta.fulfilledTimeStamp);
      })
      .addMatcher(api.endpoints.listDocuments.matchFulfilled, (cache, { payload, meta }) => {
        const items = payload.items.slice(0, MAX_CACHED_DOCUMENT_COUNT);
        cache.documents = createCacheEntry({ ...payload, items }, meta.fulfilledTimeStamp);
      });
  },
});

export const { cacheRestored, pinHashInvalidated, pinHashSaved } = offlineCacheSlice.actions;
