import { api } from './api.generated';

export const { useUpdateSettingsMutation } = api.enhanceEndpoints({
  endpoints: {
    updateSettings: {
      // The response is the new profile, so the setting shows without waiting for a refetch.
      async onQueryStarted(_settings, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => null);
        if (response) dispatch(api.util.updateQueryData('getProfile', undefined, () => response.data));
      },
    },
  },
});
