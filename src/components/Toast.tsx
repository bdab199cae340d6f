import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import ToastMessage, { type ToastConfig } from 'react-native-toast-message';
import { RADII, SIZES, SPACING } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { useTabBarInset } from './bottomInsets';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { TextLink, type TextLinkProps } from './TextLink';

const DEFAULT_DURATION_MS = 4_000;
/** Clears a screen's footer, which sits on top of the keyboard. */
const KEYBOARD_MARGIN = SIZES.button + 3 * SPACING.cardGap;

interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: TextLinkProps;
  durationMs?: number;
}

export function showToast(options: ToastOptions): void {
  ToastMessage.show({
    type: 'message',
    props: options,
    visibilityTime: options.durationMs ?? DEFAULT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function hideToast(): void {
  ToastMessage.hide();
}

function Toast({ message, isError, action }: ToastOptions): ReactNode {
  const styles = useStyles();
  return (
    <Row role="alert" gap={12} style={styles.toast}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'toastError' : 'heroGraphic'}
      />
      <Text variant="caption" color="onToast" flex={1}>
        {message}
      </Text>
      {action && <TextLink color="heroGraphic" {...action} />}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = { message: ({ isVisible, props }) => isVisible && <Toast {...props} /> };

export function ToastHost(): ReactNode {
  const tabBarInset = useTabBarInset();
  // The library avoids the keyboard only on iOS, and an edge-to-edge Android window does not resize for it.
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return (
    <ToastMessage
      type="message"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={keyboardHeight > 0 ? keyboardHeight + KEYBOARD_MARGIN : tabBarInset}
      config={TOAST_CONFIG}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: 48,
    marginHorizontal: SPACING.gutter,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADII.button,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
}));
