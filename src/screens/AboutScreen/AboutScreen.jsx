import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { version } from '../../../app.json'
import { useStyles } from '../../styles'
import { ListGroupItem, ListRow, Notice, SectionHeader, Sheet, Text } from '../../ui'
import { Logo } from '../components/Logo'
import { ScreenLayout } from '../components/ScreenLayout'
import { ScreenList } from '../components/ScreenList'
import licenses from './licenses.json'

export function AboutScreen() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [selection, setSelection] = useState({ entry: licenses.packages[0], isVisible: false })

  const header = (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Logo />
        <Text variant="title">{t('common.appName')}</Text>
        <Text variant="secondary" color="onSurfaceVariant">
          {t('more.about.version', { version })}
        </Text>
        <Text color="onSurfaceVariant" isCentered>
          {t('more.about.description')}
        </Text>
      </View>
      <Notice role="note" tone="primary" icon="information-outline" message={t('more.about.disclaimer')} />
      <SectionHeader title={t('more.about.licenses')} />
    </View>
  )

  function renderPackage({ item: entry, index }) {
    return (
      <ListGroupItem isFirst={index === 0} isLast={index === licenses.packages.length - 1}>
        <ListRow
          title={entry.name}
          subtitle={entry.license}
          onPress={() => setSelection({ entry, isVisible: true })}
        />
      </ListGroupItem>
    )
  }

  return (
    <ScreenLayout title={t('more.about.title')}>
      <ScreenList
        data={licenses.packages}
        keyExtractor={(entry) => entry.name}
        renderItem={renderPackage}
        ListHeaderComponent={header}
      />
      <Sheet
        isVisible={selection.isVisible}
        onClose={() => setSelection({ ...selection, isVisible: false })}
        title={selection.entry.name}
        subtitle={selection.entry.license}
      >
        <Text variant="secondary">
          {selection.entry.paragraphIndexes.map((index) => licenses.paragraphs[index]).join('\n\n')}
        </Text>
      </Sheet>
    </ScreenLayout>
  )
}

const createStyles = ({ spacing }) => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  identity: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg }
})
