:root {
  color-scheme: light dark;
  --primary: light-dark(#146c43, #6fd69b);
  font:
    16px/1.5 Inter,
    system-ui,
    sans-serif;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: grid;
  grid-template-rows: auto 1fr;
  min-height: 100dvh;
  background: light-dark(#fff, #141a16);
  color: light-dark(#14201a, #edf2ee);
}

header {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 32px;
  background: #146c43;
  color: #fff;
  font-size: 28px;
}
main {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 100%;
  max-width: 420px;
  margin: 0 auto;
  padding: 28px 24px;
}

h1 {
  font-size: 28px;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
p {
  color: light-dark(#5b6660, #9eaba3);
  font-size: 15px;
}
.error {
  padding: 12px 16px;
  border-radius: 10px;
  background: light-dark(#fbe9e7, #40201d);
  color: light-dark(#b3261e, #ffb4ab);
}

form {
  display: flex;
  flex-direction: column;
  margin-bottom: 8px;
}
label {
  margin: 14px 0 6px;
  font-size: 14px;
  font-weight: 600;
}
input,
.button {
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid light-dark(#c6cec8, #47524c);
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
}
input:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}
.button {
  display: grid;
  place-items: center;
  margin-top: 24px;
  border: 0;
  background: var(--primary);
  color: light-dark(#fff, #05301a);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  filter: brightness(0.88);
}

@media (width >= 900px) {
  body {
    grid-template: 1fr / 2fr 3fr;
  }
  header {
    font-size: 44px;
  }
  header img {
    width: 180px;
    height: 180px;
  }
  main {
    margin: auto;
  }
}
