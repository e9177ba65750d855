import { createAccountStore } from './saved-store';

/** Carries the e-mail between signing in, signing up and recovery, without putting it in a link. */
export const useTypedEmail = createAccountStore({ email: '' });
