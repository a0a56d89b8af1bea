import { dateSchema, type Eligibility, type MembershipDetail } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import * as z from 'zod'
import {
  compact,
  defineForm,
  useApi,
  useBusiness,
  useNavigation,
  useRuntime,
  useTranslation,
  type Action,
  type AnyFormDefinition,
  type FieldSpec,
  type LocalImage,
  type Notice,
} from '../..'
import { UPLOAD_SCHEMAS, useQueuedUploads, useSubmitUpload } from '../uploads'
import { useDocumentPresenter } from './use-document-presenter'
import { useEligibilityNotice } from './use-eligibility-notice'

// The manager sees the original, so a photo is optional.
const checkedDocumentSchema = UPLOAD_SCHEMAS.document.extend({
  images: z.array(z.custom<LocalImage>()).max(LIMITS.documentImageCount),
})
const documentsSchema = z.object({ documents: z.array(checkedDocumentSchema) })

const listTypesToCheck = ({ missingDocuments }: Eligibility): string[] =>
  missingDocuments.filter(({ state }) => state !== 'pending').map(({ type }) => type)

/** Returns a function that approves a client at the counter, after asking about the documents that they lack. */
export const useCounterApproval = (): ((client: MembershipDetail) => Promise<void>) => {
  const { t } = useTranslation()
  const { today } = useBusiness().business
  const { dialogs, platform } = useRuntime()
  const { getTypeName } = useDocumentPresenter()
  const api = useApi()
  const submitUpload = useSubmitUpload('document', null)

  const approveOnboarding = async ({ id, onboarding }: MembershipDetail): Promise<void> => {
    if (onboarding !== 'approved') {
      await api.approveOnboarding({ membershipId: id })
    }
  }
  const listFields = (type: string, index: number): [string, FieldSpec][] => [
    [
      `documents.${index}.expiry`,
      { type: 'date', label: t('orders.walkIn.expiry', { type: getTypeName(type) }), hint: t('documents.expiryHint') },
    ],
    [
      `documents.${index}.images`,
      {
        type: 'images',
        label: t('common.labeledValue', { label: t('documents.images'), value: getTypeName(type) }),
        maxCount: LIMITS.documentImageCount,
        isOptional: true,
      },
    ],
  ]
  const defineDocumentsForm = (client: MembershipDetail, types: string[]): AnyFormDefinition =>
    defineForm({
      title: t('orders.walkIn.documentsTitle', { name: client.name }),
      description: t('orders.walkIn.documentsDescription'),
      submitLabel: t('orders.walkIn.approve'),
      schema: documentsSchema,
      initialValues: {
        documents: types.map((type) => ({
          clientId: client.id,
          type,
          approve: true,
          expiry: '',
          images: [] as LocalImage[],
        })),
      },
      fields: Object.fromEntries(types.flatMap(listFields)),
      validate: ({ documents }) =>
        Object.fromEntries(
          documents.map(({ expiry }, index) => [
            `documents.${index}.expiry`,
            dateSchema.safeParse(expiry).success && expiry < today && t('orders.walkIn.expired'),
          ]),
        ),
      submit: async ({ documents }) => {
        await approveOnboarding(client)
        for (const document of documents) {
          await submitUpload(document, getTypeName(document.type))
        }
      },
    })

  return async (client) => {
    const types = listTypesToCheck(client.eligibility)
    if (types.length > 0) {
      await dialogs.openForm(defineDocumentsForm(client, types))
    } else {
      await approveOnboarding(client)
      platform.showToast({ tone: 'success', message: t('orders.walkIn.approved') })
    }
  }
}

/** Says why a client cannot book, and lets a manager approve them without leaving the screen. */
export const useApprovalNotice = (eligibility: Eligibility | null | undefined, clientId: string): Notice | null => {
  const { t } = useTranslation()
  const { isManager } = useBusiness()
  const { params } = useNavigation()
  const api = useApi()
  const approveClient = useCounterApproval()
  const notice = useEligibilityNotice(eligibility, clientId)
  const isUploading = useQueuedUploads('document').some(({ body, failure }) => body.clientId === clientId && !failure)
  if (!isManager || !notice || !eligibility) {
    return notice
  }
  if (isUploading) {
    return { tone: 'info', title: t('orders.walkIn.uploading'), lines: [t('orders.walkIn.uploadingHint')] }
  }

  const hasTypesToCheck = listTypesToCheck(eligibility).length > 0
  // The client's own screen has an Approve button.
  const needsApprovalButton = !eligibility.isOnboardingApproved && params.clientId !== clientId
  const actions = compact<Action>([
    (hasTypesToCheck || needsApprovalButton) && {
      label: t(hasTypesToCheck ? 'orders.walkIn.verify' : 'orders.walkIn.approve'),
      perform: async () => approveClient(await api.getMembership({ membershipId: clientId })),
    },
    ...(notice.actions ?? []).filter(({ route }) => route?.name !== 'newDocument'),
    eligibility.missingDocuments.some(({ state }) => state === 'missing') && {
      label: t('orders.walkIn.changeRequirements'),
      route: { name: 'businessSettings', query: { section: 'addon' } },
    },
  ])
  return { ...notice, actions }
}
