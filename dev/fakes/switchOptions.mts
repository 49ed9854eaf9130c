/** The states of the fake device. The first value of each switch is its default. */
const SWITCH_OPTIONS = {
  network: ['online', 'slow', 'serverDown', 'offline'],
  location: ['inArea', 'farAway', 'denied', 'servicesOff', 'timeout'],
  camera: ['granted', 'denied', 'blocked', 'missing'],
  language: ['en-IN', 'hi-IN'],
} as const;

export type SwitchName = keyof typeof SWITCH_OPTIONS;
export type SwitchValue<Name extends SwitchName> =
  (typeof SWITCH_OPTIONS)[Name][number];

/** The BroadcastChannel that announces a changed switch. */
export const SWITCH_CHANNEL_NAME = 'preview-switches';

/** Switches are cookies, so that the proxy sees each browser's network switch. */
export function formatSwitchCookie(name: SwitchName, value: string): string {
  return `preview-${name}=${value}`;
}

export function parseSwitch<Name extends SwitchName>(
  cookieHeader: string,
  name: Name,
): SwitchValue<Name> {
  const cookies = cookieHeader.split('; ');
  const values: readonly SwitchValue<Name>[] = SWITCH_OPTIONS[name];
  return (
    values.find(value => cookies.includes(formatSwitchCookie(name, value))) ??
    SWITCH_OPTIONS[name][0]
  );
}

export function isServerReachable(network: SwitchValue<'network'>): boolean {
  return network === 'online' || network === 'slow';
}
