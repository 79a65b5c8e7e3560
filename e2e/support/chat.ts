import {expect} from '@playwright/test';
import type {ImagePickResult} from '../../src/di/AppDependencies';
import type {Phone} from './Phone';

export async function openChatOfTrip(phone: Phone) {
  await phone.press(/^Chat/);
  await phone.getControl('Chat options').waitFor();
}

export async function sendText(phone: Phone, text: string) {
  await phone.enterText('Message', text);
  await phone.press('Send message');
  await expect(phone.getControl('Message', 'textbox')).toHaveValue('');
}

export async function pickPhoto(phone: Phone, pick: ImagePickResult) {
  await phone.page.evaluate(value => void (window.oyenko!.device.nextImagePick = value), pick);
  await phone.press('Attach');
  await phone.press('Send a photo');
  await phone.press('Choose from gallery');
  await phone.expectText('Photo ready to send');
}

export async function scrollThreadUp(phone: Phone, expectedText: string) {
  await expect(async () => {
    // The list is inverted, so its largest offset is the oldest message.
    await phone.page.getByTestId('thread').evaluate(list => (list.scrollTop = list.scrollHeight));
    await expect(phone.getText(expectedText)).toBeInViewport({timeout: 500});
  }).toPass({timeout: 30_000});
}
