/** Something that the app handed to the operating system. */
export interface Activity {
  type: 'share' | 'openUrl' | 'openSettings';
  text: string;
}

/** The sessionStorage key, which the app's frame shares with the panel. */
export const ACTIVITY_STORAGE_KEY = 'preview-activity';

/** Returns the newest activity first. */
export function listActivities(): Activity[] {
  return JSON.parse(sessionStorage.getItem(ACTIVITY_STORAGE_KEY) ?? '[]');
}

export async function recordActivity(activity: Activity): Promise<void> {
  sessionStorage.setItem(
    ACTIVITY_STORAGE_KEY,
    JSON.stringify([activity, ...listActivities()]),
  );
}
