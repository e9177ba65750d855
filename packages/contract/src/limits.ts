export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export interface Range {
  readonly min: number;
  readonly max: number;
  /** For a text: whether its line breaks are kept. */
  readonly multiline?: boolean;
}

/** Text lengths, in characters as a person counts them. */
export const LENGTHS = {
  password: { min: 8, max: 128 },
  displayName: { min: 3, max: 30 },
  name: { min: 1, max: 80 },
  address: { min: 1, max: 200 },
  description: { min: 0, max: 1000, multiline: true },
  note: { min: 0, max: 140 },
  review: { min: 10, max: 1000, multiline: true },
  reply: { min: 1, max: 1000, multiline: true },
  businessNumber: { min: 0, max: 40 },
  reportReason: { min: 1, max: 500, multiline: true },
  broadcastTitle: { min: 1, max: 60 },
  broadcastBody: { min: 1, max: 200, multiline: true },
  search: { min: 1, max: 200 },
} as const satisfies Record<string, Range>;

export const LIMITS = {
  radiusKm: { min: 1, max: 25, default: 5 },
  pageSize: { min: 1, max: 200, default: 50 },
  awardPoints: { min: 1, max: 100 },
  rewardCost: { min: 1, max: 100_000 },
  stars: { min: 1, max: 5 },
  reviewsToRank: 3,
  awardsPerDay: 3,
  /** Undone ones included, so that awarding and undoing is no way to flood a phone. */
  awardTriesPerDay: 10,
  tillsPerVenue: 20,
  pairingMs: 10 * MINUTE_MS,
  linkMs: 7 * DAY_MS,
  /** Of a venue's award links, and of one person's gifts. */
  openLinks: 200,
  broadcastsPerDay: 2,
  undoMs: 10 * MINUTE_MS,
  redemptionMs: 30 * MINUTE_MS,
  tokenIdleMs: 90 * DAY_MS,
  intervalsPerDay: 6,
  specialDays: 30,
  openAtDaysAhead: 366,
  dishesNamed: 3,
  closestVenues: 10,
  suggestionsPerDay: 10,
  savedPlaces: 200,
  photosPerVenue: 20,
  productsPerVenue: 100,
  rewardsPerVenue: 50,
  awardPresets: 4,
  reportsPerDay: 20,
  blocksPerAccount: 200,
  jsonBodyBytes: 64 * 1024,
  listItems: 200,
  photoBytes: 5 * 1024 * 1024,
  photoPixels: 50_000_000,
  /** Decoding holds many whole rows, so a long strip takes far more memory than its pixels suggest. */
  photoUploadSide: 20_000,
  photoLongSide: 1600,
} as const;

/** How long the server holds `GET /push` open when it has nothing to say. */
export const PUSH_WAIT_MS = 25_000;
