"""The interface through which the Playwright tests arrange server state."""
