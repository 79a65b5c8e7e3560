import type {Browser} from '@playwright/test';
import type {ImagePickResult} from '../../src/di/AppDependencies';
import {Phone} from './Phone';

/** From Home to the delivery form, from the nearest landmark (New Hall) to the Faculty of Science. */
export async function openDeliveryForm(phone: Phone) {
  await phone.press(/^Delivery$/);
  await phone.expectText('Nearest');
  await phone.enterText('Drop-off', 'fos');
  await phone.press(/^Faculty of Science/);
  await phone.expectText('Send a parcel');
}

export function setNextImagePick(phone: Phone, result: ImagePickResult) {
  return phone.page.evaluate(value => void (window.oyenko!.device.nextImagePick = value), result);
}

/** Opens `url` in a phone browser that has no session. Close its context afterwards. */
export async function openTrackingPage(browser: Browser, url: string) {
  const page = await (await browser.newContext()).newPage();
  await page.goto(url);
  return new Phone(page);
}
