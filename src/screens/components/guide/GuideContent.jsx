import { useDispatch, useSelector } from 'react-redux'

import { guideSyncRequested, selectGuide } from '../../../store/guide'
import { QueryContent } from '../QueryContent'

/** Renders `children(articles)`, or the loading, offline or error state of the first sync. */
export function GuideContent(props) {
  const dispatch = useDispatch()
  const { articles, language, hasSyncFailed } = useSelector(selectGuide)

  const query = {
    data: language ? articles : undefined,
    error: hasSyncFailed ? { code: 'unexpected' } : null,
    isError: hasSyncFailed,
    isFetching: !hasSyncFailed,
    refetch: () => dispatch(guideSyncRequested())
  }
  return <QueryContent query={query} {...props} />
}
