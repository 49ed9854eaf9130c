import './SystemBars.css';

/** Draws the status and navigation bars over the app, and gives it their safe-area insets. */
export function SystemBars() {
  return (
    <>
      <div className="status-bar" aria-hidden>
        9:41
        <svg width="42" height="12" fill="currentColor">
          <path d="M0 8h3v4H0zM4.5 5h3v7h-3zM9 2.5h3V12H9zM13.5 0h3v12h-3zM40.5 4H42v4h-1.5z" />
          <rect x="22" y="1" width="18" height="10" rx="2.5" />
        </svg>
      </div>
      <div className="navigation-bar" />
    </>
  );
}
