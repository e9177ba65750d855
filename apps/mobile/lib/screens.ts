import type { ComponentType } from 'react';

/**
 * Who may open a screen. An `owner` has a venue, and a `till` is a device that an owner has paired.
 * `newcomer` is an account that has not finished its first steps.
 */
export type Access = 'anyone' | 'signed-out' | 'newcomer' | 'account' | 'owner' | 'till';

interface Screen {
  /** Its folder in app/. A browser fetches an area's code when it first opens one of its screens. */
  area: string;
  access: Access;
  isTab?: true;
}

/** Every screen, by its link: `/app/wallet` in a browser, and `breakfast://wallet` on a phone. */
export const SCREENS = {
  'sign-in': { area: 'auth', access: 'signed-out' },
  'sign-up': { area: 'auth', access: 'signed-out' },
  recover: { area: 'auth', access: 'signed-out' },
  welcome: { area: 'auth', access: 'newcomer' },

  discover: { area: 'discover', access: 'anyone', isTab: true },
  saved: { area: 'venue', access: 'account' },
  'venue/:id': { area: 'venue', access: 'anyone' },
  'venue/:id/suggest': { area: 'feedback', access: 'account' },
  'venue/:id/directions': { area: 'venue', access: 'anyone' },
  'venue/:id/reviews': { area: 'feedback', access: 'anyone' },

  wallet: { area: 'wallet', access: 'account', isTab: true },
  'my-code': { area: 'wallet', access: 'account', isTab: true },
  transfer: { area: 'wallet', access: 'account' },
  'redemption/:code': { area: 'wallet', access: 'account' },
  'venue/:id/rewards': { area: 'wallet', access: 'anyone' },
  link: { area: 'link', access: 'anyone' },

  inbox: { area: 'account', access: 'account', isTab: true },
  account: { area: 'account', access: 'account', isTab: true },
  preferences: { area: 'account', access: 'account' },
  'my-reviews': { area: 'account', access: 'account' },
  blocked: { area: 'account', access: 'account' },
  credits: { area: 'account', access: 'anyone' },
  'delete-account': { area: 'account', access: 'account' },
  'not-found': { area: 'account', access: 'anyone' },

  'register-venue': { area: 'merchant', access: 'account' },
  'my-venue': { area: 'merchant', access: 'owner', isTab: true },
  messages: { area: 'merchant', access: 'owner', isTab: true },
  'edit-venue': { area: 'merchant', access: 'account' },
  photos: { area: 'merchant', access: 'account' },
  products: { area: 'merchant', access: 'account' },
  'special-days': { area: 'merchant', access: 'account' },
  poster: { area: 'merchant', access: 'account' },
  'venue-reviews': { area: 'merchant', access: 'account' },
  'partner-offers': { area: 'merchant', access: 'account' },

  scan: { area: 'till', access: 'owner', isTab: true },
  'my-rewards': { area: 'till', access: 'owner', isTab: true },
  activity: { area: 'till', access: 'account' },
  'award-links': { area: 'till', access: 'owner' },
  figures: { area: 'till', access: 'owner' },
  tills: { area: 'till', access: 'owner' },
  pair: { area: 'till', access: 'anyone' },
  till: { area: 'till', access: 'till' },
  'till-awards': { area: 'till', access: 'till' },
} as const satisfies Record<string, Screen>;

export type ScreenName = keyof typeof SCREENS;
export type Area = (typeof SCREENS)[ScreenName]['area'];

type NamesWith<Traits> = {
  [Name in ScreenName]: (typeof SCREENS)[Name] extends Traits ? Name : never;
}[ScreenName];

export type TabName = NamesWith<{ isTab: true }>;

/** What an area's index exports: the page of each of its screens. */
export type PagesOf<Of extends Area> = Record<NamesWith<{ area: Of }>, ComponentType>;

type Filled<Link> = Link extends `${infer Start}:${string}/${infer End}`
  ? `${Start}${string}/${End}`
  : Link extends `${infer Start}:${string}`
    ? `${Start}${string}`
    : Link;

/** A link within the app. `/` is wherever the person starts. */
export type Href = '/' | `/${Filled<ScreenName>}${'' | `?${string}`}`;

export const SCREEN_NAMES = Object.keys(SCREENS) as ScreenName[];

export function isTab(name: string): name is TabName {
  return name in SCREENS && 'isTab' in SCREENS[name as ScreenName];
}

/** What a customer needs, which is fetched ahead so that it opens offline. */
export const CUSTOMER_AREAS: Area[] = [
  'auth',
  'discover',
  'venue',
  'feedback',
  'wallet',
  'account',
];
