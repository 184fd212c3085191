import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native'

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } })

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: ViewProps['style']
  onPress: () => unknown
}

/** A pressable area with press feedback. Its label is its text, unless `aria-label` is given. */
export function Touchable({ role = 'button', style, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  )
}
