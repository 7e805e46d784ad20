// Strings become text nodes here, so no value is ever parsed as HTML.

const TOAST_DURATION_MS = 3500;

const renderedDataByElement = new WeakMap();
let toastTimer;

export function getElement(id) {
  return document.getElementById(id);
}

export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Skips unchanged items, which keeps the focus and the text selection. */
export function renderList(id, items, createItem) {
  const element = getElement(id);
  const data = JSON.stringify(items);
  if (renderedDataByElement.get(element) === data) return;
  renderedDataByElement.set(element, data);
  element.replaceChildren(...items.map(createItem));
}

export function renderText(id, text) {
  renderList(id, [text], String);
}

export function showToast(message) {
  renderText('toast', message);
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => renderText('toast', ''), TOAST_DURATION_MS);
}

/** Calls `listener` with the clicked element that matches `selector`. */
export function addClickListener(selector, listener) {
  document.addEventListener('click', event => {
    const element = event.target.closest(selector);
    if (element) listener(element);
  });
}
