:root {
  --page: light-dark(#dde3dd, #060807);
  --surface: light-dark(#fff, #1a201c);
  --inset: light-dark(#f2f4f1, #0c100e);
  --text: light-dark(#14201a, #edf2ee);
  --secondary-text: light-dark(#535e58, #9eaba3);
  --primary: light-dark(#146c43, #6fd69b);
  --on-primary: light-dark(#fff, #05301a);

  background: var(--page);
  color: var(--text);
  color-scheme: light dark;
  font:
    14px/1.4 Roboto,
    'Noto Sans Devanagari',
    system-ui,
    sans-serif;
}

body,
h1,
p,
dl,
dd {
  margin: 0;
}

main {
  display: flex;
  align-items: start;
  justify-content: center;
  gap: 36px;
  padding: 16px 24px;
}

iframe {
  flex: none;
  max-height: calc(100vh - 52px);
  position: sticky;
  top: 16px;
  border: 10px solid light-dark(#14201a, #39423c);
  border-radius: 44px;
  box-shadow: 0 18px 48px #14201a40;
}

aside {
  display: grid;
  flex: 0 1 780px;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  align-items: start;
  gap: 14px;

  header {
    grid-column: 1 / -1;
    padding: 12px 4px 4px;
  }
}

.column {
  display: grid;
  gap: 14px;
}

section {
  padding: 16px;
  border-radius: 14px;
  background: var(--surface);
}

h1 {
  font-size: 30px;
}

h2 {
  margin: 0 0 10px;
  font-size: 16px;
}

a {
  color: var(--primary);
  font-weight: 500;
}

.hint,
dt,
legend,
small {
  color: var(--secondary-text);
}

dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 8px 12px;
}

dd {
  text-align: end;
}

code,
mark {
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--inset);
  font-size: inherit;
  user-select: all;
}

mark {
  background: #f2c14e;
  color: #14201a;
  font-weight: 700;
}

.messages {
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 0;
  list-style: none;

  li {
    max-height: 220px;
    padding: 10px 12px;
    overflow: auto;
    border-radius: 4px 14px 14px;
    background: var(--inset);
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }

  small {
    display: block;
  }
}

fieldset {
  min-width: 0;
  margin: 0 0 14px;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: 6px;
  padding: 0;
  font-size: 13px;
}

.segments {
  display: flex;
  flex-wrap: wrap;
  padding: 3px;
  border-radius: 10px;
  background: var(--inset);

  label {
    position: relative;
    flex: auto;
    padding: 8px 4px;
    border-radius: 8px;
    font-size: 13px;
    text-align: center;
  }

  label:has(:checked) {
    background: var(--primary);
    color: var(--on-primary);
  }

  label:has(:focus-visible) {
    outline: 2px solid var(--text);
  }

  input {
    position: absolute;
    width: 100%;
    height: 100%;
    margin: 0;
    cursor: pointer;
    inset: 0;
    opacity: 0;
  }
}

.actions {
  display: flex;
  gap: 8px;
  padding-top: 4px;

  button {
    flex: 1;
    padding: 10px;
    border: 1px solid currentcolor;
    border-radius: 10px;
    background: none;
    color: var(--primary);
    font: inherit;
    font-weight: 500;
    cursor: pointer;
  }
}
