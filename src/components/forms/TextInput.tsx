import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ComponentType, type ReactNode, type Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/useTheme';
import { SheetContext } from '../sheets/SheetContext';

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** An input without a frame. Inside a sheet, it makes the sheet move above the keyboard. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const Input = (
    useContext(SheetContext) ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<TextInputProps>;
  return (
    <Input
      placeholderTextColor={colors.secondary}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A line height would misalign single-line text on iOS.
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
}));
