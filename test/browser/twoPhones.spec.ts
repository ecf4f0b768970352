import { pullAll } from '../../server/testing/records';
import { THREE_BOXES } from './support/App';
import { expect, test } from './support/fixtures';

async function secondPhone(install, first) {
  await first.synced();
  const second = await install();
  await second.signIn(first.email);
  await expect(second.cards().or(second.text('Your safe is empty.'))).toBeVisible();
  return second;
}

async function reconnect(app) {
  await app.setOffline(false);
  await app.foreground();
}

/** The second phone adds, offline, a firearm and a purchase under a serial that the first phone has meanwhile taken. */
async function flagDuplicate(install, first) {
  const second = await secondPhone(install, first);
  await second.setOffline(true);
  await second.addFirearm({ Model: 'Shadow 2' });
  await second.addPurchase();
  await second.tap('Back');
  await second.addFirearm({ Model: 'P-10', 'Serial number': 'P10001' });
  await second.tap('Back');
  await first.addFirearm();
  await first.synced();
  await reconnect(second);
  await expect(second.cards().filter({ hasText: 'Shadow 2' })).toContainText('Needs attention');
  await expect(second.cards().filter({ hasText: 'P-10' })).not.toContainText('Pending sync');
  await second.tap('Review');
  await expect(second.text('This serial number is already in your safe.')).toBeVisible();
  return second;
}

test('a duplicate serial is flagged at sync, and correcting it sends its purchases', async ({ app, install }) => {
  const second = await flagDuplicate(install, app);
  const account = await app.account();
  expect((await pullAll(account, 'purchases')).items).toEqual([]);

  await second.tap('Correct it');
  await second.fill({ 'Serial number': 'AB124' });
  await second.save();
  await second.synced();
  await app.tap('Back');
  await app.foreground();
  await expect(app.cards().filter({ hasText: 'Shadow 2' })).toHaveText(/150 rounds.*…B124/);
});

test('discarding a refused firearm warns of its purchases', async ({ app, install }) => {
  const second = await flagDuplicate(install, app);
  await second.tap('Discard change');
  await expect(second.dialog()).toContainText('1 purchase will also be removed.');
  await second.tap('Discard');
  await expect(second.heading('Safe')).toBeVisible();
  await expect(second.cards()).toHaveText([/P-10/, /75 B/]);
  await second.synced();
});

test('a delete that meets an offline purchase says exactly what was not saved', async ({ app, install }) => {
  await app.addFirearm();
  const second = await secondPhone(install, app);
  await second.setOffline(true);
  await second.cards().click();
  await second.addPurchase({ Seller: 'Basement shop' });
  await app.tap('Delete', 'Delete');
  await expect(app.text('Your safe is empty.')).toBeVisible();
  await app.synced();

  await reconnect(second);
  await expect(second.text('Your safe is empty.')).toBeVisible();
  await second.synced();
  await second.page.reload();
  await expect(second.text(/New Sellier & Bellot purchase of .* for CZ 75 B \(…B123\)/)).toBeVisible();
  await expect(second.text(/Boxes: 3.*Price per box: 18.00 EUR.*Seller: Basement shop/s)).toBeVisible();
  await second.tap('Dismiss');
  await expect(second.text('Not saved')).toBeHidden();
  expect((await pullAll(await app.account(), 'purchases')).items).toEqual([]);
});

test('a form whose firearm is deleted on another phone closes and says so', async ({ app, install }) => {
  await app.addFirearm();
  const second = await secondPhone(install, app);
  await second.cards().click();
  await second.tap('Add purchase');
  await second.fill(THREE_BOXES);
  await app.tap('Delete', 'Delete');
  await expect(app.text('Your safe is empty.')).toBeVisible();
  await app.synced();
  await second.foreground();
  await expect(second.heading('Safe')).toBeVisible();
  await expect(second.text('The form you were filling in was not saved')).toBeVisible();
});

test('an edit in an open form leaves alone the fields that another phone changed', async ({ app, install }) => {
  await app.addFirearm();
  const second = await secondPhone(install, app);
  await second.cards().click();
  await second.tap('Edit');
  await second.fill({ Notes: 'From the second phone' });
  await app.tap('Edit');
  await app.fill({ Model: 'Shadow 2' });
  await app.save();
  await expect(app.heading('Shadow 2')).toBeVisible();
  await app.synced();
  await second.foreground();
  await expect(second.cards()).toContainText('Shadow 2');
  await second.save();
  await expect(second.text('From the second phone')).toBeVisible();
  await expect(second.heading('Shadow 2')).toBeVisible();
});
