import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { formatMonth, getMonth } from '../../../tools/months'
import { Button, EmptyState, ListGroupItem, SectionHeader } from '../../../ui'
import { ReportDialog } from '../../components/inspections/ReportDialog'
import { ScreenList } from '../../components/ScreenList'
import { InspectionRow } from './InspectionRow'

/** The paginated records, grouped by month. Each month's header shares its report. */
export function RecordList({ siteId, query, records, hasDrafts, header }) {
  const { t, i18n } = useTranslation()
  const styles = useStyles(createStyles)
  const [report, setReport] = useState(null)

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage()
  }

  function countUnsentRecords(month) {
    return records.filter(({ date, syncState }) => getMonth(date) === month && syncState !== 'sent').length
  }

  function renderMonthHeader(month) {
    const title = formatMonth(month, i18n.language)
    return (
      <View style={styles.monthHeader}>
        <SectionHeader title={title} style={styles.monthTitle} />
        <Button
          variant="text"
          isCompact
          icon="share-variant-outline"
          label={t('inspections.report.pdf')}
          aria-label={t('inspections.report.shareMonth', { month: title })}
          onPress={() => setReport({ month, isVisible: true })}
        />
      </View>
    )
  }

  function renderRecord({ item: record, index }) {
    const month = getMonth(record.date)
    const isFirst = !records[index - 1]?.date.startsWith(month)
    return (
      <>
        {isFirst && renderMonthHeader(month)}
        <ListGroupItem isFirst={isFirst} isLast={!records[index + 1]?.date.startsWith(month)}>
          <InspectionRow record={record} />
        </ListGroupItem>
      </>
    )
  }

  return (
    <>
      <ScreenList
        data={records}
        keyExtractor={(record) => record.id}
        renderItem={renderRecord}
        onRefresh={query.refetch}
        onEndReached={handleEndReached}
        ListHeaderComponent={header}
        ListEmptyComponent={
          !hasDrafts && (
            <EmptyState
              icon="clipboard-check-outline"
              title={t('inspections.list.emptyTitle')}
              message={t('inspections.list.emptyMessage')}
            />
          )
        }
        ListFooterComponent={
          query.hasNextPage && (
            <Button
              variant="text"
              label={t('inspections.list.loadMore')}
              isBusy={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          )
        }
      />
      {report && (
        <ReportDialog
          isVisible={report.isVisible}
          siteId={siteId}
          period={report.month}
          message={formatMonth(report.month, i18n.language)}
          unsentCount={countUnsentRecords(report.month)}
          onClose={() => setReport({ ...report, isVisible: false })}
        />
      )}
    </>
  )
}

const createStyles = ({ spacing }) => ({
  monthHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
    marginRight: -spacing.sm
  },
  monthTitle: { flex: 1, paddingTop: 0 }
})
