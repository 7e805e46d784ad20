.system-overlay {
  /* A box over the app would keep axe from measuring its contrast. */
  display: contents;
  color-scheme: light dark;
  color: light-dark(#111114, #ffffff);
  font:
    15px/1.3 system-ui,
    sans-serif;
}

.system-overlay button {
  min-width: 44px;
  min-height: 44px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.system-overlay button:active {
  opacity: 0.6;
}

.system-banners {
  position: absolute;
  inset: var(--safe-area-top, 0) 0 auto;
  z-index: 1000;
  pointer-events: none;
  display: grid;
  gap: 6px;
  padding: 8px;
}

.system-banner,
.system-dialog {
  border-radius: 22px;
  background: light-dark(#fbfbfd, #38383c);
  box-shadow: 0 8px 28px rgb(0 0 0 / 30%);
  overflow-wrap: anywhere;
}

.system-banner {
  display: flex;
  pointer-events: auto;
}

.system-banner button:first-child {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 10px;
  padding: 13px 0 13px 14px;
  text-align: left;
}

.system-banner img {
  width: 38px;
  height: 38px;
  border-radius: 9px;
}

.system-banner strong {
  display: block;
  font-weight: 600;
}

.system-banner svg {
  width: 16px;
  stroke: light-dark(#6c6c70, #b8b8be);
  stroke-width: 2.5;
  stroke-linecap: round;
}

.system-backdrop {
  position: absolute;
  inset: 0;
  z-index: 1000;
  display: grid;
  align-items: center;
  padding: 24px;
  background: rgb(0 0 0 / 45%);
}

.system-dialog {
  display: grid;
  gap: 8px;
  padding: 20px 20px 8px;
}

.system-dialog :is(h2, p) {
  margin: 0;
}

.system-dialog h2 {
  font-size: 17px;
}

.system-dialog label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
}

.system-dialog input {
  width: 24px;
  height: 24px;
}

.system-dialog button {
  color: light-dark(#0761e0, #8cc2ff);
  font-weight: 600;
}

.system-time-picker {
  align-self: center;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  font:
    600 20px system-ui,
    sans-serif;
}
