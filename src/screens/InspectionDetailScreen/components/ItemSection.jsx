import { useTranslation } from 'react-i18next'

import { Badge, ListGroup, ListRow, SectionHeader } from '../../../ui'
import { RESULT_APPEARANCE } from '../../components/inspections/appearance'

export function ItemSection({ title, items }) {
  const { t } = useTranslation()
  return (
    <>
      <SectionHeader title={title} detail={items.length} />
      <ListGroup role="list">
        {items.map(({ label, result, action }, index) => (
          <ListRow
            key={index}
            accessible
            role="listitem"
            title={label}
            subtitle={action && t('inspections.detail.action', { action })}
            trailing={<Badge {...RESULT_APPEARANCE[result]} label={t(`inspections.result.${result}`)} />}
          />
        ))}
      </ListGroup>
    </>
  )
}
