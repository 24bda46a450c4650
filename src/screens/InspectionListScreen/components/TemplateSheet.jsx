import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { joinParts } from '../../../tools/text'
import { useDateFormat } from '../../../tools/useDateFormat'
import { ListRow, Sheet } from '../../../ui'
import { buildTemplateItems, TEMPLATES } from '../templates'

/** Calls `onSelect(items)` with the chosen checklist. Its items have no result. */
export function TemplateSheet({ lastRecord, onSelect, ...sheetProps }) {
  const { t } = useTranslation()
  const { formatShortDate } = useDateFormat()
  const formatItemCount = (items) => t('inspections.start.itemCount', { count: items.length })

  function renderTemplate(template) {
    const items = buildTemplateItems(t, template)
    return (
      <ListRow
        key={template.name}
        icon={template.icon}
        tone="primary"
        title={t(`inspections.templates.names.${template.name}`)}
        subtitle={joinParts(formatItemCount(items), t(`inspections.templates.hints.${template.name}`))}
        onPress={() => onSelect(items)}
        style={styles.row}
      />
    )
  }

  return (
    <Sheet title={t('inspections.new')} subtitle={t('inspections.start.subtitle')} {...sheetProps}>
      <View>
        {TEMPLATES.map(renderTemplate)}
        {lastRecord && (
          <ListRow
            icon="history"
            title={t('inspections.start.last')}
            subtitle={joinParts(formatItemCount(lastRecord.items), formatShortDate(lastRecord.date))}
            onPress={() => onSelect(lastRecord.items.map(({ label, section }) => ({ label, section })))}
            style={styles.row}
          />
        )}
        <ListRow
          icon="playlist-plus"
          title={t('inspections.start.blank')}
          subtitle={t('inspections.start.blankHint')}
          onPress={() => onSelect([{ label: '' }])}
          style={styles.row}
        />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 }
})
