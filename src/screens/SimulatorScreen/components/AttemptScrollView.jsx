import { useEffect, useRef } from 'react'
import { ScrollView } from 'react-native'

/** Where the content overflows, scrolls to the hint after a mistake and to the panel on a new step. */
export function AttemptScrollView({ lastAttempt, ...props }) {
  const scrollViewRef = useRef(null)

  function scrollToResponse() {
    if (!lastAttempt) return
    if (lastAttempt.verdict === 'correct') scrollViewRef.current.scrollTo({ y: 0 })
    else scrollViewRef.current.scrollToEnd()
  }

  useEffect(scrollToResponse, [lastAttempt])

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      onContentSizeChange={scrollToResponse}
      {...props}
    />
  )
}
