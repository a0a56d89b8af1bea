import type { ClientDocument, EndpointInput } from '@rentlark/contract'
import { uploadTestImage } from './test-images'
import type { TestMember } from './test-users'

type DocumentFields = Partial<EndpointInput<'createDocument', 'body'>>

/** Uploads a document with one image. The default is the member's own driving licence, with no expiry. */
export const createDocument = async (member: TestMember, fields: DocumentFields = {}): Promise<ClientDocument> =>
  member.createDocument({
    body: {
      clientId: member.membershipId,
      type: 'driving_licence',
      ...fields,
      imageKeys: fields.imageKeys ?? [await uploadTestImage(member)],
    },
  })

export const createApprovedDocument = async (
  manager: TestMember,
  fields: DocumentFields & { clientId: string },
): Promise<ClientDocument> =>
  manager.approveDocument({ documentId: (await createDocument(manager, fields)).id, body: {} })
