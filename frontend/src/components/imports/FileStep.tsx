import UploadFileIcon from '@mui/icons-material/UploadFileOutlined'
import { Avatar, Box, Stack, Typography } from '@mui/material'
import { useOfflineReason, useTranslation } from '@rentlark/app-core'
import { useFileGuide, type ImportWizard } from '@rentlark/app-core/imports'
import { useState, type DragEvent, type ReactNode } from 'react'
import { ActionButton, Columns, Section, StatusChips } from '@/components'
import { FileButton } from './FileButton'

export const FileStep = ({ wizard: { resource, pendingFileName, checkFile } }: { wizard: ImportWizard }): ReactNode => {
  const { t } = useTranslation()
  const guide = useFileGuide(resource)
  const offlineReason = useOfflineReason()
  const [isDragging, setIsDragging] = useState(false)

  const handleDrag = (event: DragEvent): void => {
    event.preventDefault()
    setIsDragging(event.type === 'dragover')
    const [file] = event.dataTransfer.files
    if (event.type === 'drop' && file && !pendingFileName) {
      void checkFile(file)
    }
  }

  const aside = (
    <Section title={t('imports.file.guide')} description={guide.hint}>
      <Stack sx={{ gap: 1 }}>
        <Typography variant="h3">{t('imports.file.required')}</Typography>
        <StatusChips badges={guide.requiredColumns.map((label) => ({ label, tone: 'neutral' }))} />
      </Stack>
      <Stack sx={{ gap: 0.5 }}>
        <Typography variant="h3">{t('imports.file.optional')}</Typography>
        <Typography variant="body2" color="textSecondary">
          {guide.optionalColumns.join(t('common.separators.list'))}
        </Typography>
      </Stack>
      <ActionButton action={guide.templateAction} />
    </Section>
  )

  return (
    <Columns aside={aside}>
      <Stack
        onDragOver={handleDrag}
        onDragLeave={handleDrag}
        onDrop={handleDrag}
        sx={{
          alignItems: 'center',
          justifyContent: 'center',
          gap: 2,
          minHeight: { xs: 260, md: 400 },
          p: 3,
          textAlign: 'center',
          border: '1px dashed',
          borderRadius: 1,
          borderColor: isDragging ? 'secondary.main' : 'outline',
          bgcolor: isDragging ? 'background.variant' : 'background.paper',
        }}
      >
        <Avatar sx={{ width: 56, height: 56, bgcolor: 'background.variant', color: 'secondary.main' }}>
          <UploadFileIcon />
        </Avatar>
        <Box role="status">
          <Typography variant="h2" component="p">
            {pendingFileName ? t('imports.file.reading', { name: pendingFileName }) : t('imports.file.dropHint')}
          </Typography>
          <Typography variant="body2" color="textSecondary" sx={{ mt: 0.5 }}>
            {offlineReason ?? guide.limits}
          </Typography>
        </Box>
        <FileButton
          variant="contained"
          label={t('imports.file.choose')}
          loading={pendingFileName !== null}
          onSelect={checkFile}
        />
      </Stack>
    </Columns>
  )
}
