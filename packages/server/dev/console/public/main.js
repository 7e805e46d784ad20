// Polls the console's routes and renders the page.
import { fetchJson } from './api.js';
import {
  addClickListener,
  createElement,
  getElement,
  renderList,
  renderText,
  showToast,
} from './dom.js';
import { getDisplayState, getStateLabel } from './panel-status.js';
import { addPanelListeners, renderPanel } from './panel.js';

const POLL_INTERVAL_MS = 500;
const VISIBLE_EMAIL_COUNT = 30;
const FIRST_NEW_SIM_NUMBER = 447700900200;
const NEW_PANEL_PASSWORD = '0888';
const SELECTION_KEY = 'selectedSimNumber';

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'medium',
});

let panels = [];
let selectedSimNumber = sessionStorage.getItem(SELECTION_KEY);
let lastRefreshId = 0;

function createAccountItem({ email }) {
  const button = createElement('button', { className: 'copy' }, email);
  return createElement('li', {}, button);
}

function createPanelTab({ simNumber, label, state, isSelected }) {
  const tab = createElement(
    'button',
    { className: 'tab', ariaPressed: isSelected, title: getStateLabel(state) },
    label
  );
  Object.assign(tab.dataset, { simNumber, state });
  return tab;
}

function createLogItem(heading, detail, bodyTagName, body) {
  return createElement(
    'li',
    {},
    createElement('strong', {}, heading),
    createElement('span', { className: 'secondary' }, detail),
    createElement(bodyTagName, {}, body)
  );
}

function createEmailItem({ to, subject, text }) {
  return createLogItem(subject, to, 'p', text.trim());
}

function createTextItem({ direction, at, action, text }) {
  const route = direction === 'toPanel' ? 'To the panel' : 'To the server';
  const heading = action === 'drop' ? `${route} (lost)` : route;
  return createLogItem(heading, dateFormat.format(new Date(at)), 'code', text);
}

function getPanelLabel({ name, isPaired, simNumber }) {
  return `${name ?? 'Panel ' + simNumber.slice(-3)}${isPaired ? '' : ' (unpaired)'}`;
}

function renderSignIn({ accounts, signInCode }) {
  renderList('accounts', accounts, createAccountItem);
  getElement('sign-in-code').disabled = !signInCode;
  renderText('sign-in-code', signInCode?.code ?? '······');
  renderText('sign-in-recipient', signInCode?.to ?? 'Ask for one in the app');
}

function renderUnpairedPanel() {
  const panel = panels.find(({ isPaired }) => !isPaired);
  getElement('unpaired-panel').hidden = !panel;
  renderText('unpaired-sim-number', panel?.simNumber ?? '');
  renderText('unpaired-password', panel?.password ?? '');
}

function renderPanels(selectedPanel, time) {
  const tabs = panels.map(panel => ({
    simNumber: panel.simNumber,
    label: getPanelLabel(panel),
    state: getDisplayState(panel),
    isSelected: panel === selectedPanel,
  }));
  renderList('panel-tabs', tabs, createPanelTab);
  getElement('no-panels').hidden = Boolean(selectedPanel);
  getElement('panel').hidden = !selectedPanel;
  if (selectedPanel) renderPanel(selectedPanel, time);
}

function selectNewlyPairedPanel(nextPanels) {
  for (const { simNumber, isPaired } of nextPanels) {
    const previous = panels.find(panel => panel.simNumber === simNumber);
    if (isPaired && previous?.isPaired === false) selectedSimNumber = simNumber;
  }
}

async function fetchPageData() {
  const overview = await fetchJson('/overview');
  selectNewlyPairedPanel(overview.panels);
  const panel =
    overview.panels.find(({ simNumber }) => simNumber === selectedSimNumber) ??
    overview.panels[0];
  const [emails, texts] = await Promise.all([
    fetchJson('/mail'),
    panel ? fetchJson(`/panels/${panel.simNumber}/texts`) : [],
  ]);
  return { overview, panel, emails, texts };
}

async function refreshPage() {
  const refreshId = ++lastRefreshId;
  const data = await fetchPageData().catch(() => null);
  if (refreshId !== lastRefreshId) return;
  getElement('connection-error').hidden = data !== null;
  if (!data) return;

  const { overview, panel, emails, texts } = data;
  const time = new Date(overview.time);
  panels = overview.panels;
  if (panel) sessionStorage.setItem(SELECTION_KEY, panel.simNumber);
  renderText('clock', `Server clock: ${dateFormat.format(time)}`);
  renderSignIn(overview);
  renderUnpairedPanel();
  renderPanels(panel, time);
  renderList('emails', emails.slice(0, VISIBLE_EMAIL_COUNT), createEmailItem);
  renderList('texts', texts, createTextItem);
}

async function postJson(path, body) {
  await fetchJson(path, body).catch(error => showToast(error.message));
  await refreshPage();
}

function findUnusedSimNumber() {
  let digits = FIRST_NEW_SIM_NUMBER;
  while (panels.some(({ simNumber }) => simNumber === `+${digits}`)) digits++;
  return `+${digits}`;
}

async function pollServer() {
  await refreshPage();
  setTimeout(pollServer, POLL_INTERVAL_MS);
}

addPanelListeners(postJson);
addClickListener('[data-sim-number]', ({ dataset }) => {
  selectedSimNumber = dataset.simNumber;
  refreshPage();
});
addClickListener('#new-panel', () => {
  selectedSimNumber = findUnusedSimNumber();
  postJson('/panels', {
    simNumber: selectedSimNumber,
    password: NEW_PANEL_PASSWORD,
  });
});
addClickListener('#replace-sim-card', () => {
  const previousSimNumber = getElement('sim-number').textContent;
  selectedSimNumber = findUnusedSimNumber();
  postJson(`/panels/${previousSimNumber}/sim-card`, {
    simNumber: selectedSimNumber,
  });
  showToast('Now start pairing mode, then use Reconnect panel in the app.');
});
addClickListener('[data-seconds]', async button => {
  button.disabled = true;
  await postJson('/clock/advance', { seconds: Number(button.dataset.seconds) });
  button.disabled = false;
});
addClickListener('.copy', ({ textContent }) =>
  navigator.clipboard.writeText(textContent).then(
    () => showToast(`Copied ${textContent}`),
    () => showToast('The browser blocked the clipboard. Type it instead.')
  )
);
pollServer();
