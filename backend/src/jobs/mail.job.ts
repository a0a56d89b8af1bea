import type { Context } from '../context'
import type { MailMessage } from '../mail/message'

export const sendMail = async ({ mailer, now }: Context, message: MailMessage): Promise<void> => {
  if (now < (message.expiresAt ?? Infinity)) {
    await mailer.sendMail(message)
  }
}
