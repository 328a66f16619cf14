import { formatGeorgiaDateTime } from '@travel-safety/domain/text/format';
import { html } from 'ghtml';
import type { SandboxPurchase } from './purchase-table';

const ACTION_LABELS = { approve: 'Approve payment', cancel: 'Cancel renewal', refund: 'Refund' };

function listActions({ state, productId, cancelledAtMs }: SandboxPurchase): (keyof typeof ACTION_LABELS)[] {
  if (state === 'refunded') return [];
  if (state === 'pending') return ['approve'];
  return productId === 'monthly' && cancelledAtMs === undefined ? ['cancel', 'refund'] : ['refund'];
}

function renderPurchase(purchase: SandboxPurchase): string {
  const buttons = listActions(purchase).map(
    (action) => html`<p><button name="action" value="${action}">${ACTION_LABELS[action]}</button></p>`,
  );
  return html`<section>
    <h2>${purchase.productId}: ${purchase.state}</h2>
    <p class="muted">${formatGeorgiaDateTime(new Date(purchase.purchasedAtMs), 'en')}</p>
    <form method="post"><input type="hidden" name="token" value="${purchase.token}" />!${buttons}</form>
  </section>`;
}

export function renderAccountPage(account: string, purchases: SandboxPurchase[]): string {
  return html`<h1>Sandbox store</h1>
    <p class="muted">Account: ${account}. Purchases: ${purchases.length}. No money was charged.</p>
    !${purchases.map(renderPurchase)}`;
}
