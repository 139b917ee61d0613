.panel-page {
  --text: #ece9e4;
  --muted: #a39e95;
  --accent: #ffa028;
  --surface: #1b1a19;
  --recess: #0e0d0c;
  --line: #2c2a28;
  color: var(--text);
  color-scheme: dark;
  font:
    13px/1.45 Inter-Regular,
    system-ui;

  main {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: clamp(32px, 5vw, 72px);
    height: 100%;
    padding-inline: 32px;
    background: #100f0e;
  }

  .phone {
    flex: none;
    overflow: clip;
    border-radius: 12px;
    box-shadow:
      0 0 0 10px #000,
      0 0 0 12px #45413c,
      0 30px 90px 12px #000;

    &.rounded {
      border-radius: 44px;
    }
  }

  iframe {
    border: 0;
    transform-origin: top left;
  }

  aside {
    flex: 0 1 680px;
    box-sizing: border-box;
    max-height: 100%;
    padding-block: 24px;
    overflow-y: auto;
  }

  header {
    margin-bottom: 18px;
  }

  h1 {
    margin: 0;
    font: 24px/1.4 Inter-ExtraBold;
  }

  h2 {
    margin: 0;
    color: var(--muted);
    font: 11px Inter-Bold;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }

  p {
    margin: 0;
    color: var(--muted);
  }

  .sections {
    columns: 300px 2;
    column-gap: 12px;
  }

  section {
    display: grid;
    gap: 10px;
    margin-bottom: 12px;
    padding: 16px;
    border: 1px solid var(--line);
    border-radius: 14px;
    background: var(--surface);
    break-inside: avoid;
  }

  .row {
    display: flex;
    justify-content: space-between;
    gap: 16px;
  }

  output {
    font-family: Inter-Bold;
    text-align: right;
    white-space: pre-line;
    overflow-wrap: anywhere;

    &.code {
      flex: none;
      color: var(--accent);
      letter-spacing: 0.12em;
      user-select: all;
    }
  }

  .choice {
    display: flex;
    padding: 3px;
    border-radius: 10px;
    background: var(--recess);

    label {
      position: relative;
      flex: auto;
      padding: 6px;
      border-radius: 7px;
      color: var(--muted);
      text-align: center;
      white-space: nowrap;
    }

    label:has(:checked) {
      color: var(--accent);
      background: #33261a;
    }

    input {
      position: absolute;
      inset: 0;
      width: 100%;
      height: 100%;
      margin: 0;
      border-radius: inherit;
      appearance: none;
    }
  }

  [role='switch'] {
    flex: none;
    width: 34px;
    height: 20px;
    margin: 0;
    border-radius: 10px;
    background: radial-gradient(circle, #fff 7px, transparent 8px) left / 20px no-repeat #4a4641;
    transition: background 0.15s;
    appearance: none;

    &:checked {
      background-color: var(--accent);
      background-position: right;
    }
  }

  .actions {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px;
  }

  button,
  ::file-selector-button {
    padding: 8px;
    border: 1px solid #3a3733;
    border-radius: 9px;
    color: inherit;
    background: #262422;
    font: inherit;
  }

  button:hover {
    background: #322f2c;
  }

  button:disabled {
    opacity: 0.5;
  }

  label,
  input,
  button {
    cursor: pointer;
  }

  :focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 1px;
  }
}
