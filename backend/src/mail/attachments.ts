import type { AppNotification, NotificationType } from '@rentlark/contract'
import type { Language } from '@rentlark/lang'
import type { BusinessContext } from '../context'
import type { PdfFile } from '../pdf'

type RenderAttachment = (
  context: BusinessContext,
  notification: Pick<AppNotification, 'recordId' | 'params'>,
  language: Language,
) => Promise<PdfFile | null>

/** The file that the mail of a notification carries. The mail job renders it, so no file passes through the queue. */
export const ATTACHMENT_RENDERERS: Partial<Record<NotificationType, RenderAttachment>> = {}
