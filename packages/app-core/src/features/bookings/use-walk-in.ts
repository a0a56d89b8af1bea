import { dateSchema, type Eligibility, type MembershipDetail } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import * as z from 'zod'
import {
  compact,
  defineForm,
  useApi,
  useBusiness,
  useRuntime,
  useTranslation,
  type Action,
  type AnyFormDefinition,
  type FieldSpec,
  type LocalImage,
  type Notice,
} from '../..'
import { useClientFields } from '../clients'
import { useDocumentPresenter, useEligibilityNotice } from '../documents'
import { UPLOAD_SCHEMAS, useQueuedUploads, useSubmitUpload } from '../uploads'

const documentsSchema = z.object({ documents: z.array(UPLOAD_SCHEMAS.document) })

const listTypesToPhotograph = ({ missingDocuments }: Eligibility): string[] =>
  missingDocuments.filter(({ state }) => state !== 'pending').map(({ type }) => type)

/** Returns a function that approves a client at the counter, after asking for photos of the documents that they lack. */
const useCounterApproval = (): ((client: MembershipDetail) => Promise<void>) => {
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
    [`documents.${index}.images`, { type: 'images', label: getTypeName(type), maxCount: LIMITS.documentImageCount }],
    [
      `documents.${index}.expiry`,
      { type: 'date', label: t('orders.walkIn.expiry', { type: getTypeName(type) }), hint: t('documents.expiryHint') },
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
    const types = listTypesToPhotograph(client.eligibility)
    if (types.length > 0) {
      await dialogs.openForm(defineDocumentsForm(client, types))
    } else {
      await approveOnboarding(client)
      platform.showToast({ tone: 'success', message: t('orders.walkIn.approved') })
    }
  }
}

/**
 * Adds and approves a client in dialogs over the booking form, which keeps its values. `notice` says why the chosen
 * client cannot book, and offers a manager the same dialogs.
 */
export const useWalkIn = (
  clientId: string,
  eligibility: Eligibility | null | undefined,
  selectClient: (clientId: string) => void,
): { addAction: Action; notice: Notice | null } => {
  const { t } = useTranslation()
  const { business, isManager } = useBusiness()
  const { dialogs } = useRuntime()
  const api = useApi()
  const clientFields = useClientFields(null)
  const approveClient = useCounterApproval()
  const notice = useEligibilityNotice(eligibility, clientId)
  const isUploading = useQueuedUploads('document').some(({ body, failure }) => body.clientId === clientId && !failure)
  const needsDocuments = business.requiredDocTypes.length > 0

  const addClient = async (): Promise<void> => {
    let client: MembershipDetail | undefined
    await dialogs.openForm(
      defineForm({
        ...clientFields,
        title: t('orders.walkIn.add'),
        description: t(needsDocuments ? 'orders.walkIn.documentsNext' : 'clients.addDescription'),
        submitLabel: t(needsDocuments ? 'common.continue' : 'orders.walkIn.addAndApprove'),
        submit: async (body) => (client = await api.createMembership({ body })),
      }),
    )
    if (client) {
      selectClient(client.id)
      await approveClient(client)
    }
  }
  const addAction: Action = { label: t('orders.walkIn.add'), icon: 'invite', perform: addClient }

  if (!isManager || !notice || !eligibility) {
    return { addAction, notice }
  }
  if (isUploading) {
    const lines = [t('orders.walkIn.uploadingHint')]
    return { addAction, notice: { tone: 'info', title: t('orders.walkIn.uploading'), lines } }
  }
  const hasMissingPhotos = listTypesToPhotograph(eligibility).length > 0
  const actions = compact<Action>([
    (hasMissingPhotos || !eligibility.isOnboardingApproved) && {
      label: t(hasMissingPhotos ? 'orders.walkIn.verify' : 'orders.walkIn.approve'),
      perform: async () => approveClient(await api.getMembership({ membershipId: clientId })),
    },
    ...(notice.actions ?? []).filter(({ route }) => route?.name !== 'newDocument'),
  ])
  return { addAction, notice: { ...notice, actions } }
}
