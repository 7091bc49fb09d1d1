import { saveFuriganaSettings, saveSiteEnabled } from '../../common/settings';
import { loadPopupState, retryActiveTab, type PopupState } from '../../popup/popupState';
import { controls, renderPopup } from '../../popup/renderPopup';

async function startPopup(): Promise<void> {
  let state = await loadPopupState();
  renderPopup(state);

  /** Shows `change` once `write` succeeds; otherwise returns the controls to their stored values. */
  async function applyChange(write: Promise<void>, change: Partial<PopupState>): Promise<void> {
    state = await write.then(
      () => ({ ...state, ...change, hasSaveFailed: false }),
      () => ({ ...state, hasSaveFailed: true }),
    );
    renderPopup(state);
  }

  const { siteSwitch, furiganaSwitch, gradeSelect, retryButton } = controls;
  siteSwitch.addEventListener('change', () => {
    if (state.site !== undefined) {
      applyChange(saveSiteEnabled(state.site, siteSwitch.checked), { isSiteEnabled: siteSwitch.checked });
    }
  });
  furiganaSwitch.addEventListener('change', () => {
    const change = { furiganaOn: furiganaSwitch.checked };
    applyChange(saveFuriganaSettings(change), change);
  });
  gradeSelect.addEventListener('change', () => {
    const change = { furiganaMinGrade: Number(gradeSelect.value) };
    applyChange(saveFuriganaSettings(change), change);
  });
  retryButton.addEventListener('click', async () => {
    await retryActiveTab(state);
    state = await loadPopupState();
    renderPopup(state);
  });
}

startPopup();
