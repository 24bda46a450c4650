import { Fragment, useCallback, useState } from 'react'
import { useFieldArray, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles'
import { groupItemsBySection, normalizeItem } from '../../../tools/inspections'
import { Button, ConfirmDialog, ListGroup, Notice, SectionHeader } from '../../../ui'
import { MAX_ITEM_COUNT } from '../inspectionSchema'
import { ChecklistItem } from './ChecklistItem'

const EMPTY_GROUP = { section: '', startIndex: 0, items: [] }

export function Checklist({ form, scrollToView }) {
  const { control, getValues } = form
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { fields, insert, remove } = useFieldArray({ control, name: 'items' })
  const results = useWatch({ control, name: 'items', compute: (items) => items.map((item) => item.result) })
  const [removal, setRemoval] = useState({ isVisible: false })
  const groups = fields.length > 0 ? groupItemsBySection(fields) : [EMPTY_GROUP]
  const isFull = fields.length >= MAX_ITEM_COUNT

  // Removing an item that has a result loses work, so it needs a confirmation.
  const handleRemove = useCallback(
    (index) => {
      const { label, result } = getValues(`items.${index}`)
      if (result) setRemoval({ isVisible: true, index, label })
      else remove(index)
    },
    [getValues, remove]
  )

  const closeDialog = () => setRemoval({ isVisible: false, label: removal.label })

  function handleConfirmRemoval() {
    if (removal.isVisible) remove(removal.index)
    closeDialog()
  }

  function renderGroup({ section, startIndex, items }, groupIndex) {
    const endIndex = startIndex + items.length
    const checkedCount = results.slice(startIndex, endIndex).filter(Boolean).length
    return (
      <Fragment key={groupIndex}>
        <SectionHeader
          title={section || t('inspections.checklist')}
          detail={t('inspections.form.checkedCount', { checkedCount, itemCount: items.length })}
        />
        <ListGroup>
          {items.map((item, offset) => (
            <ChecklistItem
              key={item.id}
              control={control}
              index={startIndex + offset}
              onRemove={handleRemove}
              scrollToView={scrollToView}
            />
          ))}
          <Button
            variant="text"
            icon="plus"
            label={t(`inspections.form.${isFull ? 'itemLimit' : 'addItem'}`, { limit: MAX_ITEM_COUNT })}
            disabled={isFull}
            onPress={() =>
              insert(endIndex, normalizeItem({ section }), { focusName: `items.${endIndex}.label` })
            }
            style={styles.addButton}
          />
        </ListGroup>
      </Fragment>
    )
  }

  return (
    <>
      {groups.map(renderGroup)}
      {fields.length === 0 && <Notice message={t('inspections.form.itemsRequired')} />}
      <ConfirmDialog
        isVisible={removal.isVisible}
        isDestructive
        title={t('inspections.form.removeTitle')}
        message={removal.label}
        confirmLabel={t('inspections.form.remove')}
        onConfirm={handleConfirmRemoval}
        onCancel={closeDialog}
      />
    </>
  )
}

const createStyles = ({ spacing }) => ({
  addButton: { justifyContent: 'flex-start', paddingHorizontal: spacing.lg }
})
