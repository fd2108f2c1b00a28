import type {
  CustomerInput,
  TaskGroupInput,
  TaskInput,
} from '@doorpost/domain';
import type { SetupList } from '../types/routes/setup';
import { serverApi } from './serverApi';

export interface SetupRow {
  list: SetupList;
  /** Absent for a row that is being created. */
  id?: string;
}

type SetupInput = CustomerInput | TaskGroupInput | TaskInput;

export const {
  useSaveSetupRowMutation,
  useDeleteSetupRowMutation,
  useReorderMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    saveSetupRow: build.mutation<
      { id: string },
      SetupRow & { data: SetupInput }
    >({
      query: ({ list, id, data }) =>
        id
          ? { url: `/${list}/${id}`, method: 'PATCH', data }
          : { url: `/${list}`, method: 'POST', data },
      // Reports show their customer's current name.
      invalidatesTags: ['Reports'],
    }),
    deleteSetupRow: build.mutation<void, Required<SetupRow>>({
      query: ({ list, id }) => ({ url: `/${list}/${id}`, method: 'DELETE' }),
    }),
    reorder: build.mutation<void, { list: SetupList; ids: string[] }>({
      query: ({ list, ids }) => ({
        url: `/${list}/order`,
        method: 'PUT',
        data: { ids },
      }),
    }),
  }),
});
