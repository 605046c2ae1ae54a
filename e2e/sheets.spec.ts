import { expect, test } from './support/fixtures';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('a sheet closes when it is dragged down, and opens again', async ({ page, openApp }) => {
  await openApp('/more');
  const signOutButton = page.getByRole('button', { name: 'Sign out' });
  const title = page.getByRole('heading', { name: 'Sign out?' });
  await signOutButton.click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport({ ratio: 1 });

  await title.hover();
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await signOutButton.click();

  await expect(title).toBeInViewport();
});
