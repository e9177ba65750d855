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
  inboxSchema,
} from './schemas/broadcasts';
export type * from './schemas/check';
export { check } from './schemas/check';
export type * from './schemas/discovery';
export {
  SORTS,
  venueFiltersSchema,
  venueSearchSchema,
  venuePageSchema,
  pinsSchema,
} from './schemas/discovery';
export type * from './schemas/failures';
export { refusalSchema } from './schemas/failures';
export type * from './schemas/fields';
export {
  trimmedText,
  idSchema,
  typedCodeSchema,
  queryPoint,
  pageQuerySchema,
  idParamsSchema,
  noContentSchema,
} from './schemas/fields';
export { intervalSchema, hoursSchema } from './schemas/hours';
export type * from './schemas/leaving';
export { accountDeletionSchema, forfeitSchema, affectsPoints } from './schemas/leaving';
export type * from './schemas/offers';
export { partnerOfferListSchema } from './schemas/offers';
export type * from './schemas/places';
export {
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
  customerSchema,
  awardInputSchema,
  transferInputSchema,
  movementSchema,
  awardResultSchema,
  walletQuerySchema,
  walletSchema,
  activitySchema,
} from './schemas/points';
export type * from './schemas/push';
export { pushQuerySchema, pushBatchSchema } from './schemas/push';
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
  redemptionInputSchema,
  redemptionWithBalanceSchema,
  redemptionWithHolderSchema,
} from './schemas/rewards';
export type * from './schemas/venues';
export {
  venueFieldsSchema,
  venueInputSchema,
  photoOrderSchema,
  venueUpdateSchema,
  photoSchema,
  photoParamsSchema,
  productParamsSchema,
  productInputSchema,
  productSchema,
  venueSchema,
} from './schemas/venues';
