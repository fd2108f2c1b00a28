import type { PlannedTask } from '@doorpost/domain';
import { serverApi } from './serverApi';

export const { useCancelPlanMutation } = serverApi.injectEndpoints({
  endpoints: build => ({
    cancelPlan: build.mutation<PlannedTask, string>({
      query: id => ({
        url: `/planned-tasks/${id}`,
        method: 'PATCH',
        data: { status: 'cancelled' },
      }),
      // A report's detail shows what has become of its plans.
      invalidatesTags: ['Reports'],
    }),
  }),
});
