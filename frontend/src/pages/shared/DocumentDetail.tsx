import { useTranslation } from '@rentlark/app-core'
import { useDocument, useDocumentDetail, useDocumentReview } from '@rentlark/app-core/documents'
import type { ClientDocument } from '@rentlark/contract'
import type { ReactNode } from 'react'
import {
  Columns,
  DetailList,
  EmptyState,
  FormView,
  ImageGallery,
  NoticeView,
  Page,
  QueryView,
  Section,
} from '@/components'

interface DocumentProps {
  document: ClientDocument
}

const ReviewSection = ({ document }: DocumentProps): ReactNode => {
  const { form, rejectAction, skipActions } = useDocumentReview(document)
  return (
    <Section title={form.title} description={form.description} actions={skipActions}>
      <FormView form={form} secondaryActions={[rejectAction]} />
    </Section>
  )
}

const DocumentView = ({ document }: DocumentProps): ReactNode => {
  const { t } = useTranslation()
  const { title, badges, actions, menuActions, notice, rows, profileRows, canReview } = useDocumentDetail(document)
  const aside = (
    <>
      {profileRows && (
        <Section title={t('common.client')}>
          <DetailList rows={profileRows} />
        </Section>
      )}
      {canReview ? (
        <ReviewSection document={document} />
      ) : (
        <Section title={t('documents.document')}>
          <DetailList rows={rows} />
        </Section>
      )}
    </>
  )

  return (
    <Page
      title={title}
      subtitle={profileRows && document.clientName}
      badges={badges}
      actions={actions}
      menuActions={menuActions}
      backRoute={{ name: 'documents' }}
    >
      <NoticeView notice={notice} />
      <Columns aside={aside}>
        <Section title={t('documents.images')}>
          <ImageGallery imageKeys={document.imageKeys} label={title} size="large" />
          {document.imageKeys.length === 0 && <EmptyState icon="gallery" hint={t('documents.noImages')} />}
        </Section>
      </Columns>
    </Page>
  )
}

const DocumentDetail = (): ReactNode => (
  <QueryView query={useDocument()}>{(document) => <DocumentView document={document} />}</QueryView>
)

export default DocumentDetail
