import { expect, test } from '../support/fixtures.mjs';
import { getButton, getHeading, getTab } from '../support/locators.mjs';
import { openTab, signIn, waitForPlan } from '../support/user-actions.mjs';

const TAB_NAMES = ['Substitutions', 'Agenda', 'Timetable', 'Menu', 'Settings'];
const TITLES_BY_PATH = {
  '/substitutions': 'Substitutions',
  '/agenda': 'Agenda',
  '/timetable': 'Timetable',
  '/menu': 'Menu',
  '/settings': 'Settings',
  '/class-setup': 'Your class',
  '/courses': 'My courses',
  '/about': 'About',
};

test('each tab has its own URL', async ({ page }) => {
  await signIn(page);

  for (const name of TAB_NAMES) {
    await openTab(page, name);
    await expect(page).toHaveURL(`/${name.toLowerCase()}`);
  }
});

test("each screen's URL loads that screen with its page title", async ({ page }) => {
  await signIn(page);

  for (const [path, title] of Object.entries(TITLES_BY_PATH)) {
    await page.goto(path);
    await expect(page).toHaveTitle(`${title} · Freistunde`);
    await expect(page).toHaveURL(path);
  }
});

test("a screen's URL leads a signed-out visitor to Sign-in", async ({ page }) => {
  await page.goto('/menu');

  await expect(page).toHaveTitle('Sign in · Freistunde');
  await expect(page).toHaveURL('/sign-in');
});

test('an unknown URL offers the way back', async ({ page }) => {
  await signIn(page);
  await page.goto('/no-such-page');
  await expect(page.getByText('This page does not exist')).toBeVisible();
  await getButton(page, 'Back to Freistunde').click();

  await waitForPlan(page);
});

test("the browser's back button returns to the previous tab", async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Menu');
  await openTab(page, 'Settings');
  await page.goBack();

  await expect(getHeading(page, 'Menu')).toBeVisible();
});

test('at phone width the tabs are below the screen', async ({ page }) => {
  await signIn(page);
  const tabBarBox = await page.getByRole('navigation').boundingBox();
  const screenBox = await page.getByRole('main').boundingBox();

  expect(tabBarBox.y).toBeGreaterThanOrEqual(screenBox.y + screenBox.height);
});

test.describe('at desktop width', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('the tabs are a side bar', async ({ page }) => {
    await signIn(page);
    const sideBarBox = await page.getByRole('navigation').boundingBox();
    const screenBox = await page.getByRole('main').boundingBox();

    expect(sideBarBox.height).toBe(800);
    expect(sideBarBox.x + sideBarBox.width).toBeLessThanOrEqual(screenBox.x);
  });

  test('the Tab key never moves the focus into a hidden tab', async ({ page }) => {
    await signIn(page);
    for (const name of TAB_NAMES) await openTab(page, name);
    const settingsTab = getTab(page, 'Settings');
    const focusedElement = page.locator(':focus');

    // One round through all tab stops, from the Settings tab back to it.
    await expect(settingsTab).toBeFocused();
    do {
      await page.keyboard.press('Tab');
      await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
    } while ((await settingsTab.and(focusedElement).count()) === 0);
  });
});
