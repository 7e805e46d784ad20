// The selected panel: its display, keypad and other inputs.
import {
  addClickListener,
  createElement,
  getElement,
  renderList,
  renderText,
} from './dom.js';
import {
  getDisplayDetail,
  getDisplayState,
  getHint,
  getStateLabel,
} from './panel-status.js';

const ZONES = [1, 2, 3, 4];
const MAX_PASSWORD_LENGTH = 6;

let panel;
let keypadEntry = '';

function setKeypadEntry(digits) {
  keypadEntry = digits.slice(-MAX_PASSWORD_LENGTH);
  renderText('display-entry', '•'.repeat(keypadEntry.length));
}

function createZoneButton({ zone, name }) {
  const button = createElement(
    'button',
    { className: 'zone' },
    `Zone ${zone} `,
    createElement('small', {}, name ?? 'Sensor')
  );
  button.dataset.zone = zone;
  return button;
}

function checkRadio(name, value) {
  document.querySelector(`[name=${name}][value=${value}]`).checked = true;
}

export function renderPanel(nextPanel, time) {
  if (nextPanel.simNumber !== panel?.simNumber) setKeypadEntry('');
  panel = nextPanel;

  const state = getDisplayState(panel);
  getElement('display').dataset.state = state;
  renderText('display-state', getStateLabel(state));
  renderText('display-detail', getDisplayDetail(panel, time));
  renderText('hint', getHint(panel));
  renderText('sim-number', panel.simNumber);
  renderText('password', panel.password);
  renderText('master-code', panel.masterCode);

  const zones = ZONES.map(zone => ({ zone, name: panel.zoneNames[zone - 1] }));
  renderList('zones', zones, createZoneButton);
  const numbers = new Set(panel.numbers.map(({ number }) => number));
  renderList('stored-numbers', [...numbers], value => new Option(value));
  getElement('phone-form').elements.text.placeholder =
    `${panel.password} DISARM`;

  checkRadio('powerSource', panel.powerSource);
  checkRadio('relayMode', panel.relayMode);
  getElement('upgrade-failure').checked = panel.failsUpgrades;
}

function addSubmitListener(id, listener) {
  getElement(id).addEventListener('submit', event => {
    event.preventDefault();
    const fields = Object.fromEntries(new FormData(event.target));
    listener(fields, event.submitter.value);
  });
}

function addChangeListener(id, listener) {
  getElement(id).addEventListener('change', event => listener(event.target));
}

/** `postJson(path, body)` sends a console request and refreshes the page. */
export function addPanelListeners(postJson) {
  function sendInput(name, body) {
    postJson(`/panels/${panel.simNumber}/${name}`, body);
  }

  addClickListener('[data-digit]', ({ dataset }) =>
    setKeypadEntry(keypadEntry + dataset.digit)
  );
  addClickListener('[data-action]', ({ dataset }) => {
    sendInput('keypad', { action: dataset.action, password: keypadEntry });
    setKeypadEntry('');
  });
  addClickListener('[data-zone]', ({ dataset }) =>
    sendInput('sensor-trips', { zone: Number(dataset.zone) })
  );
  addClickListener('[data-input]', ({ dataset }) =>
    sendInput(dataset.input, { masterCode: panel.masterCode })
  );
  addChangeListener('power-source', ({ value }) =>
    sendInput('power-source', { powerSource: value })
  );
  addChangeListener('relay-mode', ({ value }) =>
    sendInput('relay-mode', { relayMode: value })
  );
  addChangeListener('upgrade-failure', ({ checked }) =>
    sendInput('upgrade-failure', { failsUpgrades: checked })
  );
  addSubmitListener('phone-form', ({ from, text }, action) => {
    if (action === 'text') sendInput('texts', { from, text });
    else sendInput('calls', { from, action });
  });
  addSubmitListener('password-form', ({ password }) =>
    sendInput('password', { masterCode: panel.masterCode, password })
  );
}
