import { expect } from './fixtures';

/** Captures `sentence` on Home and saves the Confirm sheet unchanged. */
export async function saveSentence(page, sentence) {
  await page.getByRole('textbox', { name: 'Who did you meet?' }).fill(sentence);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Check before saving')).toBeHidden();
}

export async function askAssistant(page, text) {
  await page.getByRole('textbox', { name: 'Message to the assistant' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).last().click();
}
