import { accountDeletionSchema, forfeitSchema, noContentSchema } from '@breakfast/contract/schemas';
import { provePassword } from '../accounts/credentials';
import type { Routes } from '../http/api';
import { NAMELESS } from '../http/sign-in-check';
import { readForfeit } from '../points/leaving';
import { deleteAccount } from './delete-account';

// Together, so that they take turns as a crowd, but within what a call can take as arguments.
const USERS_PER_SIGNAL = 10_000;

export const leavingRoutes: Routes = (api, context) => {
  const { database, push } = context;

  api.get(
    '/me/forfeit',
    {
      schema: {
        summary: 'The points that deleting your account would forfeit or pause',
        response: { 200: forfeitSchema },
      },
    },
    ({ caller }) => database.snapshot((db) => readForfeit(db, caller.id)),
  );

  api.delete(
    '/me',
    {
      config: NAMELESS,
      schema: {
        summary: 'Delete your account',
        body: accountDeletionSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ caller, body, ip }, reply) => {
      const account = await provePassword(context, caller, body.password, ip);
      const customerIds = await database.write((tx) =>
        deleteAccount(tx, account, body.forfeitPoints === true),
      );
      // The leaver's other phones wake too, and find themselves signed out.
      const userIds = [caller.id, ...customerIds];
      while (userIds.length > 0) push.notifyUsers(...userIds.splice(-USERS_PER_SIGNAL));
      return reply.code(204).send();
    },
  );
};
