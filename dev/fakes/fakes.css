.viewfinder {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.system-sheet {
  --accent: light-dark(#1a5fb4, #9cc3ff);

  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 8px 16px 32px;
  border: 0;
  border-radius: 24px 24px 0 0;
  background: light-dark(#f7f8fb, #23262b);

  &::backdrop {
    background: #0008;
  }

  header,
  footer {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  h2 {
    font-size: 18px;
    font-weight: 500;
  }

  button,
  .file-chooser {
    padding: 14px 16px;
    border: 0;
    border-radius: 24px;
    background: none;
    color: var(--accent);
    font: inherit;
    font-weight: 500;
    cursor: pointer;
  }

  .file-chooser input {
    width: 0;
    opacity: 0;
  }

  .date-option {
    width: 100%;
    color: inherit;
    text-align: start;
  }

  .primary,
  [aria-pressed='true'] {
    background: var(--accent);
    color: Canvas;
  }

  :disabled {
    opacity: 0.4;
  }
}

.gallery-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 4px;
  margin: 4px 0 16px;

  label {
    position: relative;
    cursor: pointer;
  }

  img {
    display: block;
    width: 100%;
    aspect-ratio: 1;
    border-radius: 8px;
    object-fit: cover;
  }

  input {
    position: absolute;
    top: 4px;
    left: 4px;
    width: 20px;
    height: 20px;
    accent-color: var(--accent);
  }
}
