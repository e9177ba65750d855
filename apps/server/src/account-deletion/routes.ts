import { accountDeletionSchema, forfeitSchema, noContentSchema } from '@breakfast/contract/schemas';
import { provePassword } from '../accounts/credentials';
import type { Routes } from '../http/api';
import { repeatWhileServing } from '../http/repeat';
import { NAMELESS } from '../http/sign-in-check';
import { clearUp, clearUpUnfinished } from './clear-up';
import { deleteAccount } from './delete-account';
import { readForfeit } from './forfeit';

// Enough to finish an ordinary account before the answer. The job takes over from there.
const PIECES_AT_ONCE = 4;
const JOB_PAUSE_MS = 1000;

export const accountDeletionRoutes: Routes = (api, context) => {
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
      await database.write((tx) => deleteAccount(tx, account, body));
      // The person's other phones wake, and find themselves signed out.
      push.notifyUsers(caller.id);
      await clearUp(context, caller.id, PIECES_AT_ONCE).catch((error: unknown) =>
        context.log.warn({ err: error }, 'Clearing up after a deletion is left to the job'),
      );
      return reply.code(204).send();
    },
  );

  repeatWhileServing(api, JOB_PAUSE_MS, () => clearUpUnfinished(context));
};
