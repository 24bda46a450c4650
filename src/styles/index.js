export { ThemeProvider, useTheme } from 'react-native-paper'

export { THEMES } from './themes'
export { FONTS, TYPOGRAPHY } from './typography'
export { useStyles } from './useStyles'
