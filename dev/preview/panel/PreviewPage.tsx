import './panel.css';

import { useState } from 'react';

import { PHOTO_CACHE_NAME } from '../../fakes/photoFiles';
import { PHONE_SIZES, type PhoneSizeName } from '../phoneSizes';
import { ActivityLog } from './ActivityLog';
import { DeviceSwitches } from './DeviceSwitches';
import { SegmentedControl } from './SegmentedControl';
import { SmsInbox } from './SmsInbox';
import { TestLogins } from './TestLogins';

type ColorScheme = 'light' | 'dark';

function getBrowserColorScheme(): ColorScheme {
  return matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
}

export function PreviewPage() {
  const [sizeName, setSizeName] = useState<PhoneSizeName>('regular');
  const [colorScheme, setColorScheme] = useState(getBrowserColorScheme);
  const [launchCount, setLaunchCount] = useState(0);

  function restartApp() {
    setLaunchCount(count => count + 1);
  }

  async function reinstallApp() {
    await caches.delete(PHOTO_CACHE_NAME);
    localStorage.clear();
    restartApp();
  }

  return (
    <main>
      {/* A frame's color-scheme becomes prefers-color-scheme inside it. */}
      <iframe
        key={launchCount}
        title="Tarazu app"
        src="app.html"
        style={{ ...PHONE_SIZES[sizeName], colorScheme }}
      />
      <aside>
        <header>
          <h1>Tarazu</h1>
          <p className="hint">The real app and server, on a simulated phone.</p>
        </header>
        <div className="column">
          <section>
            <h2>Test logins</h2>
            <TestLogins />
          </section>
          <section>
            <h2>Incoming SMS</h2>
            <SmsInbox />
          </section>
          <section>
            <h2>Sent to other apps</h2>
            <ActivityLog />
          </section>
        </div>
        <section>
          <h2>Phone</h2>
          <DeviceSwitches />
          <SegmentedControl
            label="Appearance"
            optionLabels={{ light: 'Light', dark: 'Dark' }}
            value={colorScheme}
            onChange={setColorScheme}
          />
          <SegmentedControl
            label="Screen"
            optionLabels={{ regular: 'Regular', small: 'Small' }}
            value={sizeName}
            onChange={setSizeName}
          />
          <div className="actions">
            <button onClick={restartApp}>Restart app</button>
            <button onClick={reinstallApp}>Clear app data</button>
          </div>
        </section>
      </aside>
    </main>
  );
}
