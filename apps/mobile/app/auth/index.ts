import type { PagesOf } from '@/lib/screens';
import { RecoverPage } from './recover';
import { SignInPage } from './sign-in';
import { SignUpPage } from './sign-up';
import { WelcomePage } from './welcome';

export const PAGES: PagesOf<'auth'> = {
  'sign-in': SignInPage,
  'sign-up': SignUpPage,
  recover: RecoverPage,
  welcome: WelcomePage,
};
