@font-face {
  font-family: 'Inter-Regular';
  src: url('../../packages/mobile/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../../packages/mobile/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../packages/mobile/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../../packages/mobile/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('../../packages/mobile/assets/fonts/JetBrainsMono-Regular.ttf');
}

html {
  color-scheme: light dark;
  background: light-dark(#ffffff, #16171a);
  -webkit-font-smoothing: antialiased;
}

body {
  display: flex;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
}

#app {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
}

/* As on a phone, a text field draws its own focus border and a long press selects no text. */
#app :is(input, textarea) {
  outline: none;
}

#app [role='button'] {
  user-select: none;
}

/* The browser would scroll a sheet's container to a field that takes the focus while it slides in. */
#app [role='dialog'] > div {
  overflow: clip !important;
}

/* react-native-web ignores thumbColor while a switch is on. */
#app div:has(+ input[role='switch']) {
  background-color: white !important;
}

#panel {
  display: none;
}

@media (min-width: 820px) and (pointer: fine) {
  html {
    background: light-dark(#ececee, #0c0d0f);
  }

  body {
    align-items: center;
    justify-content: center;
    gap: 32px;
  }

  #app,
  #panel {
    flex: none;
    height: min(844px, 100dvh - 32px);
  }

  #app {
    width: 390px;
    border-radius: 16px;
    box-shadow: 0 0 0 1px light-dark(#d4d4d8, #2a2c31);
  }

  #panel {
    display: block;
    width: 340px;
    overflow-y: auto;
  }
}
