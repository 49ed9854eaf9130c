import {
  formatSwitchCookie,
  parseSwitch,
  SWITCH_CHANNEL_NAME,
  type SwitchName,
  type SwitchValue,
} from './switchOptions.mts';

const senderChannel = new BroadcastChannel(SWITCH_CHANNEL_NAME);

export function getSwitch<Name extends SwitchName>(
  name: Name,
): SwitchValue<Name> {
  return parseSwitch(document.cookie, name);
}

export function setSwitch<Name extends SwitchName>(
  name: Name,
  value: SwitchValue<Name>,
): void {
  document.cookie = `${formatSwitchCookie(name, value)}; path=/`;
  senderChannel.postMessage(name);
}

/** Calls `listener` when any document sets the switch. Returns the unsubscribe function. */
export function subscribeToSwitch(
  name: SwitchName,
  listener: () => void,
): () => void {
  const channel = new BroadcastChannel(SWITCH_CHANNEL_NAME);
  channel.onmessage = event => {
    if (event.data === name) {
      listener();
    }
  };
  return () => channel.close();
}
