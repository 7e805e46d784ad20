/* The panel tabs and the selected panel. */
[data-state] {
  --state: var(--secondary);
  --gradient: #3a3a3c, #1c1c1e;
}
[data-state='disarmed'] {
  --state: var(--primary);
  --gradient: #0f4494, #0a2450;
}
[data-state='armed'] {
  --state: var(--armed);
  --gradient: #12613f, #0b3323;
}
[data-state$='Delay'] {
  --state: var(--warning);
  --gradient: #855406, #4a3006;
}
[data-state='alarm'] {
  --state: var(--alarm);
  --gradient: #d70015, #7a000c;
}

nav {
  margin-bottom: 8px;
}
#panel-tabs {
  display: contents;
}
.tab {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 32px;
  padding: 0 12px;
  border-radius: 16px;
  background: var(--card);
  font-size: 13px;
}
.tab[data-state]::before {
  content: '';
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--state);
}
.tab[aria-pressed='true'] {
  background: var(--tint);
  box-shadow: inset 0 0 0 2px var(--primary);
}
#new-panel {
  background: none;
  color: var(--primary);
}

#panel {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 16px;
  padding-bottom: 4px;
}
#panel > * {
  flex-basis: 100%;
  min-width: 0;
}
.credentials {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 4px 16px;
}
.credentials .copy {
  font-size: 16px;
}
.hint {
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--tint);
}

#panel > .device {
  display: flex;
  flex: 1 1 210px;
  flex-direction: column;
  gap: 10px;
  padding: 10px;
  border-radius: 18px;
  background: #18181b;
  color: #ffffff;
}
.display {
  display: grid;
  justify-items: center;
  padding: 14px 8px 2px;
  border-radius: 10px;
  background: linear-gradient(160deg, var(--gradient));
}
#display-state {
  font-size: 22px;
  line-height: 1.2;
}
#display-detail {
  font: 12px/1.8 var(--monospace);
}
#display-entry {
  height: 18px;
  line-height: 1;
  letter-spacing: 0.3em;
}
.keypad {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 6px;
}
.keypad button {
  padding: 0;
  background: #303034;
  font-size: 17px;
  font-weight: 500;
}
.keypad button:hover:enabled {
  filter: brightness(1.3);
}
.keypad [data-action] {
  background: #48484d;
  font-size: 13px;
  font-weight: 600;
}

#panel > .controls {
  display: grid;
  flex: 1 1 270px;
  align-content: space-between;
  gap: 12px;
}
.grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}
.grid + .grid {
  margin-top: 6px;
}
.grid button {
  padding: 0 4px;
}
.zone {
  min-height: 48px;
  line-height: 1.25;
}
.zone small {
  display: block;
  color: var(--secondary);
  font-size: 12px;
  font-weight: 400;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
.segments {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: var(--fill);
}
.segments label {
  position: relative;
  flex: 1;
  padding: 6px 0;
  border-radius: 8px;
  color: var(--secondary);
  font-weight: 600;
  text-align: center;
}
.segments label:has(:checked) {
  background: light-dark(#ffffff, #58585d);
  color: var(--text);
  box-shadow: 0 1px 2px #0003;
}
.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

details {
  border-top: 1px solid var(--border);
}
details + details {
  margin-top: -12px;
}
summary {
  padding: 12px 0;
  font-weight: 600;
  cursor: pointer;
}
details > :not(summary) {
  margin-bottom: 12px;
}
form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}
form .row {
  flex-basis: 100%;
}
.field {
  display: grid;
  flex: 1 1 160px;
  gap: 2px;
  color: var(--secondary);
  font-size: 13px;
}
.field input {
  width: 100%;
  height: 36px;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: none;
  color: var(--text);
  font-size: 14px;
}
