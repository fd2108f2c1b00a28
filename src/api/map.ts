import { streetTileSchema, type StreetTile } from '@doorpost/domain';
import type { ApiClient } from './client';

/** `tileId` is "x/y". Gives null if the server cannot be asked. */
export async function fetchTile(
  client: ApiClient,
  tileId: string,
): Promise<StreetTile | null> {
  const { data } = await client.request({ url: `/map/tiles/${tileId}` });
  return streetTileSchema.safeParse(data).data ?? null;
}
