import { pickLocation, type VerseLocation } from '@/lib/bible/verse';
import type { ApiClient } from '@/services/api/api-client';
import { getPosition, putPosition, type SyncedPosition } from '@/services/api/generated';

export async function pullPosition(client: ApiClient): Promise<SyncedPosition | null> {
  const { status, data } = await getPosition({ client });
  return (status === 200 && data) || null;
}

/** Returns the newest position on the server, which is `location` only if it won. */
export async function pushPosition(
  client: ApiClient,
  location: VerseLocation,
  readAt: number
): Promise<SyncedPosition> {
  const times = { updatedAt: new Date(readAt).toISOString(), sentAt: new Date().toISOString() };
  const { data } = await putPosition({ client, body: { ...pickLocation(location), ...times } });
  return data;
}
