import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { useIsOnline } from '../../../api/useConnection'
import { inspectionQueued, selectDrafts } from '../../../store/inspections'
import { useStyles } from '../../../styles'
import { extractContent } from '../../../tools/inspections'
import { useDateFormat } from '../../../tools/useDateFormat'
import { Button, Text } from '../../../ui'
import { ReportDialog } from '../../components/inspections/ReportDialog'

export function RecordActions({ record, isAuthor }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const isOnline = useIsOnline()
  const { formatLongDate } = useDateFormat()
  const draft = useSelector((state) => selectDrafts(state)[record.id])
  const [isReportVisible, setIsReportVisible] = useState(false)
  const isSent = record.syncState === 'sent'
  const isEditDisabled = isSent && !isOnline

  function handleEdit() {
    navigation.navigate('InspectionForm', draft ?? { content: extractContent(record), isNew: false })
  }

  return (
    <>
      {isAuthor && isEditDisabled && (
        <Text variant="secondary" color="onSurfaceVariant" isCentered>
          {t('inspections.form.offlineEdit')}
        </Text>
      )}
      <View style={styles.buttons}>
        {record.refusal && (
          <Button
            variant="tonal"
            label={t('inspections.sync.resend')}
            onPress={() => dispatch(inspectionQueued(extractContent(record)))}
            style={styles.button}
          />
        )}
        {isAuthor && (
          <Button
            variant={isSent ? 'tonal' : 'primary'}
            icon="pencil-outline"
            label={t('common.edit')}
            disabled={isEditDisabled}
            onPress={handleEdit}
            style={styles.button}
          />
        )}
        {isSent && (
          <Button
            icon="share-variant-outline"
            label={t('inspections.report.share')}
            onPress={() => setIsReportVisible(true)}
            style={styles.button}
          />
        )}
      </View>
      <ReportDialog
        isVisible={isReportVisible}
        siteId={record.siteId}
        inspectionId={record.id}
        period={record.date}
        message={formatLongDate(record.date)}
        onClose={() => setIsReportVisible(false)}
      />
    </>
  )
}

const createStyles = ({ spacing }) => ({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 }
})
