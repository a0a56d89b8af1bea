import { useTranslation } from '@rentlark/app-core'
import {
  useDocument,
  useDocumentDetail,
  useDocumentReview,
  type DocumentDetailModel,
} from '@rentlark/app-core/documents'
import type { ClientDocument } from '@rentlark/contract'
import type { ReactNode } from 'react'
import {
  DetailList,
  EmptyState,
  FormFields,
  FormFooter,
  ImageGallery,
  NoticeView,
  QueryView,
  Screen,
  Section,
} from '../../components'

interface DocumentProps {
  document: ClientDocument
  detail: DocumentDetailModel
}

const DocumentContent = ({ document, detail }: DocumentProps): ReactNode => {
  const { t } = useTranslation()
  return (
    <>
      <NoticeView notice={detail.notice} />
      <ImageGallery imageKeys={document.imageKeys} label={detail.title} size="large" />
      {document.imageKeys.length === 0 && <EmptyState icon="gallery" hint={t('documents.imagesDeleted')} />}
      {detail.profileRows && (
        <Section title={t('common.client')}>
          <DetailList rows={detail.profileRows} />
        </Section>
      )}
    </>
  )
}

const ReviewView = ({ document, detail }: DocumentProps): ReactNode => {
  const { form, rejectAction, skipActions } = useDocumentReview(document)
  return (
    <Screen
      title={detail.title}
      subtitle={document.clientName}
      badges={detail.badges}
      layout="form"
      footer={<FormFooter form={form} secondaryActions={[rejectAction]} />}
    >
      <DocumentContent document={document} detail={detail} />
      <Section title={form.title} description={form.description} actions={skipActions}>
        <FormFields fields={form.fields} />
      </Section>
    </Screen>
  )
}

const DocumentView = ({ document }: { document: ClientDocument }): ReactNode => {
  const { t } = useTranslation()
  const detail = useDocumentDetail(document)
  return detail.canReview ? (
    <ReviewView document={document} detail={detail} />
  ) : (
    <Screen title={detail.title} badges={detail.badges} actions={detail.actions}>
      <DocumentContent document={document} detail={detail} />
      <Section title={t('documents.document')}>
        <DetailList rows={detail.rows} />
      </Section>
    </Screen>
  )
}

export const DocumentScreen = (): ReactNode => (
  <QueryView query={useDocument()}>{(document) => <DocumentView key={document.id} document={document} />}</QueryView>
)
