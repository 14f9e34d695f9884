/**
 * The server's date in milliseconds, on each reply to a good token. A proxy or a Wi-Fi sign-in page
 * sends a `Date` header of its own, but never this one.
 */
export const SERVER_TIME_HEADER = 'companion-time';
