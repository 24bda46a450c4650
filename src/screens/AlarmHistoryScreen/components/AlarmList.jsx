import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { getIsoDate } from '../../../tools/dates'
import { useDateFormat } from '../../../tools/useDateFormat'
import { Button, ListGroupItem, SectionHeader } from '../../../ui'
import { AlarmRow } from '../../components/AlarmRow'
import { ScreenList } from '../../components/ScreenList'

/** Marks the first and the last alarm of each day in `timeZone`. */
function buildRows(alarms, timeZone) {
  const days = alarms.map((alarm) => getIsoDate(alarm.occurredAt, timeZone))
  return alarms.map((alarm, index) => ({
    alarm,
    day: days[index],
    isFirst: days[index] !== days[index - 1],
    isLast: days[index] !== days[index + 1]
  }))
}

export function AlarmList({ query, timeZone, ...props }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatDay, formatTime } = useDateFormat(timeZone)
  const rows = useMemo(() => buildRows(query.data, timeZone), [query.data, timeZone])

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage()
  }

  function renderRow({ item: { alarm, day, isFirst, isLast } }) {
    return (
      <View>
        {isFirst && <SectionHeader title={formatDay(day)} style={styles.dayHeader} />}
        <ListGroupItem isFirst={isFirst} isLast={isLast}>
          <AlarmRow alarm={alarm} time={formatTime(alarm.occurredAt)} />
        </ListGroupItem>
      </View>
    )
  }

  return (
    <ScreenList
      data={rows}
      keyExtractor={({ alarm }) => alarm.id}
      renderItem={renderRow}
      onEndReached={handleEndReached}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="text"
            label={t(query.isFetchNextPageError ? 'history.loadMoreFailed' : 'history.loadMore')}
            isBusy={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
            style={styles.footer}
          />
        ) : null
      }
      {...props}
    />
  )
}

const createStyles = ({ spacing }) => ({
  dayHeader: { paddingTop: 20, paddingBottom: spacing.md },
  footer: { marginTop: spacing.sm }
})
