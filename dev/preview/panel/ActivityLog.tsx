import { useEffect, useState } from 'react';

import { type Activity, listActivities } from '../../fakes/activity';

const MAX_ACTIVITY_COUNT = 4;

const TYPE_LABELS: Record<Activity['type'], string> = {
  share: 'Shared',
  openUrl: 'Opened',
  openSettings: 'Opened',
};

export function ActivityLog() {
  const [activities, setActivities] = useState(listActivities);

  useEffect(() => {
    const reloadActivities = () => setActivities(listActivities());
    window.addEventListener('storage', reloadActivities);
    return () => window.removeEventListener('storage', reloadActivities);
  }, []);

  if (activities.length === 0) {
    return (
      <p className="hint">What the app shares, dials or opens shows here.</p>
    );
  }
  return (
    <ul className="messages" aria-live="polite">
      {activities.slice(0, MAX_ACTIVITY_COUNT).map(({ type, text }, index) => (
        <li key={index}>
          <small>{TYPE_LABELS[type]}</small>
          {text.startsWith('http') ? (
            <a href={text} target="_blank" rel="noreferrer">
              {text}
            </a>
          ) : (
            text
          )}
        </li>
      ))}
    </ul>
  );
}
