import { expect, test } from '../../e2e/support/fixtures';
import { listSeriousViolations } from './accessibility';
import { RENDER_DELAY_MS, VARIANTS } from './variants';

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  if (variant.state) continue;
  test(`${variantName} company signed out`, async ({ openApp }) => {
    const directory = `screenshots/${variantName}/company`;
    const page = await openApp(undefined, variant.context);
    const companyField = page.getByRole('textbox');
    await companyField.fill('volt');
    await page.screenshot({ path: `${directory}/public-TenantEntry.png` });
    await companyField.press('Enter');
    await expect(page.getByRole('textbox', { name: 'Senha' })).toBeVisible();
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: `${directory}/public-SignIn.png` });
    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
