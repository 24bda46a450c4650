import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { RadioRow, Sheet } from '../../../ui'
import { FilterChip } from '../../components/history/FilterBar'

const ANY_CHOICE = [undefined, { icon: 'format-list-bulleted', tone: 'neutral' }]

/** Chooses one value of `kind` ('alarmType' or 'alarmStatus'), or undefined for all of them. */
export function ChoiceFilter({ kind, appearanceByValue, value, onChange }) {
  const { t } = useTranslation()
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  const name = t(`history.${kind}.name`)
  const getLabel = (choice) => t(choice ? `common.${kind}.${choice}` : `history.${kind}.any`)

  function applyChoice(choice) {
    setIsSheetVisible(false)
    onChange(choice)
  }

  return (
    <>
      <FilterChip
        name={name}
        valueLabel={getLabel(value)}
        isActive={Boolean(value)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={name} onClose={() => setIsSheetVisible(false)}>
        {[ANY_CHOICE, ...Object.entries(appearanceByValue)].map(([choice, appearance]) => (
          <RadioRow
            key={choice ?? 'any'}
            {...appearance}
            isOutlined
            isSelected={choice === value}
            title={getLabel(choice)}
            onPress={() => applyChoice(choice)}
          />
        ))}
      </Sheet>
    </>
  )
}
