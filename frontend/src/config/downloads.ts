import type { DownloadHandler } from '@rentlark/app-core'

/** The browser requests the file itself, with the session cookie. It shows a PDF in a new tab, and saves other files. */
export const browserDownloads: DownloadHandler = {
  openDownload: async ({ url, mediaType }) => {
    const link = document.createElement('a')
    Object.assign(link, { href: url }, mediaType === 'application/pdf' ? { target: '_blank' } : { download: '' })
    link.click()
  },
}
