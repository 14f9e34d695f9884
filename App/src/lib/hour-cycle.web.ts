const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

/** A browser tells only the custom of its language. */
export function uses24HourClock(): boolean {
  return !hour12;
}
