import type { ErrorCode } from '../api/generated/types.gen';

export type AppErrorCode = ErrorCode | 'offline' | 'unreachable';

export const ERROR_MESSAGES: Record<AppErrorCode, string> = {
  offline: "You're offline.",
  unreachable: "We couldn't reach Fanlight. Check your connection.",
  unauthenticated: 'Please sign in again.',
  account_suspended:
    'This account has been suspended. Contact support to appeal.',
  blocked: "You and this person can't contact each other.",
  early_viewings_only: "For now, only buyers on the owner's list can book.",
  forbidden: "You don't have access to this.",
  listing_taken_down: "This listing was taken down and can't be relisted.",
  media_url_invalid: 'That link has expired. Please try again.',
  not_your_turn: "It's the other side's turn to reply.",
  own_home: 'This is your own listing.',
  subscription_required: 'Off-market homes are for Fanlight Plus members.',
  not_found: 'It may have been withdrawn or removed.',
  method_not_allowed: 'Please update Fanlight and try again.',
  agent_already_invited:
    'This home already has an agent, or an invitation waiting.',
  agent_has_offer: "Someone with an open offer on a home can't be its agent.",
  booking_exists: 'You already have a viewing booked at this home.',
  booking_overlap: 'That time clashes with another viewing.',
  cancellation_closed:
    "It's less than 2 hours away. Message the seller instead.",
  document_limit: 'Maximum 20 documents',
  favourite_limit: 'You can save up to 1,000 homes. Remove one first.',
  feedback_exists: "You've already left feedback for this viewing.",
  home_limit: 'An account can have up to 500 homes.',
  home_not_off_market: 'This home is no longer off market.',
  home_not_on_market: "This home isn't on the market at the moment.",
  home_status_conflict: "The home's status doesn't allow this any more.",
  invalid_transition: "The home's status has changed. Take another look.",
  invite_closed: 'This invitation is no longer open.',
  mark_exists: 'This buyer has already been marked for this home.',
  mark_not_allowed:
    'You can only mark a buyer who pulled out of an agreed sale.',
  notice_too_short: 'The seller needs more notice. Choose a later time.',
  offer_chain_open: 'You already have an open offer on this home.',
  offer_chain_limit:
    'This negotiation has reached 100 offers. Accept or reject this one.',
  offer_not_pending: 'This offer changed before you replied.',
  photo_limit: 'Maximum 30 photos',
  receipt_in_use: 'That purchase belongs to another Fanlight account.',
  sale_not_in_progress: 'This sale has already ended.',
  saved_search_limit: 'You can save up to 20 searches. Delete one first.',
  slot_limit: 'A home can have up to 2,000 upcoming viewing times.',
  slot_not_booked: 'This viewing is no longer booked.',
  slot_overlap: 'You already have a viewing time then.',
  slot_taken: 'Slot just taken.',
  thread_read_only: 'This conversation is closed.',
  viewing_not_completed: 'You can leave feedback once the viewing has ended.',
  viewing_request_closed: 'That suggestion has expired or been withdrawn.',
  document_too_large: 'Documents can be up to 20 MB.',
  photo_too_large: 'Photos can be up to 10 MB.',
  request_too_large: "That's too much to send at once. Try shortening it.",
  agent_not_found: 'No agent account uses that e-mail address.',
  asking_price_required: 'A home on the market needs an asking price.',
  document_corrupt:
    'That PDF is incomplete. Try saving or downloading it again.',
  document_type_unsupported: 'Documents must be PDFs.',
  invalid_code:
    'That code is wrong or has expired. Check it, or send a new one.',
  invalid_credentials: "That e-mail address and password don't match.",
  invalid_receipt: "We couldn't confirm that purchase.",
  photo_corrupt: 'That photo is damaged. Try another copy.',
  photo_too_many_pixels: 'That photo has too many pixels. Try a smaller copy.',
  photo_type_unsupported: 'Photos must be JPEG or PNG.',
  series_too_long:
    'That makes more than 500 times. Choose an earlier end date.',
  sign_up_required: 'Tell us your name to finish creating your account.',
  time_in_past: 'That time has already passed.',
  time_nonexistent: "The clocks go forward then, so that time doesn't exist.",
  time_too_far_ahead: 'Viewings can be up to 18 months ahead.',
  validation_failed: "Something you entered isn't right. Please check it.",
  wrong_password: "That isn't your current password.",
  booking_limit:
    'A buyer can make up to 20 bookings a day. Try again tomorrow.',
  owner_update_limit: 'You can send one update a day. Try again tomorrow.',
  rate_limited: "That's too many tries for now. Please wait and try again.",
  internal_error: 'Something went wrong. Please try again.',
  mail_unavailable:
    "We couldn't send the e-mail. Please try again in a moment.",
  service_unavailable:
    'Fanlight is having trouble. Please try again in a moment.',
  storage_unavailable: "We couldn't store that file. Please try again later.",
};
