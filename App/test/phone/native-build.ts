import { readFileSync } from 'node:fs';

const read = (path: string) => readFileSync(new URL(`../../../${path}`, import.meta.url), 'utf8');

/** Expo links its Android modules prebuilt, and ignores their source unless the app lists them. */
function buildHolds(library: string, file: string, code: string) {
  const fromSource = JSON.parse(read('App/package.json')).expo?.autolinking?.android
    ?.buildFromSource;
  const source = read(`node_modules/${library}/android/src/main/java/expo/modules/${file}`);
  return fromSource?.includes(library) === true && source.includes(code);
}

const BUILDER = 'notifications/notifications/presentation/builders/ExpoNotificationBuilder.kt';
const builderHolds = (code: string) => buildHolds('expo-notifications', BUILDER, code);

/** What an Android build made from this checkout would do. */
export const androidBuild = {
  marksAlarms: builderHolds('setCategory(NotificationCompat.CATEGORY_ALARM)'),
  setsGroup: builderHolds('builder.setGroup('),
  clearsOldBookings: builderHolds('startsWith("booked:")') && builderHolds('dropLast(10)'),
  playsAsAlarm: buildHolds('expo-audio', 'audio/AudioPlayer.kt', 'setUsage(C.USAGE_ALARM)'),
};
