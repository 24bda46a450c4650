import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { TYPOGRAPHY, useStyles, useTheme } from '../../../styles'
import { Icon, IconButton } from '../../../ui'

export function SearchField({ value, onChangeText }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(createStyles)

  return (
    <View style={styles.field}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={t('guide.search.label')}
        placeholder={t('guide.search.label')}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {Boolean(value) && (
        <IconButton
          icon="close-circle"
          color="onSurfaceVariant"
          label={t('guide.search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    color: colors.onSurface,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid'
  }
})
