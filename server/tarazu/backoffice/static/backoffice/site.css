/* Colours and controls for every page. Unfold ships only the Tailwind classes that it uses itself. */
@import 'controls.css';
@import 'unfold-overrides.css';

:root {
  --surface: #fff;
  --surface-muted: var(--color-base-100);
  --border: var(--color-base-200);
  --control-border: var(--color-base-300);
  --text: var(--color-font-important-light);
  --text-secondary: var(--color-base-500);
  --success: #146c43;
  --success-surface: #e0f1e6;
  --warning: #7a4b00;
  --warning-surface: #fdf0d5;
  --info: #1a5fb4;
  --info-surface: #e3edfb;
  --error: #b3261e;
  --error-surface: #fbe9e7;
}

:root.dark {
  color-scheme: dark;
  --surface: #1a201c;
  --surface-muted: var(--color-base-800);
  --border: var(--color-base-800);
  --control-border: var(--color-base-600);
  --text: var(--color-font-important-dark);
  --text-secondary: var(--color-base-400);
  --success: #6fd69b;
  --success-surface: #183626;
  --warning: #f5c869;
  --warning-surface: #3a2d10;
  --info: #9cc3ff;
  --info-surface: #172a45;
  --error: #ffb4ab;
  --error-surface: #40201d;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding-bottom: 24px;
}
.page-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.page-heading h2 {
  color: var(--text);
  font-size: 24px;
  font-weight: 700;
  line-height: 1.3;
  letter-spacing: -0.02em;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  overflow-wrap: anywhere;
}
.card.narrow {
  max-width: 560px;
}
.card > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}
.card form {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.card h2 {
  color: var(--text);
  font-size: 16px;
  font-weight: 600;
}
.card :is(b, strong) {
  color: var(--text);
  font-weight: 600;
}
.card small {
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 400;
}
.card hr {
  border-color: var(--border);
}

.success,
.badge.completed {
  --tone: var(--success);
  --tone-surface: var(--success-surface);
}
.warning,
.badge.pending {
  --tone: var(--warning);
  --tone-surface: var(--warning-surface);
}
.info,
.badge.confirmed {
  --tone: var(--info);
  --tone-surface: var(--info-surface);
}
.error,
.badge.cancelled {
  --tone: var(--error);
  --tone-surface: var(--error-surface);
}

.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.badge {
  padding: 2px 9px;
  border-radius: 99px;
  background: var(--tone-surface, var(--surface-muted));
  color: var(--tone, var(--text));
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

.notice {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 10px;
  background: var(--tone-surface);
  color: var(--tone);
  font-weight: 500;
  overflow-wrap: anywhere;
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 10px;
  padding: 64px 20px;
  text-align: center;
}
.empty-state > .material-symbols-outlined {
  padding: 18px;
  border-radius: 50%;
  background: var(--success-surface);
  color: var(--success);
  font-size: 32px;
}

.pairs {
  display: flex;
  flex-direction: column;
}
.pairs:not(:has(li)) {
  display: none;
}
.pairs li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 10px 0;
}
.pairs li + li {
  border-top: 1px solid var(--border);
}
.pairs li > :last-child {
  flex: none;
}
.pairs small {
  display: block;
}
