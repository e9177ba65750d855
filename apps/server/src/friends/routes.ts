import type { FriendList } from '@breakfast/contract';
import { friendListSchema } from '@breakfast/contract/schemas';
import type { Handle } from '../db/handle';
import type { Routes } from '../http/api';

const FRIENDS = { listed: 20, withinRows: 5000 };

/** Read from the history. A gift by link makes no friend, since its giver never had the code. */
async function listFriends(db: Handle, userId: string): Promise<FriendList> {
  const recent = db
    .selectFrom('point_history')
    .select(['id', 'type', 'counterpart_id', 'source_id'])
    .where('user_id', '=', userId)
    .orderBy('id', 'desc')
    .limit(FRIENDS.withinRows);
  const friends = await db
    .selectFrom(recent.as('recent'))
    .innerJoin('users', 'users.id', 'counterpart_id')
    .select(['public_code as code', 'display_name as displayName'])
    .where('type', '=', 'transfer_out')
    .where('source_id', 'is', null)
    .groupBy(['public_code', 'display_name'])
    .orderBy(({ fn }) => fn.max('recent.id'), 'desc')
    .limit(FRIENDS.listed)
    .execute();
  return { friends };
}

export const friendRoutes: Routes = (api, { database }) => {
  api.get(
    '/me/friends',
    {
      schema: {
        summary: 'Those whom you sent points by code',
        response: { 200: friendListSchema },
      },
    },
    ({ caller }) => listFriends(database.read, caller.id),
  );
};
