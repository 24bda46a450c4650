import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { extractSummary } from '../../../tools/markdown'
import { ListGroup, ListRow } from '../../../ui'
import { BookmarkButton } from './BookmarkButton'

export function ArticleList({ articles, hasSummaries = true }) {
  const navigation = useNavigation()
  const styles = useStyles(createStyles)

  return (
    <ListGroup>
      {articles.map((article) => (
        <View key={article.id} style={styles.item}>
          <ListRow
            aria-label={article.title}
            title={article.title}
            subtitle={hasSummaries && extractSummary(article.bodyMarkdown)}
            trailing={null}
            onPress={() => navigation.navigate('GuideArticle', { slug: article.slug })}
            style={styles.row}
          />
          <BookmarkButton article={article} />
        </View>
      ))}
    </ListGroup>
  )
}

const createStyles = ({ spacing }) => ({
  item: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  row: { flex: 1, paddingRight: spacing.xs }
})
