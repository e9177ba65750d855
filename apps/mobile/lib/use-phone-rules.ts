import { useLoaded } from './use-loaded';

type PhoneRules = typeof import('@breakfast/contract/phone');

/** The world's numbering plans are large, so they load when a screen first needs them. */
export function usePhoneRules(): PhoneRules | undefined {
  return useLoaded('phone', () => import('@breakfast/contract/phone')).data;
}
