:root {
  --status-bar-height: 40px;
  --navigation-bar-height: 20px;
}

/*
 * A page cannot set env(safe-area-inset-*), so this sets the padding of the
 * element through which react-native-safe-area-context measures those values.
 */
body:has(.status-bar) > [style*='safe-area-inset-top'] {
  padding-top: var(--status-bar-height) !important;
  padding-bottom: var(--navigation-bar-height) !important;
}

.status-bar,
.navigation-bar {
  position: fixed;
  z-index: 10000;
  display: flex;
  align-items: center;
  inset-inline: 0;
  pointer-events: none;
}

.status-bar {
  top: 0;
  justify-content: space-between;
  height: var(--status-bar-height);
  padding: 0 26px;

  &::before,
  &::after {
    width: 42px;
    height: 12px;
  }

  &::before {
    mask: url('clock.svg');
  }

  &::after {
    mask: url('indicators.svg');
  }
}

/* Black over a light screen, and white over a dark one. */
.status-bar::before,
.status-bar::after,
.navigation-bar::before {
  backdrop-filter: grayscale(1) invert(1) contrast(100);
  content: '';
}

.navigation-bar {
  bottom: 0;
  justify-content: center;
  height: var(--navigation-bar-height);

  &::before {
    width: 108px;
    height: 4px;
    border-radius: 2px;
  }
}
