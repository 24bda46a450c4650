import { Pressable, StyleSheet } from 'react-native'

/** The base of every control: a button role by default, and visible press feedback. */
export function Touchable({ style, ...props }) {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 }
})
