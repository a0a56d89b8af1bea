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
  ActionBar,
  Caption,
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

const DocumentContent = ({ document, detail, children }: DocumentProps & { children: ReactNode }): ReactNode => {
  const { t } = useTranslation()
  // Several large images would push the expiry out of sight, while Approve stays on the screen.
  const imageSize = detail.canReview && document.imageKeys.length > 1 ? 'small' : 'large'
  return (
    <>
      <NoticeView notice={detail.notice} />
      <ImageGallery imageKeys={document.imageKeys} label={detail.title} size={imageSize} />
      {document.imageKeys.length === 0 && <EmptyState icon="gallery" hint={t('documents.noImages')} />}
      {children}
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
      <DocumentContent document={document} detail={detail}>
        <FormFields fields={form.fields} />
      </DocumentContent>
      <Caption isCentered>{form.description}</Caption>
      <ActionBar actions={skipActions} />
    </Screen>
  )
}

const DocumentView = ({ document }: { document: ClientDocument }): ReactNode => {
  const { t } = useTranslation()
  const detail = useDocumentDetail(document)
  return detail.canReview ? (
    <ReviewView document={document} detail={detail} />
  ) : (
    <Screen title={detail.title} badges={detail.badges} actions={detail.actions} menuActions={detail.menuActions}>
      <DocumentContent document={document} detail={detail}>
        <Section title={t('documents.document')}>
          <DetailList rows={detail.rows} />
        </Section>
      </DocumentContent>
    </Screen>
  )
}

export const DocumentScreen = (): ReactNode => (
  <QueryView query={useDocument()}>{(document) => <DocumentView key={document.id} document={document} />}</QueryView>
)
