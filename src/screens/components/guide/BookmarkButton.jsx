import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { bookmarkChanged, selectIsBookmarked } from '../../../store/guide'
import { IconButton } from '../../../ui'

export function BookmarkButton({ article }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isBookmarked = useSelector((state) => selectIsBookmarked(state, article.id))

  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'primary' : 'onSurfaceVariant'}
      label={t(isBookmarked ? 'guide.bookmarks.remove-a11y' : 'guide.bookmarks.add-a11y', {
        title: article.title
      })}
      onPress={() => dispatch(bookmarkChanged({ articleId: article.id, isBookmarked: !isBookmarked }))}
    />
  )
}
