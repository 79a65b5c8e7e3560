import type {Phone} from './Phone';

/** Picks a time in the preview's picker: `dayOffset` days from today, at `time` on the campus's clock. */
export async function pickTime(phone: Phone, field: string, dayOffset: number, time: string) {
  const day = new Date(Date.now() + dayOffset * 86_400_000).toISOString().slice(0, 10);
  await phone.press(new RegExp(`^${field}:`));
  await phone.page.getByLabel('Date picker').fill(`${day}T${time}`);
  await phone.press('Done');
}

export async function pickLandmark(phone: Phone, field: string, name: string) {
  await phone.press(new RegExp(`^${field}:`));
  await phone.page.getByRole('dialog').getByText(name, {exact: true}).first().click();
}

export async function readBoardingPin(phone: Phone) {
  const label = await phone.getControl(/^Boarding PIN/, 'img').getAttribute('aria-label');
  return label!.replace(/\D/g, '');
}

export async function openEventEditor(phone: Phone) {
  await phone.press('Account', 'tab');
  await phone.press('Administration');
  await phone.press('Events and shuttles');
}
