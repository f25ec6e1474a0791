/** One message per `ApiErrorCode`. */
export const errors = {
  unknown: 'Something went wrong. Try again.',
  network: "Can't connect. Check your connection, then try again.",
  timeout: "Can't connect. The server took too long to answer.",
  unexpectedResponse: "Can't connect. The server isn’t answering right now.",

  validation_failed: 'That doesn’t look right. Check what you entered.',
  unauthenticated: 'You’ve been signed out. Sign in again.',
  forbidden: 'Your account isn’t allowed to do this.',
  not_found: 'This is no longer available.',
  conflict: 'Someone else just changed this. Check it, then try again.',
  payload_too_large: 'That’s too large to send.',
  rate_limited: 'Too many attempts. Try again later.',
  service_unavailable: 'Sweepline is unavailable right now. Try again in a moment.',
  internal_error: 'Something went wrong on our side.',
  channel_unavailable: 'That way of sending isn’t set up on this server.',
  code_invalid: 'Code invalid or expired',

  invalid_credentials: 'That phone, email or password isn’t right.',
  password_incorrect: 'That password isn’t right',
  phone_taken: 'Another account uses this phone number',
  email_taken: 'Another account uses this email',
  identifier_required: 'Keep a phone number or an email, so you can sign in',

  plate_taken: 'Another vehicle has this plate',
  terminal_taken: 'Another vehicle uses this tracker',
  driver_taken: 'This driver already has a vehicle',
  driver_not_found: 'This driver is no longer in your company',
  invitation_not_applicable: 'Only a family account with no company can join as a driver.',
  photo_invalid: 'That file isn’t a photo we can read. Choose another one.',
  photo_too_large: 'Choose a photo under 10 MB and 50 megapixels.',

  geofence_not_found: 'This allowed area no longer exists',
  geofence_invalid: 'An area needs at least 3 corners, and its edges can’t cross.',
  geofence_name_taken: 'Another allowed area has this name',
  geofence_in_use: 'Vehicles still use this area. Change their allowed area first.',

  range_too_long: 'Choose a period of 7 days or less.',
  range_reversed: 'The end must be after the start.',

  alarm_already_handled: 'This alarm has already been handled.',
  sos_already_handled: 'This call has already been handled.',

  share_limit_reached: 'This vehicle already has 5 members.',
} as const;
