import { z } from 'zod';
import { LENGTHS } from '../limits';
import {
  categoriesSchema,
  countedText,
  featuresSchema,
  orElse,
  storableText,
  timestampSchema,
  trimmedText,
  typedCodeSchema,
} from './fields';

export const emailSchema = storableText
  .trim()
  .toLowerCase()
  .normalize()
  .max(254)
  .check(z.email({ pattern: z.regexes.unicodeEmail }));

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
  createdAt: timestampSchema,
});
export type User = z.output<typeof userSchema>;

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const signInSchema = z.object({ email: emailSchema, password: typedPasswordSchema });
export type Credentials = z.output<typeof signInSchema>;

export const recoverySchema = signUpSchema.extend({ recoveryCode: typedCodeSchema });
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
