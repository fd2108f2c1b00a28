import type { Invitation, User, UserChange, UserList } from '@doorpost/domain';
import { serverApi } from './serverApi';

export const { useUsersQuery, useInviteMutation, useChangeUserMutation } =
  serverApi.injectEndpoints({
    endpoints: build => ({
      users: build.query<UserList, void>({
        query: () => ({ url: '/users' }),
        providesTags: ['Users'],
      }),
      invite: build.mutation<User, Invitation>({
        query: data => ({ url: '/users', method: 'POST', data }),
        invalidatesTags: ['Users'],
      }),
      changeUser: build.mutation<User, UserChange & { id: string }>({
        query: ({ id, ...data }) => ({
          url: `/users/${id}`,
          method: 'PATCH',
          data,
        }),
        invalidatesTags: ['Users'],
      }),
    }),
  });
