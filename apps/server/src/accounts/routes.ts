import { MINUTE_MS } from '@breakfast/contract';
import {
  newRecoveryCodeSchema,
  noContentSchema,
  passwordChangeSchema,
  profileChangeSchema,
  recoveryCodeRequestSchema,
  recoverySchema,
  seenRecoveryCodeSchema,
  sessionSchema,
  sessionWithRecoverySchema,
  signInSchema,
  signUpSchema,
  userSchema,
} from '@breakfast/contract/schemas';
import type { Routes } from '../http/api';
import { forgetOldMisses } from '../limits/guesses';
import { repeatWhileServing } from '../http/repeat';
import { NAMELESS, PUBLIC, TILLS } from '../http/sign-in-check';
import { changePassword, recover, replaceRecoveryCode, signIn, signUp } from './credentials';
import { noteRecoveryCodeSeen } from './recovery-codes';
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
    async ({ body, ip }, reply) => reply.code(201).send(await signUp(context, body, ip)),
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

  api.post(
    '/me/recovery-code',
    {
      config: NAMELESS,
      schema: {
        summary: 'Get a new recovery code, which ends the old one',
        body: recoveryCodeRequestSchema,
        response: { 201: newRecoveryCodeSchema },
      },
    },
    async ({ caller, body, ip }, reply) => {
      const recoveryCode = await replaceRecoveryCode(context, caller, body.password, ip);
      return reply.code(201).send({ recoveryCode });
    },
  );

  api.post(
    '/me/recovery-code/seen',
    {
      config: NAMELESS,
      schema: {
        summary: 'Say that you have kept this recovery code',
        body: seenRecoveryCodeSchema,
        response: { 200: userSchema },
      },
    },
    ({ caller, body }) =>
      database.write(async (tx) => {
        await noteRecoveryCodeSeen(tx, caller.id, body.recoveryCode);
        return readUser(tx, caller.id);
      }),
  );

  repeatWhileServing(api, 15 * MINUTE_MS, () =>
    database.write(async (tx) => {
      await forgetIdleSessions(tx);
      await forgetOldMisses(tx);
    }),
  );
};
