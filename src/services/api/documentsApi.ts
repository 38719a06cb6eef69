import { api } from './api.generated';

export const documentsApi = api.enhanceEndpoints({
  addTagTypes: ['Document'],
  endpoints: {
    listDocuments: { providesTags: ['Document'] },
    markDocumentRead: { invalidatesTags: ['Document'] },
  },
});

export const { useListDocumentsQuery, useMarkDocumentReadMutation } = documentsApi;
