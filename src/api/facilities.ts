import type { Facility, FacilityChange, VisitList } from '@doorpost/domain';
import { serverApi } from './serverApi';

export const {
  useVisitsQuery,
  useChangeFacilityMutation,
  useDeleteFacilityMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    visits: build.query<VisitList, string>({
      query: facilityId => ({ url: `/facilities/${facilityId}/reports` }),
      providesTags: ['Reports'],
    }),
    // Reports show their facility's current name, position and tag.
    changeFacility: build.mutation<Facility, FacilityChange & { id: string }>({
      query: ({ id, ...data }) => ({
        url: `/facilities/${id}`,
        method: 'PATCH',
        data,
      }),
      invalidatesTags: ['Reports'],
    }),
    deleteFacility: build.mutation<void, string>({
      query: id => ({ url: `/facilities/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Reports'],
    }),
  }),
});
