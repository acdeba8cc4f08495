import { findText, openScreen, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const VIEWPORT_ABOVE_KEYBOARD = { width: 390, height: 380 };

test('the focused field stays visible when the viewport shrinks', async ({ company, openApp }) => {
  const page = await openApp(company.admin);
  await openScreen(page, 'ContractEditor');
  const lastField = page.getByRole('textbox').last();
  await lastField.focus();

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(lastField).toBeInViewport({ ratio: 1 });
});

test('a failed submit scrolls to the first invalid field', async ({ company, openApp }) => {
  const page = await openApp(company.admin, { viewport: VIEWPORT_ABOVE_KEYBOARD });
  await openScreen(page, 'ContractEditor');
  await page.getByRole('textbox').last().fill('abc');

  await pressButton(page, 'Salvar');

  await expect(findText(page, 'Preencha este campo.')).toBeInViewport({ ratio: 1 });
});
