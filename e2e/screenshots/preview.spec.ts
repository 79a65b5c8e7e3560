import {expect, test} from '@playwright/test';

test('the dev panel, with the simulated driver on a ride', async ({page}) => {
  await page.setViewportSize({width: 1280, height: 960});
  await page.goto('/');
  const phone = page.frameLocator('iframe[title="first-phone"]');
  await expect(phone.getByText('Sign in or join')).toBeVisible();
  await page.getByLabel('Second phone').check();
  await page.getByLabel('Simulated driver').check();
  await page.getByLabel('Test login').first().selectOption({label: 'Student'});
  await phone.getByRole('button', {name: /New Hall → Faculty of Science/}).click();
  await phone.getByRole('button', {name: /^Book Shared/}).click();
  await expect(phone.getByText(/min away|is here/)).toBeVisible();
  await page.getByLabel('Test login').last().selectOption({label: 'Admin'});
  await expect(phone.getByText(/Arrives by/)).toBeVisible({timeout: 90_000});
  await page.screenshot({path: 'build/screenshots/preview-riding-light.png'});
  await expect(phone.getByText(/How was your trip/)).toBeVisible({timeout: 90_000});
  await page.getByLabel('Simulated driver').uncheck();
});
