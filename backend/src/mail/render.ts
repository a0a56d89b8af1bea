import escapeHtml from 'escape-html'
import type { MailMessage } from './message'

const LEFT_TO_RIGHT_MARK = '\u200E'

/** Keeps the right-to-left name of "name · 3 Mar" from capturing the number, which would then show on its left. */
const isolateFields = (text: string): string =>
  /[\p{Script=Arabic}\p{Script=Hebrew}]/u.test(text) && text.includes(' · ')
    ? LEFT_TO_RIGHT_MARK + text.replaceAll(' · ', `${LEFT_TO_RIGHT_MARK} · `)
    : text

export const renderText = ({ paragraphs, code, link, footer }: MailMessage): string =>
  [...paragraphs.map(isolateFields), code, link && `${link.label}\n${link.url}`, footer].filter(Boolean).join('\n\n')

const renderParagraph = (text: string | undefined, style = ''): string =>
  text ? `<p style="margin:0 0 16px;${style}">${escapeHtml(text).replaceAll('\n', '<br>')}</p>` : ''

const renderLink = (link: MailMessage['link']): string =>
  link
    ? `<p style="margin:24px 0"><a href="${escapeHtml(link.url)}" style="display:inline-block;padding:12px 20px;border-radius:8px;background:#1a1a1a;color:#ffffff;font-weight:600;text-decoration:none">${escapeHtml(link.label)}</a></p>`
    : ''

export const renderHtml = ({
  language,
  subject,
  sender,
  paragraphs,
  code,
  link,
  footer,
}: MailMessage): string => `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;padding:24px 12px;background:#fafafa;color:#1a1a1a;font:16px/1.5 system-ui,-apple-system,'Segoe UI',Roboto,sans-serif">
<div style="max-width:560px;margin:0 auto;border:1px solid #e2e4e4;border-radius:8px;overflow:hidden;background:#ffffff;overflow-wrap:anywhere">
<div style="padding:16px 24px;background:#1a1a1a;color:#ffffff;font-weight:600">${escapeHtml(sender?.name ?? 'Rentlark')}</div>
<div style="padding:24px 24px 8px">
<h1 style="margin:0 0 16px;font-size:20px">${escapeHtml(subject)}</h1>
${paragraphs.map((text) => renderParagraph(isolateFields(text))).join('\n')}
${renderParagraph(code, 'font:600 28px ui-monospace,Menlo,Consolas,monospace;letter-spacing:4px;color:#0f766e')}
${renderLink(link)}
${renderParagraph(footer, 'font-size:14px;color:#5a6060')}
</div>
</div>
</body>
</html>`
