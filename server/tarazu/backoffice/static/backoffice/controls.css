.link {
  color: var(--success);
  font-weight: 500;
}
.link:hover {
  text-decoration: underline;
}

.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--control-border);
  border-radius: 10px;
  background: var(--surface);
  color: var(--text);
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.96);
}
.button:active,
[aria-busy] .button {
  filter: brightness(0.88);
}
.button.primary {
  border-color: transparent;
  background: var(--color-primary-600);
  color: #fff;
}
.button.danger {
  border-color: transparent;
  background: #b3261e;
  color: #fff;
}
.button.destructive {
  color: var(--error);
}
.button.quiet {
  width: 44px;
  padding: 0;
  border-color: transparent;
  color: var(--text-secondary);
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.button-row .button {
  flex: 1;
}
.button-row :is(.primary, .danger) {
  flex: 3;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}
.field > label {
  color: var(--text);
  font-weight: 600;
}

/* Below 16px, iOS zooms in on focus. */
.field > :is(input, select, textarea) {
  width: 100%;
  min-width: 0;
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--control-border);
  border-radius: 10px;
  background: var(--surface);
  color: var(--text);
  font-size: 16px;
}
.field > select {
  padding-right: 36px;
  background: var(--surface) url('chevron.svg') no-repeat right 12px center;
  appearance: none;
}
.field > [aria-invalid='true'] {
  border-color: var(--error);
}
.field > :focus-visible,
.choices label:has(:focus-visible) {
  outline: 2px solid var(--success);
  outline-offset: -1px;
}
.field .errorlist {
  margin: 0;
  color: var(--error);
  font-size: 13px;
}
.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 16px;
}

.choices {
  display: flex;
  gap: 6px;
}
.choices label {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 4px;
  border: 1px solid var(--control-border);
  border-radius: 10px;
  color: var(--text);
  font-weight: 500;
  white-space: nowrap;
  cursor: pointer;
}
.choices input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: inherit;
}
.choices label:has(:checked) {
  border-color: var(--success);
  background: var(--success-surface);
  box-shadow: inset 0 0 0 1px var(--success);
  color: var(--success);
}
.choices label:has(:disabled) {
  border-color: transparent;
  background: var(--surface-muted);
  color: var(--text-secondary);
  cursor: not-allowed;
}

.pager {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}
.toolbar > .button {
  margin-left: auto;
}
.search {
  flex: 1 1 240px;
  max-width: 340px;
}
.filters {
  display: grid;
  flex: 0 1 380px;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

@media (width < 640px) {
  .search,
  .filters,
  .toolbar > .button {
    flex: 1 1 100%;
    max-width: none;
  }
}
