import {
  createBillingStandIn,
  PURCHASE_OUTCOMES,
  type PurchaseOutcome,
  STORE_DIALOG_TITLE,
} from '../../billing/createBillingStandIn';
import { secureStorage } from './secureStorage';

function chooseOutcome(): Promise<PurchaseOutcome> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  const buttons = PURCHASE_OUTCOMES.map(
    (outcome) => `<button value="${outcome}">${outcome}</button>`,
  );
  dialog.innerHTML = `<p>${STORE_DIALOG_TITLE}</p><form method="dialog">${buttons.join(' ')}</form>`;
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(PURCHASE_OUTCOMES.find((outcome) => outcome === dialog.returnValue) ?? 'Cancel');
    };
  });
}

export const billing = createBillingStandIn(secureStorage, chooseOutcome);
