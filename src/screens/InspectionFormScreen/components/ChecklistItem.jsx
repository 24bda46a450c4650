import { memo, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { IconButton, Text, Touchable } from '../../../ui'
import { FormField } from '../../components/FormField'
import { MAX_ITEM_TEXT_LENGTH } from '../inspectionSchema'
import { useScrollOnError } from '../useScrollOnError'
import { ResultPicker } from './ResultPicker'

export const ChecklistItem = memo(function ChecklistItem({ control, index, onRemove, scrollToView }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const label = useController({ control, name: `items.${index}.label` })
  const result = useController({ control, name: `items.${index}.result` })
  const viewRef = useScrollOnError(result.field, scrollToView)
  const [wasLabelEmpty] = useState(label.field.value === '')
  const [isRenaming, setIsRenaming] = useState(false)
  const numberedLabel = t('inspections.form.itemLabel', { number: index + 1 })
  const displayLabel = label.field.value || numberedLabel

  return (
    <View ref={viewRef} collapsable={false} style={styles.item}>
      <View style={styles.heading}>
        {wasLabelEmpty || isRenaming || label.fieldState.invalid ? (
          <FormField
            control={control}
            name={label.field.name}
            label={numberedLabel}
            isLabelHidden
            placeholder={t('inspections.form.itemPlaceholder')}
            autoFocus={isRenaming}
            enterKeyHint="done"
            characterLimit={label.fieldState.invalid ? MAX_ITEM_TEXT_LENGTH : undefined}
            onChangeText={() => setIsRenaming(true)}
            style={styles.labelField}
          />
        ) : (
          <Touchable
            aria-label={t('inspections.form.renameItem', { label: displayLabel })}
            onPress={() => setIsRenaming(true)}
            style={styles.label}
          >
            <Text variant="bodyStrong">{displayLabel}</Text>
          </Touchable>
        )}
        <IconButton
          icon="close"
          color="outline"
          label={t('inspections.form.removeItem', { label: displayLabel })}
          onPress={() => onRemove(index)}
        />
      </View>
      <ResultPicker label={displayLabel} value={result.field.value} onChange={result.field.onChange} />
      {result.fieldState.error && (
        <Text role="alert" variant="secondary" color="fire" style={styles.detail}>
          {t(result.fieldState.error.message)}
        </Text>
      )}
      {result.field.value === 'fail' && (
        <FormField
          control={control}
          name={`items.${index}.action`}
          label={t('inspections.form.action')}
          multiline
          characterLimit={MAX_ITEM_TEXT_LENGTH}
          style={styles.detail}
        />
      )}
    </View>
  )
})

const createStyles = ({ spacing, minTargetSize }) => ({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  label: { flex: 1, justifyContent: 'center', minHeight: minTargetSize, paddingVertical: spacing.md },
  labelField: { flex: 1, paddingVertical: spacing.md },
  detail: { marginTop: spacing.md }
})
