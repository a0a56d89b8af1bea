import type { Language } from '@rentlark/lang'
import escapeHtml from 'escape-html'

const STYLES = `
:root { color-scheme: light dark; --page: #fafafa; --panel: #fff; --hover: #f3f4f4; --border: #e2e4e4; --outline: #868b8b; --text: #1a1a1a; --secondary: #5a6060; --accent: #0f766e }
@media (prefers-color-scheme: dark) {
  :root { --page: #111313; --panel: #1c1f1f; --hover: #262a2a; --border: #343939; --outline: #7d8585; --text: #f1f3f3; --secondary: #a9b1b1; --accent: #5ed3c5 }
}
* { box-sizing: border-box }
body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.5 system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif; overflow-wrap: anywhere }
header { display: flex; gap: 8px; align-items: center; min-height: 56px; padding: 0 24px; background: #1a1a1a; color: #fff; font-size: 18px; font-weight: 600 }
main { width: min(480px, 100% - 32px); margin: clamp(16px, 6vh, 64px) auto; padding: 24px; border: 1px solid var(--border); border-radius: 8px; background: var(--panel) }
h1 { margin: 0 0 8px; font-size: 22px; font-weight: 600; line-height: 1.3 }
p { margin: 0 0 16px; color: var(--secondary) }
.highlight { padding: 12px 16px; border-radius: 8px; background: var(--hover); color: var(--text); font-weight: 600 }
.button { display: block; width: 100%; margin-top: 8px; padding: 11px 16px; border: 1px solid var(--outline); border-radius: 8px; background: none; color: inherit; font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer }
.button.primary { border-color: var(--text); background: var(--text); color: var(--panel) }
.button:active { opacity: 0.8 }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px }`

interface HtmlPage {
  language: Language
  /** Plain text in the header bar. */
  siteName: string
  /** Plain text. */
  title: string
  bodyHtml: string
  iconUrl?: string
  extraStyles?: string
}

/** Returns a self-contained page in Rentlark's look, for the steps that happen outside both apps. */
export const renderHtmlPage = ({
  language,
  siteName,
  title,
  bodyHtml,
  iconUrl,
  extraStyles = '',
}: HtmlPage): string => `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<link rel="icon" href="${iconUrl ?? 'data:,'}">
<style>${STYLES}${extraStyles}</style>
</head>
<body>
<header>${iconUrl ? `<img src="${iconUrl}" alt="" width="32" height="32">` : ''}${escapeHtml(siteName)}</header>
<main>
<h1>${escapeHtml(title)}</h1>
${bodyHtml}
</main>
</body>
</html>`
