import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderSendFlow, updateConditions } from '../../../../../test/support/renderSendFlow';
import type { PurchaseOutcome } from '../../services/PurchaseProvider';

async function openPaywall(outcome: PurchaseOutcome = 'purchased') {
  const app = await renderSendFlow({ initialUrl: '/settings' });
  await updateConditions(app.phone.storeConditions, { outcome });
  await app.pressButton('See plans or restore');
  return app;
}

describe('PaywallScreen', () => {
  it('buys the selected plan', async () => {
    const app = await openPaywall();

    await app.selectOption('Lifetime');
    await app.pressButton('Buy for $19.99');
    await app.pressButton('Done');

    expect(screen.getByText('Lifetime plan')).toBeVisible();
  });

  it.each([
    ['pending', /waiting for approval/],
    ['failed', /didn’t go through/],
  ] as const)('explains a %s purchase', async (outcome, expectedText) => {
    const app = await openPaywall(outcome);

    await app.pressButton('Subscribe for $9.99 a year');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  it('tells a screen reader that a purchase failed', async () => {
    const app = await openPaywall('failed');
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await app.pressButton('Subscribe for $9.99 a year');

    expect(announce).toHaveBeenCalledWith(expect.stringMatching(/didn’t go through/));
  });

  it('shows no error when the user cancels', async () => {
    const app = await openPaywall('cancelled');

    await app.pressButton('Subscribe for $9.99 a year');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('succeeds when a pending purchase is approved', async () => {
    const app = await openPaywall('pending');
    await app.pressButton('Subscribe for $9.99 a year');

    await updateConditions(app.phone.storeConditions, {
      ownedPlans: [{ plan: 'yearly', expiresAt: null }],
    });

    expect(screen.getByRole('heading', { name: 'You’re all set' })).toBeVisible();
  });

  it('loads the prices on a retry after the store was unreachable', async () => {
    const app = await openPaywall('storeUnreachable');
    await updateConditions(app.phone.storeConditions, { outcome: 'purchased' });

    await app.pressButton('Try again');

    expect(screen.getByText('$1.99')).toBeVisible();
  });

  it('says when there is nothing to restore', async () => {
    const app = await openPaywall();

    await app.pressButton('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(/no active plan to restore/);
  });

  it.each([
    ['Terms', 'Renewal and cancellation'],
    ['Privacy', 'Deleting your data'],
  ])('opens the %s page', async (linkName, expectedHeading) => {
    const app = await openPaywall();

    await app.pressControl('link', linkName);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });
});
