/* Tokens, the page layout and shared controls. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f2f2f7, #111113);
  --card: light-dark(#ffffff, #232326);
  --fill: light-dark(#e9e9ef, #333336);
  --border: light-dark(#dcdce2, #414144);
  --text: light-dark(#111114, #ffffff);
  --secondary: light-dark(#626267, #a9a9b0);
  --primary: light-dark(#0761e0, #5aa9ff);
  --armed: light-dark(#17803a, #30d158);
  --warning: light-dark(#9a5b00, #ffb340);
  --alarm: light-dark(#c40013, #ff7a73);
  --tint: color-mix(in srgb, var(--primary) 10%, var(--card));
  --monospace: ui-monospace, Menlo, Consolas, monospace;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}

body {
  max-width: 1160px;
  margin: 0 auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.4 -apple-system,
    Inter,
    Roboto,
    system-ui,
    sans-serif;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin-bottom: 12px;
}
h1 {
  font-size: 20px;
  line-height: 1.2;
}
h2,
legend,
dt {
  padding: 0;
  color: var(--secondary);
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
h2,
legend {
  margin-bottom: 6px;
}
ul {
  padding: 0;
  list-style: none;
}
main,
.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}

@media (min-width: 960px) {
  main {
    grid-template-columns: 600px minmax(0, 1fr);
    gap: 16px;
  }
}

.secondary {
  color: var(--secondary);
  font-size: 13px;
  font-variant-numeric: tabular-nums;
}
.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.banner {
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--card);
  color: var(--alarm);
  font-weight: 600;
}

button,
input {
  color: inherit;
  font: inherit;
}
button {
  min-height: 36px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: var(--fill);
  font-weight: 600;
  cursor: pointer;
}
button:hover:enabled {
  filter: brightness(0.95);
}
button:active:enabled {
  transform: scale(0.97);
}
button:disabled {
  color: var(--secondary);
  cursor: default;
}
:focus-visible,
.segments label:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}
header button {
  background: var(--card);
}
.destructive {
  color: var(--alarm);
}

.copy {
  min-height: 26px;
  padding: 0;
  border-radius: 4px;
  background: none;
  font-family: var(--monospace);
  cursor: copy;
}
.copy:hover:enabled {
  color: var(--primary);
}

#sign-in {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  padding-block: 12px;
  align-items: center;
}
#sign-in > * {
  flex: 1 1 220px;
  min-width: 0;
}
#sign-in > #unpaired-panel {
  flex-basis: 100%;
}
#unpaired-panel .copy {
  color: var(--text);
}
#sign-in h2 {
  margin-bottom: 0;
}
.code-box {
  padding: 12px;
  border-radius: 12px;
  background: var(--tint);
  text-align: center;
  overflow-wrap: anywhere;
}
#sign-in-code {
  font-size: 32px;
  line-height: 1.3;
  letter-spacing: 0.14em;
}
#sign-in-code:enabled {
  color: var(--primary);
}

.log {
  max-height: 340px;
  overflow-y: auto;
}
.log:empty::before {
  content: attr(data-empty);
  color: var(--secondary);
}
.log li {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 2px 12px;
  padding: 8px 0;
  overflow-wrap: anywhere;
}
.log li + li {
  border-top: 1px solid var(--border);
}
.log p,
.log code {
  flex-basis: 100%;
  color: var(--secondary);
  font-size: 13px;
  white-space: pre-line;
}
.log code {
  font: 12px/1.5 var(--monospace);
}

#toast {
  position: fixed;
  inset: auto 16px 16px;
  width: fit-content;
  margin: auto;
  padding: 10px 16px;
  border-radius: 12px;
  background: var(--text);
  color: var(--background);
  font-weight: 600;
  white-space: pre-line;
}
#toast:empty {
  opacity: 0;
  pointer-events: none;
}
