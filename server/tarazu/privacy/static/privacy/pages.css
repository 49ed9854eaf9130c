:root {
  color-scheme: light dark;
  --background: #f2f4f1;
  --surface: #ffffff;
  --separator: #dfe4df;
  --text: #14201a;
  --secondary-text: #5b6660;
  --primary: #146c43;
  --on-primary: #ffffff;
  --primary-container: #e0f1e6;
  --warning: #7a4b00;
  --warning-container: #fdf0d5;
  --error: #b3261e;
  --on-error: #ffffff;
  --hero: #146c43;
  --accent: #f2c14e;
  --radius: 14px;
  /* The page margin, which grows to centre a 40rem column on wide screens. */
  --margin: max(16px, calc(50% - 20rem));
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0c100e;
    --surface: #1a201c;
    --separator: #2c352f;
    --text: #edf2ee;
    --secondary-text: #9eaba3;
    --primary: #6fd69b;
    --on-primary: #05301a;
    --primary-container: #183626;
    --warning: #f5c869;
    --warning-container: #3a2d10;
    --error: #ffb4ab;
    --on-error: #40201d;
    --hero: #183626;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
a {
  color: inherit;
}
main {
  padding: 24px var(--margin) 0;
}
footer {
  padding: 28px var(--margin);
}
footer p {
  margin-top: 16px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
  text-align: center;
}
h1 {
  margin-top: 20px;
  font-size: 1.875rem;
  line-height: 1.25;
}
h2 {
  margin: 28px 4px 10px;
  font-size: 1.1875rem;
}
h2:first-child {
  margin-top: 0;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.icon {
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.hero {
  padding: 12px calc(var(--margin) + 4px) 28px;
  border-radius: 0 0 28px 28px;
  background: var(--hero);
  color: #ffffff;
}
.hero nav {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.hero p {
  margin-top: 8px;
  color: #e0f1e6;
}
.hero p a {
  padding: 14px 0;
  font-weight: 600;
}
.hero :focus-visible {
  outline-color: var(--accent);
}
.brand,
.language {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  text-decoration: none;
}
.brand {
  font-size: 1.375rem;
  font-weight: 700;
}
.language {
  padding: 0 18px;
  border-radius: 24px;
  background: #00000033;
  font-weight: 600;
}

.card {
  padding: 0;
  overflow: hidden;
  border-radius: var(--radius);
  background: var(--surface);
  list-style: none;
}
.row {
  position: relative;
  display: flex;
  gap: 14px;
  padding: 14px 16px;
  color: var(--secondary-text);
  font-size: 0.9375rem;
  text-decoration: none;
}
.row + .row::before {
  content: '';
  position: absolute;
  inset: 0 0 auto 64px;
  border-top: 1px solid var(--separator);
}
.row strong {
  display: block;
  color: var(--text);
  font-size: 1rem;
  font-weight: 600;
}
a.row {
  align-items: center;
  outline-offset: -2px;
}
a.row:active {
  background: var(--separator);
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: 9px;
  color: #ffffff;
}
.green {
  background: #146c43;
}
.blue {
  background: #2f6fde;
}
.amber {
  background: #b7791f;
}
.red {
  background: #c8432f;
}
.grey {
  background: #5c6b7a;
}

.result {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding: 28px 24px;
  color: var(--secondary-text);
  text-align: center;
}
.result strong {
  display: block;
  color: var(--text);
  font-size: 1.625rem;
}
.check {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary);
}
.check .icon {
  width: 38px;
  height: 38px;
}
