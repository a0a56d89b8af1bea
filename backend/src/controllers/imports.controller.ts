import { listImportFields, type ImportOptions, type ImportResource } from '@rentlark/contract'
import { eq } from 'drizzle-orm'
import type { MemberContext } from '../context'
import { createCsvDownload } from '../export/csv'
import { createImportError } from '../import/files/sheet'
import type { ImportTask } from '../import/task'
import type { UploadedFile } from '../middlewares/uploads'
import { importProgress } from '../models/imports.model'
import type { Handler, StagedHandler } from '../routes/handler'

/** Alternatives to other columns, which a template omits. */
const ALTERNATIVE_FIELDS = ['clientEmail', 'itemCode', 'data']

const createTask = (
  { config, business, membership, apiKey, now, today }: MemberContext,
  resource: ImportResource,
  file: UploadedFile,
  options: ImportOptions = {},
): ImportTask => ({
  databaseUrl: config.databaseUrl,
  scope: { business, membership, apiKey, now, today },
  source: { resource, filePath: file.path, options },
})

export const previewImport: Handler<'previewImport'> = (context, { query, file }) =>
  context.workers.imports.runTask('checkFile', createTask(context, query.resource, file, query.options))

/** The worker commits the import together with its idempotency key, so the step that follows has nothing to write. */
export const createImportHandler =
  (resource: ImportResource): StagedHandler<'importItems' | 'importClients' | 'importBookings'> =>
  async (context, { query, file }, idempotentRequest) => {
    const { db, workers, membership } = context
    const task = createTask(context, resource, file, query.options)
    if (query.dryRun) {
      const preview = await workers.imports.runTask('checkFile', task)
      if (preview.issueCount > 0) {
        throw createImportError(preview.issues, preview.issueCount)
      }
      return async () => preview
    }
    const result = await workers.imports
      .runTask('importFile', { ...task, idempotentRequest })
      .finally(() => db.delete(importProgress).where(eq(importProgress.membershipId, membership.id)))
    return async () => result
  }

export const getImportProgress: Handler<'getImportProgress'> = async ({ db, membership }) => {
  const [progress] = await db.select().from(importProgress).where(eq(importProgress.membershipId, membership.id))
  return progress ?? { stage: 'idle', fraction: 0 }
}

export const getImportTemplate: Handler<'getImportTemplate'> = (context, { query: { resource } }) =>
  createCsvDownload(context, {
    getTitle: (t) => `${t(`navigation.${resource}`)} ${t('imports.template')}`,
    columns: listImportFields(resource, context.business.industryAddon).filter(
      ({ key, isImportOnly }) => !isImportOnly && !ALTERNATIVE_FIELDS.includes(key),
    ),
    loadPage: async () => ({ data: [], nextCursor: null }),
  })
