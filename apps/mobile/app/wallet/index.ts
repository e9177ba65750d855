import type { PagesOf } from '@/lib/screens';
import { MyCodePage } from './my-code';
import { RedemptionPage } from './redemption';
import { VenueRewardsPage } from './rewards';
import { TransferPage } from './transfer';
import { WalletPage } from './wallet';

export const PAGES: PagesOf<'wallet'> = {
  wallet: WalletPage,
  'my-code': MyCodePage,
  transfer: TransferPage,
  'redemption/:code': RedemptionPage,
  'venue/:id/rewards': VenueRewardsPage,
};
