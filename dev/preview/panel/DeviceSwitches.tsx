import { useSyncExternalStore } from 'react';

import { getSwitch, setSwitch, subscribeToSwitch } from '../../fakes/switches';
import type { SwitchName, SwitchValue } from '../../fakes/switchOptions.mts';
import { SegmentedControl } from './SegmentedControl';

interface DeviceSwitchProps<Name extends SwitchName> {
  name: Name;
  label: string;
  optionLabels: Record<SwitchValue<Name>, string>;
}

function DeviceSwitch<Name extends SwitchName>({
  name,
  ...controlProps
}: DeviceSwitchProps<Name>) {
  const value = useSyncExternalStore(
    listener => subscribeToSwitch(name, listener),
    () => getSwitch(name),
  );
  return (
    <SegmentedControl
      {...controlProps}
      value={value}
      onChange={nextValue => setSwitch(name, nextValue)}
    />
  );
}

export function DeviceSwitches() {
  return (
    <>
      <DeviceSwitch
        name="network"
        label="Network"
        optionLabels={{
          online: 'Online',
          slow: 'Slow',
          serverDown: 'Server down',
          offline: 'Offline',
        }}
      />
      <DeviceSwitch
        name="location"
        label="Location"
        optionLabels={{
          inArea: 'In an area',
          farAway: 'Far away',
          denied: 'Denied',
          servicesOff: 'Services off',
          timeout: 'Timeout',
        }}
      />
      <DeviceSwitch
        name="camera"
        label="Camera permission"
        optionLabels={{
          granted: 'Granted',
          denied: 'Denied',
          blocked: 'Blocked',
          missing: 'No camera',
        }}
      />
      <DeviceSwitch
        name="language"
        label="Phone language (read when the app starts)"
        optionLabels={{ 'en-IN': 'English', 'hi-IN': 'हिन्दी' }}
      />
    </>
  );
}
