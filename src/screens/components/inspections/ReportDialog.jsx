import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { describeError } from '../../../api/describeError'
import { useShareDownload } from '../../../api/downloads'
import { useSite } from '../../../api/sites'
import { useIsOnline } from '../../../api/useConnection'
import { ConfirmDialog, Notice, RadioRow, Text } from '../../../ui'

const REPORT_LANGUAGES = ['ko', 'en']
// A file name holds 255 bytes, and a decomposed Korean syllable takes up to nine.
const MAX_FILE_SITE_NAME_LENGTH = 20

/**
 * Shares the PDF of the record `inspectionId`, or without one of the month `period`.
 *
 * This must not be a Sheet: iOS can't dismiss a native modal while the share sheet is above it, so
 * the modal would block an alarm that a notification opens.
 */
export function ReportDialog({ siteId, inspectionId, period, unsentCount = 0, onClose, ...dialogProps }) {
  const { t, i18n } = useTranslation()
  const site = useSite(siteId)
  const isOnline = useIsOnline()
  const download = useShareDownload()
  const [language, setLanguage] = useState(i18n.language)

  function handleClose() {
    download.reset()
    onClose()
  }

  function handleShare() {
    const siteName = Array.from(site?.name ?? '')
      .slice(0, MAX_FILE_SITE_NAME_LENGTH)
      .join('')
    const request = inspectionId
      ? { path: `/inspections/${inspectionId}/report`, query: { language } }
      : { path: '/inspections/report', query: { siteId, month: period, language } }
    const fileName = t('inspections.report.fileName', { lng: language, site: siteName, period })
    download.mutate({ ...request, fileName, mimeType: 'application/pdf' }, { onSuccess: handleClose })
  }

  return (
    <ConfirmDialog
      title={t('inspections.report.title')}
      error={download.error && describeError(t, download.error)}
      confirmLabel={t('common.share')}
      isBusy={download.isPending}
      onConfirm={handleShare}
      onCancel={handleClose}
      {...dialogProps}
    >
      {!isOnline && !download.error && (
        <Notice tone="neutral" icon="cloud-off-outline" message={t('inspections.report.offline')} />
      )}
      {unsentCount > 0 && <Notice message={t('inspections.report.unsent', { count: unsentCount })} />}
      {REPORT_LANGUAGES.map((option) => (
        <RadioRow
          key={option}
          isOutlined
          title={t(`inspections.report.languages.${option}`)}
          isSelected={option === language}
          onPress={() => setLanguage(option)}
        />
      ))}
      <Text variant="secondary" color="onSurfaceVariant">
        {t('inspections.report.disclaimer')}
      </Text>
    </ConfirmDialog>
  )
}
