import { READING_GAP_MS } from '../../devices/glucose';
import { formatDuration, type AlarmLevel } from '../../model';
import type { ChannelState } from '../../ports';
import * as say from './findings';
import { note, ok, problem, SWITCHES } from './findings';
import type { DeviceContact, Finding, Readiness, ReadinessInput } from './types';

/** By the id of the check, gravest first. One that does not apply is false or undefined. */
type Findings = Record<string, Finding | false | undefined>;
type Switch = Partial<Record<'on' | 'off' | 'unread', Finding>>;
type Phone = Partial<Pick<ReadinessInput, 'status' | 'platform'>>;

/** Under this share of full volume, an alarm would not wake anyone. */
const QUIET_VOLUME = 0.25;
/** Home says these in its own cards. */
const NOT_IN_BANNER = ['bluetooth', 'sensor', 'patch'];
/** With a problem in any of these, a warning might not be heard. */
const NEEDED_IN_FRONT = ['soundRefused', 'volume'];
const NEEDED_BEHIND = ['permission', 'sound', 'warning', 'doNotDisturb', 'background'];

const ALARMS_OF = { sensor: 'Glucose alarms', patch: 'Alarms for a blocked or empty patch' };
const WHY_REFUSED = {
  android: 'The phone did not let the app play it',
  ios: 'A call or another app may have held the speaker',
  web: 'A browser plays nothing until its page has been touched',
};

function ofSwitch({ on, off, unread }: Switch, isOn: boolean | undefined): Finding | undefined {
  if (isOn === undefined) return unread;
  return isOn ? on : off;
}

function ofDevice(kind: 'sensor' | 'patch', { link, silentMs, fault }: DeviceContact): Finding {
  const detail = `${ALARMS_OF[kind]} cannot come until it is back. Keep the phone near you.`;
  if (silentMs > READING_GAP_MS)
    return problem(`The ${kind} has been silent for ${formatDuration(silentMs)}`, detail);
  if (link !== 'connected') return problem(`The ${kind} is not connected`, detail);
  if (fault) return note(`Check the ${kind}`, `${fault} Alarms could be missed.`);
  return ok(`The ${kind} is connected`, `${ALARMS_OF[kind]} can come.`);
}

/** Whether a patient's devices are heard, since without them there is nothing to alarm on. */
function ofDevices({ devices }: ReadinessInput): Findings {
  if (typeof devices !== 'object') return { sensor: devices && say.SENSOR.elsewhere };
  const { radio, sensor, patch } = devices;
  const bluetooth = say.BLUETOOTH_PROBLEMS[radio];
  return {
    bluetooth,
    sensor: sensor ? !bluetooth && ofDevice('sensor', sensor) : say.SENSOR.none,
    patch: patch && !bluetooth && ofDevice('patch', patch),
  };
}

function ofRefusal({ status, platform }: ReadinessInput): Finding | undefined {
  if (!status?.soundRefused) return undefined;
  const test = status.soundRefused === 'inFront' ? 'Send a test' : 'Test with the phone locked';
  return problem('An alarm’s sound did not play', `${WHY_REFUSED[platform]}. ${test}.`);
}

function ofPermission({ status, platform }: Phone): Finding {
  const isBlockedByBrowser = platform === 'web' && status?.permission === 'deniedForGood';
  return say.PERMISSION[isBlockedByBrowser ? 'blockedByBrowser' : (status?.permission ?? 'unread')];
}

/** Alarms between two people travel through the server. */
function ofLink({ role, link, sharing, nobodyReachable }: ReadinessInput): Finding {
  if (!sharing) return say.LINK[role].alone;
  if (link === 'connecting') return say.LINK.connecting;
  if (link === 'down') return say.LINK[role].down;
  return nobodyReachable ? say.LINK.nobodyReachable : say.LINK[role].up;
}

