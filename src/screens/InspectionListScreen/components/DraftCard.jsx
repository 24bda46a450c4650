import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { draftRemoved } from '../../../store/inspections'
import { useStyles } from '../../../styles'
import { joinParts } from '../../../tools/text'
import { useDateFormat } from '../../../tools/useDateFormat'
import { Card, ConfirmDialog, IconButton, IconTile, ListRow } from '../../../ui'

export function DraftCard({ draft }) {
  const { id, date, items } = draft.content
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const { formatShortDate } = useDateFormat()
  const [isDialogVisible, setIsDialogVisible] = useState(false)
  const progress = { checkedCount: items.filter((item) => item.result).length, itemCount: items.length }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="pencil" tone="primary" size={48} />}
        title={t(draft.isNew ? 'inspections.list.draft' : 'inspections.list.unsavedEdit')}
        titleColor="primary"
        subtitle={joinParts(formatShortDate(date), t('inspections.form.checkedCount', progress))}
        trailing={null}
        onPress={() => navigation.navigate('InspectionForm', draft)}
        style={styles.row}
      />
      <IconButton
        icon="trash-can-outline"
        color="onSurfaceVariant"
        label={t('inspections.list.discardDraft')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        onConfirm={() => dispatch(draftRemoved(id))}
        onCancel={() => setIsDialogVisible(false)}
      />
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.sm },
  row: { flex: 1, paddingRight: 0 }
})
