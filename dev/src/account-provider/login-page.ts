import { renderHtmlPage } from '@rentlark/backend/pages/html-page'
import escapeHtml from 'escape-html'

export const PROVIDER_NAME = 'Test accounts'

export interface TestLogin {
  email: string
  name: string
  /** What the account shows, such as "Manager of Harbour Hire". */
  description: string
}

const STYLES = `
h2 { margin: 24px 0 8px; font-size: 16px; font-weight: 600 }
small { display: block; color: var(--secondary); font-size: 14px; font-weight: 400 }
.login { display: flex; gap: 12px; align-items: center; padding: 10px 12px; border-color: var(--border); text-align: start }
.login:hover { background: var(--hover) }
.initial { flex: none; width: 40px; border-radius: 50%; background: #d3f1ec; color: #0b5d57; line-height: 40px; text-align: center }
label { display: block; margin-bottom: 12px; font-size: 14px; font-weight: 500 }
input { width: 100%; min-height: 44px; margin-top: 4px; padding: 0 12px; border: 1px solid var(--outline); border-radius: 8px; background: none; color: inherit; font: inherit; font-size: 16px; font-weight: 400 }
.checkbox { display: flex; gap: 12px; align-items: center }
.checkbox input { width: 20px; margin: 0; accent-color: var(--accent) }
summary { padding: 12px 0; color: var(--accent); font-size: 14px; cursor: pointer }`

const renderPage = (title: string, bodyHtml: string): string =>
  renderHtmlPage({ language: 'en', siteName: PROVIDER_NAME, title, bodyHtml, extraStyles: STYLES })

const renderLogin = ({ email, name, description }: TestLogin): string => `<form method="post">
<input type="hidden" name="name" value="${escapeHtml(name)}">
<button class="button login" name="email" value="${escapeHtml(email)}">
<span class="initial" aria-hidden="true">${escapeHtml([...name][0] ?? '')}</span>
<span>${escapeHtml(name)} <small>${escapeHtml(description)}</small> <small>${escapeHtml(email)}</small></span>
</button>
</form>`

export const renderLoginPage = (logins: readonly TestLogin[]): string =>
  renderPage(
    'Choose an account',
    `<p>This stand-in for your account provider runs only in development, and asks for no password.</p>
${logins.map(renderLogin).join('\n')}
<h2>Use a new account</h2>
<form method="post">
<label>Name <input name="name" autocomplete="name"></label>
<label>Email <input name="email" type="email" autocomplete="email" required></label>
<label class="checkbox"><input type="checkbox" name="isUnverified" value="true"> Report the address as unverified</label>
<details>
<summary>Simulate a changed address</summary>
<label>Subject <small>Enter the account's first address to sign in as the same identity.</small><input name="subject"></label>
</details>
<button class="button primary">Sign in</button>
</form>
<form method="post"><button class="button" name="isCancelled" value="true">Cancel</button></form>`,
  )

export const renderErrorPage = (description: string): string =>
  renderPage(
    'Sign-in failed',
    `<p>Return to Rentlark and start again.</p><p class="highlight">${escapeHtml(description)}</p>`,
  )
