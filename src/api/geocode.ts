import type { Coordinates, FoundAddress } from '@doorpost/domain';
import { serverApi } from './serverApi';

export const { useAddressAtQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    addressAt: build.query<FoundAddress, Coordinates>({
      query: ({ latitude, longitude }) => ({
        url: '/geocode/reverse',
        method: 'POST',
        data: { latitude, longitude },
      }),
    }),
  }),
});
