import { LIMITS } from './limits';

/** Every way the API says no: its HTTP status and its default English sentence. */
export const REFUSALS = {
  invalid: [400, 'Some details are not valid.'],
  not_signed_in: [401, 'Sign in to continue.'],
  wrong_credentials: [401, 'The e-mail or password is wrong.'],
  not_owner: [403, 'Only the owner can do this.'],
  own_venue: [403, 'You cannot do this at your own venue.'],
  name_required: [403, 'Choose a display name first.'],
  not_found: [404, 'We could not find that.'],
  unknown_code: [404, 'We do not know this code. Check it and try again.'],
  no_route: [404, 'We found no walking route between these points.'],
  email_taken: [409, 'This e-mail already has an account.'],
  already_has_venue: [409, 'This account already has a venue.'],
  venue_not_active: [409, 'This venue is not active in the app.'],
  daily_award_limit: [409, `This customer already had ${LIMITS.awardsPerDay} awards today.`],
  not_enough_points: [409, 'Not enough points'],
  self_transfer: [409, 'You cannot send points to yourself.'],
  reward_inactive: [409, 'This reward is no longer offered.'],
  cost_changed: [409, 'The price of this reward has changed. Check the new one.'],
  code_used: [409, 'This code was already used.'],
  code_expired: [409, 'This code has expired and its points were refunded.'],
  undo_closed: [409, 'This award can no longer be undone.'],
  already_reviewed: [409, 'You have already reviewed this venue. Edit your review instead.'],
  limit_reached: [409, 'The venue has reached the limit for these.'],
  daily_broadcast_limit: [409, `You already sent ${LIMITS.broadcastsPerDay} messages today.`],
  confirm_forfeit: [409, 'Deleting this account affects points. Confirm to go ahead.'],
  changed_elsewhere: [409, 'This was changed on another device. Check the changes and save again.'],
  listing_taken: [409, 'This bar is already registered.'],
  key_reused: [409, 'This Idempotency-Key was used for a different request.'],
  too_large: [413, 'This is too large.'],
  unsupported_type: [415, 'This type of content is not supported.'],
  slow_down: [429, 'Too many tries. Wait a little and try again.'],
  internal: [500, 'Something went wrong on our side. Try again.'],
  unavailable: [503, 'The service is busy or unavailable. Try again in a moment.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type RefusalCode = keyof typeof REFUSALS;
