import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'

import { useStyles } from '../../styles'

// FlashList anchors the visible rows by default, which would insert a new alarm above the viewport.
const SCROLL_ANCHORING = { disabled: true }

/** A screen's virtualised list, with the screen margin. `onRefresh` returns a promise. */
export function ScreenList({ onRefresh, ...props }) {
  const styles = useStyles(createStyles)
  const [isRefreshing, setIsRefreshing] = useState(false)

  function handleRefresh() {
    setIsRefreshing(true)
    onRefresh().finally(() => setIsRefreshing(false))
  }

  return (
    <FlashList
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshing={isRefreshing}
      onRefresh={onRefresh && handleRefresh}
      {...props}
    />
  )
}

const createStyles = ({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg }
})
