#panel {
  color: light-dark(#52525b, #adb1b8);
  font:
    12px/1.5 'Inter-Regular',
    sans-serif;

  h2 {
    margin: 16px 0 6px;
    font:
      11px 'Inter-Bold',
      sans-serif;
    letter-spacing: 0.5px;
    text-transform: uppercase;
  }

  p {
    margin: 2px 0;
  }

  code {
    color: light-dark(#18181b, #eceef1);
    font-family: 'JetBrainsMono-Regular', monospace;
    user-select: all;
  }

  button {
    margin: 0 4px 4px 0;
    padding: 4px 10px;
    border: none;
    border-radius: 4px;
    background: light-dark(#0000000f, #ffffff0f);
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  button[aria-pressed='true'] {
    background: light-dark(#1e4dc6, #529eff);
    color: light-dark(#ffffff, #0b1220);
  }

  .notification {
    display: block;
    width: 100%;
    text-align: left;
  }
}
