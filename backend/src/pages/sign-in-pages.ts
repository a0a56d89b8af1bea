import { ROUTE_PATHS } from '@rentlark/contract'
import type { Translator } from '@rentlark/lang'
import escapeHtml from 'escape-html'
import { renderHtmlPage } from './html-page'

const WEB_APP_ICON_PATH = '/favicon.svg'

const renderLink = (label: string, url: string, className: string): string =>
  `<a class="${className}" href="${escapeHtml(url)}">${escapeHtml(label)}</a>`

/** Asks the user before the browser hands a sign-in code to the phone app. */
export const renderConfirmationPage = (
  { language, t }: Translator,
  { email, confirmUrl, cancelUrl }: Record<'email' | 'confirmUrl' | 'cancelUrl', string>,
): string =>
  renderHtmlPage({
    language,
    siteName: t('common.appName'),
    iconUrl: WEB_APP_ICON_PATH,
    title: t('signInPages.confirmation.title'),
    bodyHtml: `<p>${escapeHtml(t('signInPages.confirmation.account'))}</p>
<p class="highlight">${escapeHtml(email)}</p>
<p>${escapeHtml(t('signInPages.confirmation.warning'))}</p>
${renderLink(t('signInPages.confirmation.confirm'), confirmUrl, 'button primary')}
${renderLink(t('common.cancel'), cancelUrl, 'button')}`,
  })

export const renderExpiredPage = ({ language, t }: Translator): string =>
  renderHtmlPage({
    language,
    siteName: t('common.appName'),
    iconUrl: WEB_APP_ICON_PATH,
    title: t('signInPages.expired.title'),
    bodyHtml: `<p>${escapeHtml(t('signInPages.expired.message'))}</p>
${renderLink(t('signInPages.expired.restart'), ROUTE_PATHS.signIn, 'button primary')}`,
  })
