import * as z from 'zod';
import { LENGTHS } from '../limits';
import { failsWith } from '../problems';
import { plainEmail } from '../text';
import {
  boundedText,
  categoriesSchema,
  countedText,
  featuresSchema,
  orElse,
  storableText,
  timestampSchema,
  trimmedText,
  typedCodeSchema,
} from './fields';

const EMAIL_LENGTH = 254;
const typedEmail = boundedText(EMAIL_LENGTH, 2 * EMAIL_LENGTH);

export const emailSchema = typedEmail
  .overwrite(plainEmail)
  .max(EMAIL_LENGTH)
  .check(z.email({ pattern: z.regexes.unicodeEmail }));

/** Keeps invisible characters, by which alone two accounts of release 1.0.0 may differ. */
export const typedEmailSchema = typedEmail
  .trim()
  .toLowerCase()
  .normalize()
  .refine(
    (typed) => [typed, plainEmail(typed)].some((email) => z.regexes.unicodeEmail.test(email)),
    failsWith('email'),
  );

const newPasswordSchema = countedText(LENGTHS.password);

// A password that is being checked is only right or wrong: its length is no separate fault.
export const typedPasswordSchema = countedText({ min: 1, max: LENGTHS.password.max });

const displayNameSchema = trimmedText(LENGTHS.displayName);

export const userSchema = z.object({
  id: z.string(),
  displayName: z.string().nullable(),
  publicCode: z.string(),
  preferredCategories: categoriesSchema,
  preferredFeatures: featuresSchema,
  venueId: z.string().nullable(),
  /** False from when a recovery code is made until someone says that they have kept it. */
  recoveryCodeSeen: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.output<typeof userSchema>;

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const signInSchema = z.object({ email: typedEmailSchema, password: typedPasswordSchema });
export type Credentials = z.output<typeof signInSchema>;

export const recoverySchema = signUpSchema.extend({
  email: typedEmailSchema,
  recoveryCode: typedCodeSchema,
});
export type Recovery = z.output<typeof recoverySchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.output<typeof sessionSchema>;

export const sessionWithRecoverySchema = sessionSchema.extend({ recoveryCode: z.string() });
export type SessionWithRecovery = z.output<typeof sessionWithRecoverySchema>;

export const profileChangeSchema = z.object({
  /** Null, as in a fetched account without a name, changes nothing. */
  displayName: displayNameSchema.nullish(),
  preferredCategories: orElse(categoriesSchema, undefined).optional(),
  preferredFeatures: orElse(featuresSchema, undefined).optional(),
  pushToken: storableText.max(500).nullish(),
});
export type ProfileChange = z.output<typeof profileChangeSchema>;

export const passwordChangeSchema = z.object({
  oldPassword: typedPasswordSchema,
  password: newPasswordSchema,
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const recoveryCodeRequestSchema = z.object({ password: typedPasswordSchema });
export const newRecoveryCodeSchema = z.object({ recoveryCode: z.string() });
export type NewRecoveryCode = z.output<typeof newRecoveryCodeSchema>;
export const seenRecoveryCodeSchema = z.object({ recoveryCode: typedCodeSchema });
