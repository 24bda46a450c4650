import { StackActions, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles'
import { formatLocation } from '../../tools/alarms'
import { Badge, Icon, Text, Touchable } from '../../ui'

export function FireBanner({ fires }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const [fire, ...otherFires] = fires
  const location = formatLocation(t, fire.zone)

  return (
    <Touchable
      aria-label={t('common.fireBanner.label-a11y', { site: fire.siteName, location })}
      onPress={() => navigation.dispatch(StackActions.push('AlarmDetail', { alarmId: fire.id }))}
      style={styles.banner}
    >
      <Icon name="fire" size={28} color="onFireFill" />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="onFireFill" numberOfLines={1}>
          {t('common.fireBanner.title', { site: fire.siteName })}
        </Text>
        <Text variant="secondary" color="onFireFill" numberOfLines={1}>
          {location}
        </Text>
      </View>
      {otherFires.length > 0 && <Badge tone="onFireFill" label={`+${otherFires.length}`} />}
      <Icon name="chevron-right" color="onFireFill" />
    </Touchable>
  )
}

const createStyles = ({ colors, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.fireFillVariant
  },
  texts: { flex: 1 }
})
