label {
  display: block;
  margin: 0 4px 8px;
  color: var(--secondary-text);
  font-size: 0.875rem;
  font-weight: 600;
}
.field {
  display: flex;
  align-items: center;
  border: 2px solid var(--secondary-text);
  border-radius: var(--radius);
  background: var(--surface);
  font-size: 1.1875rem;
}
.field:focus-within {
  border-color: var(--primary);
}
.field:has([aria-invalid]) {
  border-color: var(--error);
}
.field span {
  flex: none;
  padding: 0 12px 0 16px;
  border-right: 1px solid var(--separator);
  font-weight: 600;
}
.field input {
  width: 100%;
  min-height: 54px;
  padding: 0 12px;
  border: 0;
  outline: 0;
  background: none;
  color: inherit;
  font: inherit;
}
.pin input {
  font-size: 1.75rem;
  font-weight: 600;
  letter-spacing: 0.4em;
  text-align: center;
}
.help {
  margin: 8px 4px 0;
  color: var(--secondary-text);
  font-size: 0.875rem;
}
.error {
  color: var(--error);
}
.banner {
  margin-bottom: 20px;
  padding: 14px 16px;
  border-radius: var(--radius);
  background: var(--warning-container);
  color: var(--warning);
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  margin-top: 20px;
  padding: 8px 16px;
  border: 0;
  border-radius: var(--radius);
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.8;
}
.destructive {
  background: var(--error);
  color: var(--on-error);
}
.tonal {
  background: var(--primary-container);
  color: var(--primary);
}
.plain {
  margin-top: 8px;
  background: none;
  color: var(--primary);
}
