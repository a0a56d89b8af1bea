import { renderHtmlPage } from '@rentlark/backend/pages/html-page'
import { createAmountFormatter } from '@rentlark/domain'
import escapeHtml from 'escape-html'
import type { FakeCheckout } from '../payment-gateway/in-memory-card-processor'

const STYLES = `
.amount { margin: 0 0 20px; color: inherit; font-size: 40px; font-weight: 600; line-height: 1.1; font-variant-numeric: tabular-nums }
.test-card { display: grid; grid-template-columns: 1fr auto; align-content: space-between; height: 168px; margin-bottom: 20px; padding: 20px; border-radius: 12px; background: linear-gradient(135deg, #312e81, #4f46e5); color: #fff; font-size: 14px }
.test-card strong { grid-column: 1 / -1; font: 500 20px ui-monospace, monospace; white-space: nowrap }
.test-card span:nth-of-type(even) { text-align: end }
.secondary-actions { display: grid; grid-template-columns: 1fr 1fr; gap: 8px }
.hint { margin: 20px 0 0; font-size: 14px }`

const PAYMENT_FORM = `<div class="test-card" role="img" aria-label="Test card ending in 4242">
<span>Test card</span><span>No real charge</span><strong>•••• •••• •••• 4242</strong><span>Any cardholder</span><span>12/99</span>
</div>
<form method="post">
<button class="button primary" name="action" value="pay">Pay now</button>
<div class="secondary-actions">
<button class="button" name="action" value="decline">Decline</button>
<button class="button" name="action" value="cancel">Cancel</button>
</div>
</form>
<p class="hint">This stand-in for your card processor runs only in development. With Pay now, an amount that ends in 02 is declined, 03 is cancelled, and 04 succeeds after a delay.</p>`

const RESULT_TEXTS = {
  succeeded: 'This payment is complete.',
  declined: 'This payment was declined.',
  cancelled: 'This payment was cancelled.',
}

const renderPage = (title: string, bodyHtml: string): string =>
  renderHtmlPage({ language: 'en', siteName: 'Test checkout', title, bodyHtml, extraStyles: STYLES })

export const renderCheckoutPage = ({ amount, currency, description, returnUrl, status }: FakeCheckout): string =>
  renderPage(
    'Pay by card',
    `<p>${escapeHtml(description)}</p>
<p class="amount">${escapeHtml(createAmountFormatter(currency, 'en')(amount))}</p>
${
  status === 'pending'
    ? PAYMENT_FORM
    : `<p class="highlight">${RESULT_TEXTS[status]}</p><a class="button primary" href="${escapeHtml(returnUrl)}">Return to Rentlark</a>`
}`,
  )

export const renderUnknownCheckoutPage = (): string =>
  renderPage('This checkout has expired', '<p>Return to Rentlark and start the payment again.</p>')
