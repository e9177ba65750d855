import * as z from 'zod';
import { timestampSchema } from './fields';

export const partnerOfferSchema = z.object({
  id: z.string(),
  supplierName: z.string(),
  title: z.string(),
  code: z.string(),
  expiresAt: timestampSchema,
});
export type PartnerOffer = z.output<typeof partnerOfferSchema>;

export const partnerOfferListSchema = z.object({ offers: z.array(partnerOfferSchema) });
export type PartnerOfferList = z.output<typeof partnerOfferListSchema>;