function ofChannel(level: AlarmLevel, state: ChannelState): Finding {
  const name = level === 'warning' ? 'Warnings' : 'Cautions';
  const fix = `${level}Settings` as const;
  return {
    ok: ok(`${name} are switched on`, 'They are set to show, with sound.'),
    lowered: problem(`${name} are turned down`, 'Set them to show on screen, with a sound.', fix),
    blocked: problem(`${name} are switched off`, 'They show only while you look at the app.', fix),
  }[state];
}

/** These settings mean nothing, and cannot be changed, until notifications are allowed. */
function ofNotifications({ status, platform }: Phone): Findings {
  if (status?.permission !== 'granted') return {};
  const { channels, timeSensitive } = status;
  const summary = timeSensitive ? SWITCHES.summaryPassed : SWITCHES.summary;
  return {
    sound: ofSwitch(SWITCHES.sound, status.soundAllowed),
    warning: channels && ofChannel('warning', channels.warning),
    doNotDisturb: ofSwitch(SWITCHES.doNotDisturb, status.doNotDisturb),
    timeSensitive: ofSwitch(SWITCHES.timeSensitive, timeSensitive),
    summary: ofSwitch(summary, status.scheduledSummary),
    mute: platform === 'ios' && ofSwitch(SWITCHES.critical, status.criticalAllowed),
    caution: channels && ofChannel('caution', channels.caution),
  };
}

/** Whether the app is still running when an alarm comes. */
function ofBackground({ status, platform, role, sharing }: ReadinessInput): Findings {
  const phone = platform === 'ios' ? (`${role}Iphone` as const) : platform;
  if (phone === 'caregiverIphone' && !sharing) return {};
  return {
    background: ofSwitch(say.BACKGROUND[phone], status?.backgroundRunning),
    keepOpen: platform === 'ios' && say.KEEP_OPEN,
    battery: ofSwitch(SWITCHES.batterySaving, status?.batteryRestricted),
    exactAlarms: platform === 'android' && ofSwitch(SWITCHES.exactAlarms, status?.exactAlarms),
  };
}

/** Android plays the siren on its alarm volume, and an iPhone on its media volume. */
function ofVolume({ status, platform }: Phone): Finding {
  if (status?.volume === undefined) return say.VOLUME.unread;
  if (status.headphones) return say.VOLUME.headphones;
  if (status.volume >= QUIET_VOLUME) return say.VOLUME.up;
  return platform === 'android' ? say.VOLUME.alarmLow : say.VOLUME.mediaLow;
}

function toChecks(findings: Findings): Readiness['checks'] {
  return Object.entries(findings).flatMap(([id, finding]) => (finding ? { id, ...finding } : []));
}

/** The gravest setting that could keep a warning from being heard outside the app. */
export function warningObstacle(phone: Phone): Finding | undefined {
  const findings = {
    permission: ofPermission(phone),
    ...ofNotifications(phone),
    volume: ofVolume(phone),
  };
  return toChecks(findings).find(({ id, state }) => state === 'problem' && id !== 'caution');
}

/** Whether an alarm would be noticed on this phone, and what to do where it would not. */
export function assessReadiness(input: ReadinessInput): Readiness {
  const checks = toChecks({
    ...ofDevices(input),
    soundRefused: ofRefusal(input),
    permission: ofPermission(input),
    // What caregivers get depends on the dosing phone's link, and not on a viewer's.
    link: input.devices !== 'elsewhere' && ofLink(input),
    ...ofNotifications(input),
    ...ofBackground(input),
    volume: ofVolume(input),
  });
  const problems = checks.filter(({ state }) => state === 'problem');
  const areMet = (needed: string[]): boolean => !problems.some(({ id }) => needed.includes(id));
  const inFront = areMet(NEEDED_IN_FRONT);
  return {
    checks,
    banner: problems.find(({ id }) => !NOT_IN_BANNER.includes(id)),
    isHeard: { inFront, inBackground: inFront && areMet(NEEDED_BEHIND) },
  };
}
