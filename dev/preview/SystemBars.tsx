import './SystemBars.css';

/** Draws the status and navigation bars over the app, and gives it their safe-area insets. */
export function SystemBars() {
  return (
    <>
      <div className="status-bar" />
      <div className="navigation-bar" />
    </>
  );
}
