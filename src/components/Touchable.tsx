import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

/** While a returned promise is pending, further presses are ignored, so a double tap acts once. */
export type PressHandler = () => unknown;

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  /** What a screen reader announces. */
  label: string;
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, onPress, role = 'button', style, ...props }: TouchableProps): ReactNode {
  const isHandlingPress = useRef(false);

  async function handlePress(): Promise<void> {
    if (isHandlingPress.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isHandlingPress.current = true;
    try {
      await result;
    } finally {
      isHandlingPress.current = false;
    }
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
