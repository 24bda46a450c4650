import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Button, Card, Text } from '../../../ui'

export function EmergencyCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="title" color="onBrand">
        {t('guide.emergency.title')}
      </Text>
      <Text variant="secondary" color="onBrand" style={styles.message}>
        {t('guide.emergency.message')}
      </Text>
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="onFireFill"
          icon="fire"
          label={t('guide.emergency.fire')}
          onPress={() => navigation.navigate('GuideArticle', { slug: 'fire-response' })}
          style={styles.button}
        />
        <Button
          isCompact
          color="onBrand"
          label={t('guide.emergency.nonFire')}
          onPress={() => navigation.navigate('GuideArticle', { slug: 'non-fire-response' })}
          style={[styles.button, styles.translucent]}
        />
      </View>
    </Card>
  )
}

const createStyles = ({ colors, spacing }) => ({
  card: { padding: 20, backgroundColor: colors.brand },
  message: { marginTop: 2, opacity: 0.8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.lg },
  button: { flexGrow: 1, minWidth: '45%' },
  translucent: { backgroundColor: `${colors.onBrand}24` }
})
