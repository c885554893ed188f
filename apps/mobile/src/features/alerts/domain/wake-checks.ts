import { isOffDuty, type User } from '@fault-tracker/contract';

import type { AlertsState } from './alerts';
import type { Notifier } from './push-channel';

/** After this long, a test that has not arrived counts as lost. */
const TEST_TIMEOUT_MS = 60_000;

export type Remedy =
  | 'askPermission'
  | 'appSettings'
  | 'channelSettings'
  | 'doNotDisturbAccess'
  | 'register'
  | 'goOnDuty'
  | 'switchOn';

interface Meaning {
  /** A `failure` can cost a critical alarm; a `doubt` is worth knowing. */
  level: 'fine' | 'doubt' | 'failure';
  /** Without one, its text says whom to ask or what to do. */
  remedies?: readonly Remedy[];
}

const fine = { level: 'fine' } as const;
const doubt = (...remedies: Remedy[]): Meaning => ({
  level: 'doubt',
  remedies,
});
const failure = (...remedies: Remedy[]): Meaning => ({
  level: 'failure',
  remedies,
});

const FINDINGS = {
  allowed: fine,
  notAsked: failure('askPermission'),
  refused: failure('appSettings'),
  refusedInBrowser: failure(),
  browser: doubt(),
  registered: fine,
  registering: doubt(),
  registrationUnknown: doubt(),
  noToken: failure('register'),
  notRegistered: failure('register'),
  soundOn: fine,
  soundOff: failure('appSettings'),
  bypassOn: fine,
  bypassOff: failure('channelSettings', 'doNotDisturbAccess'),
  criticalAlertsOn: fine,
  criticalAlertsOff: failure('appSettings'),
  noBypass: doubt(),
  gateway: fine,
  gatewayUnknown: doubt(),
  noGateway: failure(),
  testArrived: fine,
  notTested: doubt(),
  testUnderWay: doubt(),
  testLost: failure(),
  onDuty: fine,
  offDuty: failure('goOnDuty'),
  criticalOff: failure('switchOn'),
  othersOff: doubt('switchOn'),
  noArea: failure(),
} satisfies Record<string, Meaning>;

type Finding = keyof typeof FINDINGS;
export type WakeCheck = Meaning & { finding: Finding };

interface WakeFacts extends Omit<AlertsState, 'tap' | 'unshown'> {
  platform: Notifier['platform'];
  /** Undefined until the server has answered. */
  hasGateway: boolean | undefined;
  isOnline: boolean;
  user: User;
  now: number;
}

/** Each link between a critical alarm and the user's ear, in the order to fix them. */
export function wakeChecks(facts: WakeFacts): WakeCheck[] {
  const findings = [
    ...permissionFindings(facts),
    ...(facts.platform ? phoneFindings(facts) : (['browser'] as const)),
    ...userFindings(facts),
  ];
  return findings.map((finding) => ({ finding, ...FINDINGS[finding] }));
}

export function wakeVerdict(checks: WakeCheck[]) {
  if (checks.some(({ level }) => level === 'failure')) return 'failure';
  return checks.some(({ level }) => level === 'doubt') ? 'doubt' : 'fine';
}

function permissionFindings({ permission, platform }: WakeFacts): Finding[] {
  if (!permission) return [];
  if (permission === 'granted') return ['allowed'];
  if (permission === 'undetermined') return ['notAsked'];
  if (permission === 'unsupported') return [];
  return [platform ? 'refused' : 'refusedInBrowser'];
}

function phoneFindings(facts: WakeFacts): Finding[] {
  const { permission, hasGateway } = facts;
  if (hasGateway === false) return [...soundFindings(facts), 'noGateway'];
  const gateway = hasGateway ? 'gateway' : 'gatewayUnknown';
  if (permission !== 'granted') return [gateway];
  return [
    registrationFinding(facts),
    ...soundFindings(facts),
    gateway,
    testFinding(facts),
  ];
}

function registrationFinding({ registration, isOnline, user }: WakeFacts) {
  if (!registration) return 'registering';
  if (registration === 'registered') return 'registered';
  // A phone that starts without signal may not learn its own token.
  if (!isOnline && user.pushTokens.length > 0) return 'registrationUnknown';
  return registration === 'no_token' ? 'noToken' : 'notRegistered';
}

function soundFindings({ soundSettings, platform }: WakeFacts): Finding[] {
  if (!soundSettings) return [];
  const isIos = platform === 'ios';
  const bypass = {
    on: isIos ? 'criticalAlertsOn' : 'bypassOn',
    off: isIos ? 'criticalAlertsOff' : 'bypassOff',
    unavailable: 'noBypass',
  } as const;
  return [
    soundSettings.hasSound ? 'soundOn' : 'soundOff',
    bypass[soundSettings.bypass],
  ];
}

function testFinding({ lastTest, now }: WakeFacts) {
  if (!lastTest) return 'notTested';
  if (lastTest.hasArrived) return 'testArrived';
  return now - lastTest.at < TEST_TIMEOUT_MS ? 'testUnderWay' : 'testLost';
}

function userFindings({ user, now }: WakeFacts): Finding[] {
  const { critical, major, assigned } = user.notifications;
  const findings: Finding[] = [];
  if (isOffDuty(user, now)) findings.push('offDuty');
  if (!critical) findings.push('criticalOff');
  else if (!major || !assigned) findings.push('othersOff');
  if (user.role !== 'manager' && user.areaIds.length === 0) {
    findings.push('noArea');
  }
  return findings.length > 0 ? findings : ['onDuty'];
}
