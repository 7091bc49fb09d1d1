import { formatMinGrade, MIN_GRADE_OPTIONS } from '../../engine/furigana/gradeFilter';
import type { PopupState } from './popupState';
import { renderPreview } from './preview';
import { getStatusMessage, type StatusMessage } from './statusMessage';

function getElement<Type extends HTMLElement>(selector: string): Type {
  const element = document.querySelector<Type>(selector);
  if (element === null) {
    throw new Error(`No element of the popup matches selector "${selector}"`);
  }
  return element;
}

export const controls = {
  siteSwitch: getElement<HTMLInputElement>('#site-switch'),
  furiganaSwitch: getElement<HTMLInputElement>('#furigana-switch'),
  gradeSelect: getElement<HTMLSelectElement>('#grade-select'),
  retryButton: getElement<HTMLButtonElement>('#retry-button'),
};

controls.gradeSelect.append(
  ...MIN_GRADE_OPTIONS.map(grade => new Option(formatMinGrade(grade), String(grade))),
);

function renderSiteRow({ site, isSiteEnabled }: PopupState): void {
  getElement('#site-row').hidden = site === undefined;
  getElement('#site-name').textContent = site ?? '';
  controls.siteSwitch.checked = isSiteEnabled;
}

function renderStatus({ tone, title, detail, canRetry }: StatusMessage): void {
  getElement('#status').dataset.tone = tone;
  getElement('#status-title').textContent = title;
  getElement('#status-detail').textContent = detail;
  controls.retryButton.hidden = !canRetry;
}

/** Safari's settings belong to the app, so its popup only displays them. */
function renderSettings({ furiganaOn, furiganaMinGrade }: PopupState): void {
  const isReadOnly = import.meta.env.SAFARI;
  getElement('#editable-settings').hidden = isReadOnly;
  getElement('#app-settings').hidden = !isReadOnly;
  getElement('#app-settings-note').hidden = !isReadOnly;
  if (isReadOnly) {
    getElement('#furigana-value').textContent = furiganaOn ? 'On' : 'Off';
    getElement('#grade-value').textContent = formatMinGrade(furiganaMinGrade);
  } else {
    controls.furiganaSwitch.checked = furiganaOn;
    controls.gradeSelect.value = String(furiganaMinGrade);
  }
  renderPreview(getElement('#preview'), { furiganaOn, furiganaMinGrade });
}

export function renderPopup(state: PopupState): void {
  renderSiteRow(state);
  renderStatus(getStatusMessage(state));
  renderSettings(state);
  getElement('main').hidden = false;
}
