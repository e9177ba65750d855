import type { IconName } from '@/lib/icon-name';
import type { TabName } from '@/lib/screens';
import type { Mode } from '@/stores/session';

export const TAB_ICONS = {
  discover: 'compass',
  wallet: 'credit-card',
  'my-code': 'grid',
  inbox: 'inbox',
  account: 'user',
  'my-venue': 'home',
  'my-rewards': 'gift',
  scan: 'maximize',
  messages: 'send',
} as const satisfies Record<TabName, IconName>;

export const MODE_TABS: Record<Mode, { raised: TabName; all: TabName[] }> = {
  customer: {
    raised: 'my-code',
    all: ['discover', 'wallet', 'my-code', 'inbox', 'account'],
  },
  merchant: {
    raised: 'scan',
    all: ['my-venue', 'my-rewards', 'scan', 'messages', 'account'],
  },
};

/** The one mode that a tab belongs to, or null when both have it. */
export function modeOfTab(name: string): Mode | null {
  const isIn = (mode: Mode): boolean => MODE_TABS[mode].all.some((tab) => tab === name);
  if (isIn('customer') === isIn('merchant')) return null;
  return isIn('merchant') ? 'merchant' : 'customer';
}
