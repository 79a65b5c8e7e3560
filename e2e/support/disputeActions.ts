import type {Phone} from './Phone';

/** From any tab to the report form of the newest transaction that matches `rowTitle`. */
export async function openReportForm(phone: Phone, rowTitle: string) {
  await phone.press('Wallet', 'tab');
  await phone.press(rowTitle);
  await phone.press('Report a problem');
}

export async function openAdminDisputes(phone: Phone) {
  await phone.press('Account', 'tab');
  await phone.press('Administration');
  await phone.press('Refund, release or split a fare');
}
