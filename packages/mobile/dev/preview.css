html {
  color-scheme: light dark;
}

body {
  margin: 0;
  background: light-dark(#dcdce2, #08080a);
}

/* The closest installed match for a phone's system font. */
#preview * {
  font-family: -apple-system, Inter, Roboto, system-ui, sans-serif !important;
}

.layout {
  display: flex;
  box-sizing: border-box;
  height: 100dvh;
}

.phone,
.phone-screen {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
}

.phone-screen {
  flex-direction: column;
  overflow: clip;
}

.wide {
  align-items: center;
  justify-content: center;
  gap: 24px;
  padding: 20px 24px;
}

.wide .phone {
  flex: none;
  box-sizing: border-box;
  width: 410px;
  height: min(100%, 864px);
  padding: 28px 10px 20px;
  border-radius: 46px;
  background: #000000;
  box-shadow:
    0 0 0 2px #3a3a3e,
    0 16px 40px rgb(0 0 0 / 25%);
}

.wide .phone::before {
  content: '';
  position: absolute;
  top: 12px;
  left: calc(50% - 28px);
  width: 56px;
  height: 5px;
  border-radius: 3px;
  background: #2c2c30;
}

.wide .phone-screen {
  border-radius: 28px;
}

.wide iframe {
  flex: 1;
  min-width: 0;
  max-width: 1100px;
  height: 100%;
  border: 0;
  border-radius: 22px;
  background: light-dark(#f2f2f7, #111113);
}
