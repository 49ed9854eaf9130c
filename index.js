import { AppRegistry } from 'react-native';

import App from '@app/App';
import { nativeServices } from '@app/modules';
import { parseApiUrl } from '@app/modules/parseApiUrl';

import { name as appName } from './app.json';

// Babel inlines the variable when the release bundle is built.
const config = { apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL) };

function ReleaseApp() {
  return <App services={nativeServices} config={config} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
