import type { AwardResult, RedemptionWithHolder } from '@breakfast/contract';

/** What the merchant has just done for whom. */
export type Served = { name: string } & ({ award: AwardResult } | { reward: RedemptionWithHolder });

export interface TillSheetProps {
  code: string;
  venueId: string;
  onServed: (served: Served) => void;
  onClose: () => void;
}
