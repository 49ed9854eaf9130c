/* The slot calendar. Colours are the variables of backoffice/site.css. */
.capacity-page {
  display: grid;
  grid-template-columns: minmax(0, 64rem);
  gap: 12px;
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
  color: var(--text);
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
  border: 1px solid var(--control-border);
  border-radius: var(--border-radius, 6px);
  color: var(--text);
  font-size: 16px;
  font-weight: 600;
  text-align: center;
}

.capacity-slots input:focus {
  outline: 2px solid var(--success);
}

.capacity-slots small {
  font-size: inherit;
}

.capacity-slots .has-bookings {
  color: var(--success);
  font-weight: 600;
}

.capacity-actions button {
  min-height: 44px;
}

.capacity-actions button:last-child {
  min-width: 7rem;
}
