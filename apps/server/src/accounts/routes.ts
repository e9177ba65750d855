import { MINUTE_MS } from '@breakfast/contract';
import {
  noContentSchema,
  passwordChangeSchema,
  profileChangeSchema,
  recoverySchema,
  sessionSchema,
  sessionWithRecoverySchema,
  signInSchema,
  signUpSchema,
  userSchema,
} from '@breakfast/contract/schemas';
import type { Routes } from '../http/api';
import { forgetOldMisses } from '../http/guess-limit';
import { repeatWhileServing } from '../http/repeat';
import { NAMELESS, PUBLIC, TILLS } from '../http/sign-in-check';
import { changePassword, recover, signIn, signUp } from './credentials';
import { endSession, forgetIdleSessions } from './sessions';
import { changeProfile, readUser } from './users';

export const accountRoutes: Routes = (api, context) => {
  const { database } = context;

  api.post(
    '/auth/accounts',
    {
      config: PUBLIC,
      schema: {
        summary: 'Sign up',
        body: signUpSchema,
        response: { 201: sessionWithRecoverySchema },
      },
    },
    async ({ body }, reply) => reply.code(201).send(await signUp(context, body)),
  );

  api.post(
    '/auth/session',
    {
      config: PUBLIC,
      schema: { summary: 'Sign in', body: signInSchema, response: { 200: sessionSchema } },
    },
    (request) => signIn(context, request.body, request.ip),
  );

  api.delete(
    '/auth/session',
    {
      config: { ...NAMELESS, ...TILLS },
      schema: { summary: 'Sign this token out', response: { 204: noContentSchema } },
    },
    async ({ caller }, reply) => {
      await database.write((tx) => endSession(tx, caller));
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/recovery',
    {
      config: PUBLIC,
      schema: {
        summary: 'Set a new password with the recovery code',
        body: recoverySchema,
        response: { 200: sessionWithRecoverySchema },
      },
    },
    (request) => recover(context, request.body, request.ip),
  );

  api.get(
    '/me',
    { schema: { summary: 'Your account', response: { 200: userSchema } } },
    ({ caller }) => readUser(database.read, caller.id),
  );

  api.put(
    '/me',
    {
      config: NAMELESS,
      schema: {
        summary: 'Change the given parts of your account',
        body: profileChangeSchema,
        response: { 200: userSchema },
      },
    },
    ({ caller, body }) => database.write((tx) => changeProfile(tx, caller.id, body)),
  );

  api.put(
    '/me/password',
    {
      config: NAMELESS,
      schema: {
        summary: 'Change your password and sign other devices out',
        body: passwordChangeSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await changePassword(context, request.caller, request.body, request.ip);
      return reply.code(204).send();
    },
  );

  repeatWhileServing(api, 15 * MINUTE_MS, () =>
    database.write(async (tx) => {
      await forgetIdleSessions(tx);
      await forgetOldMisses(tx);
    }),
  );
};
