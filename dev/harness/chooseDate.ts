import type { Page } from '@playwright/test';
import { formatDate } from '../../core/time/singaporeTime';

/** Chooses `date` in the calendar sheet. Its year must be on the page of years that the sheet opens at. */
export async function chooseDate(page: Page, date: string): Promise<void> {
  await page.getByRole('button', { name: 'Choose a date' }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: /^\w+ \d{4}$/ }).click();
  await sheet.getByRole('button', { name: /^\d{4}$/ }).click();
  await sheet.getByRole('button', { name: formatDate(date, 'YYYY'), exact: true }).click();
  await sheet.getByRole('button', { name: formatDate(date, 'MMM'), exact: true }).click();
  await sheet.getByRole('radio', { name: formatDate(date, 'dddd D MMMM') }).click();
  await page.getByRole('heading', { name: 'Choose a date' }).waitFor({ state: 'detached' });
}
