import type { PartnerOfferList } from '@breakfast/contract';
import type { Read } from '@/lib/read';

export const partnerOffersRead: Read<PartnerOfferList> = { path: '/partner-offers' };
