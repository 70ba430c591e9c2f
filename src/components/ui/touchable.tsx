import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

const PRESSED_STYLE = { opacity: 0.65 };

export function Touchable({
  label,
  style,
  pressedStyle = PRESSED_STYLE,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...props}
    />
  );
}
