import type { Session, SignIn, SignUp } from '@doorpost/domain';
import { serverApi } from './serverApi';

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useRegisterMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<void, string>({
      query: email => ({ url: '/auth/code', method: 'POST', data: { email } }),
    }),
    verifyCode: build.mutation<Session, SignIn>({
      query: data => ({ url: '/auth/verify', method: 'POST', data }),
    }),
    register: build.mutation<Session, SignUp>({
      query: data => ({ url: '/auth/register', method: 'POST', data }),
    }),
  }),
});
