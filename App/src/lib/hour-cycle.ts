import { getCalendars } from 'expo-localization';

/** The phone's own switch, which can differ from the custom of its region. */
export function uses24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? true;
}
