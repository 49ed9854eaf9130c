/* Unfold ships only the Tailwind classes that it uses itself, so this page has its own. */
.capacity-page {
  --surface: #fff;
  --border: var(--color-base-200);
  --heading: var(--color-font-important-light);
  --accent: var(--color-primary-600);

  display: grid;
  grid-template-columns: minmax(0, 64rem);
  gap: 12px;
}

.dark .capacity-page {
  --surface: var(--color-base-900);
  --border: var(--color-base-700);
  --heading: var(--color-font-important-dark);
  --accent: var(--color-primary-400);
}

.capacity-days {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: inherit;
}

.capacity-toolbar,
.capacity-day {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}

.capacity-toolbar nav,
.capacity-toolbar form,
.capacity-actions {
  display: flex;
  align-items: center;
  gap: 8px;
  white-space: nowrap;
}

.capacity-day {
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: var(--border-radius, 6px);
  background: var(--surface);
}

.capacity-day h2 {
  flex: 0 0 10.5rem;
  color: var(--heading);
  font-size: 15px;
  font-weight: 600;
}

.capacity-slots {
  display: grid;
  flex: 1 1 22rem;
  grid-template-columns: repeat(5, minmax(0, 1fr));
  gap: 6px;
  font-size: 12px;
  text-align: center;
}

.capacity-slots label {
  display: grid;
  align-content: start;
  gap: 2px;
}

.capacity-slots input {
  width: 100%;
  height: 44px;
  border: 1px solid var(--border);
  border-radius: var(--border-radius, 6px);
  color: var(--heading);
  font-size: 16px;
  font-weight: 600;
  text-align: center;
}

.capacity-slots input:focus {
  outline: 2px solid var(--accent);
}

.capacity-slots small {
  font-size: inherit;
}

.capacity-slots .has-bookings {
  color: var(--accent);
  font-weight: 600;
}

.capacity-actions button {
  min-height: 44px;
}

.capacity-actions button:last-child {
  min-width: 7rem;
}
