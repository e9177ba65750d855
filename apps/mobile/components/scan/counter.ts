import type { AwardResult, Confirmation, NewPointLink } from '@breakfast/contract';

/** What the scanning screen knows of its venue, on the owner's phone or on a till. */
export interface Counter {
  venueId: string;
  venueName: string;
  amounts: number[];
  /** Why nothing can be given just now. */
  closedReason: string | null;
}

export type ScanResult =
  | { kind: 'award'; name: string; award: AwardResult }
  | { kind: 'reward'; name: string; confirmation: Confirmation }
  | { kind: 'link'; amount: number; link: NewPointLink };

export interface CodeSheetProps {
  code: string;
  counter: Counter;
  onDone: (result: ScanResult) => void;
  onClose: () => void;
}
