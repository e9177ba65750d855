export * from './codes';
export * from './distance';
export * from './finding';
export * from './hours';
export * from './limits';
export * from './local-time';
export * from './map-tiles';
export * from './notices';
export * from './problems';
export * from './rating';
export * from './refusals';
export * from './tags';
export * from './text';

// Listed by name, so that the browser app loads zod and builds a schema only when it needs one.
// With `export *`, a bundle has to run every module to learn what it exports.
export type * from './schemas/accounts';
export {
  emailSchema,
  typedPasswordSchema,
  userSchema,
  signUpSchema,
  signInSchema,
  recoverySchema,
  sessionSchema,
  sessionWithRecoverySchema,
  profileChangeSchema,
  passwordChangeSchema,
} from './schemas/accounts';
export type * from './schemas/broadcasts';
export {
  BROADCAST_KINDS,
  broadcastInputSchema,
  broadcastSchema,
  outboxSchema,
  inboxMessageSchema,
  inboxSchema,
} from './schemas/broadcasts';
export type * from './schemas/check';
export { check } from './schemas/check';
export type * from './schemas/discovery';
export {
  SORTS,
  venueFiltersSchema,
  venueSearchSchema,
  looseningSchema,
  venuePageSchema,
  pinsSchema,
} from './schemas/discovery';
export type * from './schemas/failures';
export { problemSchema, refusalSchema } from './schemas/failures';
export type * from './schemas/fields';
export {
  storableText,
  countedText,
  trimmedText,
  orElse,
  optionalText,
  wholeNumber,
  idSchema,
  timestampSchema,
  latitudeSchema,
  longitudeSchema,
  typedCodeSchema,
  categoriesSchema,
  featuresSchema,
  queryNumber,
  queryList,
  queryPoint,
  pageQuerySchema,
  nextCursorSchema,
  idParamsSchema,
  noContentSchema,
} from './schemas/fields';
export { intervalSchema, hoursSchema } from './schemas/hours';
export type * from './schemas/leaving';
export { accountDeletionSchema, forfeitSchema, affectsPoints } from './schemas/leaving';
export type * from './schemas/offers';
export { partnerOfferSchema, partnerOfferListSchema } from './schemas/offers';
export type * from './schemas/places';
export {
  PRECISIONS,
  LABEL_LANGUAGES,
  placeQuerySchema,
  geocodeQuerySchema,
  reverseQuerySchema,
  placeSchema,
  geocodeSchema,
  businessSchema,
  businessListSchema,
  walkQuerySchema,
  walkSchema,
  regionSchema,
} from './schemas/places';
export type * from './schemas/points';
export {
  TRANSACTION_TYPES,
  transactionSchema,
  customerSchema,
  awardInputSchema,
  transferInputSchema,
  movementSchema,
  awardResultSchema,
  balanceSchema,
  walletQuerySchema,
  walletSchema,
  activityRowSchema,
  activitySchema,
} from './schemas/points';
export type * from './schemas/push';
export { pushQuerySchema, pushEventSchema, pushBatchSchema } from './schemas/push';
export type * from './schemas/reviews';
export {
  reviewInputSchema,
  replyInputSchema,
  reviewSchema,
  reviewPageSchema,
  ownReviewPageSchema,
} from './schemas/reviews';
export type * from './schemas/rewards';
export {
  rewardInputSchema,
  rewardSchema,
  rewardListSchema,
  REDEMPTION_STATUSES,
  redemptionSchema,
  redemptionInputSchema,
  redemptionWithBalanceSchema,
  redemptionWithHolderSchema,
} from './schemas/rewards';
export type * from './schemas/venues';
export {
  VENUE_STATUSES,
  venueFieldsSchema,
  venueInputSchema,
  photoOrderSchema,
  venueUpdateSchema,
  venueSummarySchema,
  photoSchema,
  photoParamsSchema,
  productParamsSchema,
  productInputSchema,
  productSchema,
  venueSchema,
} from './schemas/venues';
