import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '../../../ui'
import { ScreenScrollView } from '../../components/ScreenScrollView'

export function EmptyHistory({ isFiltered, onClearFilters }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <ScreenScrollView>
      {isFiltered ? (
        <EmptyState
          icon="filter-off-outline"
          tone="neutral"
          title={t('history.noMatches')}
          action={{ label: t('history.clearFilters'), onPress: onClearFilters }}
        />
      ) : (
        <EmptyState
          icon="history"
          title={t('history.empty')}
          action={{
            label: t('history.readGuide'),
            variant: 'tonal',
            onPress: () => navigation.navigate('GuideCategory', { category: 'response' })
          }}
        />
      )}
    </ScreenScrollView>
  )
}
