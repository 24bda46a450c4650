import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { RadioRow, Sheet } from '../../../ui'
import { CustomPeriodForm } from './CustomPeriodForm'
import { FilterChip } from './FilterBar'
import { resolvePeriod } from './periods'
import { useDateRangeFormat } from './useDateRangeFormat'

export function PeriodFilter({ period, presets, today, onChange }) {
  const { t } = useTranslation()
  const formatDateRange = useDateRangeFormat()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const [isEditingDates, setIsEditingDates] = useState(false)

  const name = t('history.period.name')
  const isCustom = period.preset === 'custom'
  const datesLabel = isCustom && formatDateRange(period.from, period.to)

  function openSheet() {
    setIsEditingDates(false)
    setIsSheetVisible(true)
  }

  function applyPeriod(newPeriod) {
    setIsSheetVisible(false)
    onChange(newPeriod)
  }

  return (
    <>
      <FilterChip
        name={name}
        valueLabel={datesLabel || t(`history.period.${period.preset}`)}
        isActive={period.preset !== 'any'}
        onPress={openSheet}
      />
      <Sheet isVisible={isSheetVisible} title={name} onClose={() => setIsSheetVisible(false)}>
        {isEditingDates ? (
          <CustomPeriodForm initialDates={resolvePeriod(period, today)} today={today} onApply={applyPeriod} />
        ) : (
          <>
            {presets.map((preset) => (
              <RadioRow
                key={preset}
                isOutlined
                isSelected={preset === period.preset}
                title={t(`history.period.${preset}`)}
                onPress={() => applyPeriod({ preset })}
              />
            ))}
            <RadioRow
              isOutlined
              isSelected={isCustom}
              title={t('history.period.custom')}
              subtitle={datesLabel}
              onPress={() => setIsEditingDates(true)}
            />
          </>
        )}
      </Sheet>
    </>
  )
}
