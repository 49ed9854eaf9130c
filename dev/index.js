import { AppRegistry } from 'react-native';

import App from '@app/App';
import { nativeServices } from '@app/modules';

import { name as appName } from '../app.json';

// The iOS Simulator shares the host's loopback interface; Android reaches it through `adb reverse`.
const config = { apiUrl: 'http://localhost:8000' };

function DebugApp() {
  return <App services={nativeServices} config={config} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);
