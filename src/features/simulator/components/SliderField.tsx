import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from '@/components/forms/TextInput';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { FONTS, RADII, SIZES } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/useTheme';
import type { SimulatorInputs } from '@domain/simulator';
import {
  formatFieldValue,
  parseFieldValue,
  SLIDER_RANGES,
  type SimulatorFieldName,
  type SimulatorFormValues,
} from '../simulatorForm';

interface ValueSliderProps {
  name: SimulatorFieldName;
  text: string;
  isReadOnly: boolean;
  onChangeText: (text: string) => void;
}

function ValueSlider({ name, text, isReadOnly, onChangeText }: ValueSliderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  // The native thumb jumps back when `value` changes during a drag, so `value` is held until the drag ends.
  const [heldValue, setHeldValue] = useState<number | null>(null);
  const { min, max, step } = SLIDER_RANGES[name];
  const value = Math.min(max, Math.max(min, parseFieldValue(name, text) ?? min));
  return (
    <Slider
      accessibilityLabel={t('simulator.sliderLabel', { label: t(`simulator.fields.${name}`) })}
      accessibilityValue={{ text }}
      value={heldValue ?? value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      disabled={isReadOnly}
      tapToSeek
      minimumTrackTintColor={isReadOnly ? colors.outline : colors.accent}
      maximumTrackTintColor={colors.track}
      thumbTintColor={isReadOnly ? colors.outline : colors.primary}
      onSlidingStart={() => setHeldValue(value)}
      onValueChange={(newValue) => onChangeText(formatFieldValue(name, Math.round(newValue)))}
      onSlidingComplete={() => setHeldValue(null)}
      hitSlop={12}
      style={styles.slider}
    />
  );
}

interface SliderFieldProps {
  control: Control<SimulatorFormValues, unknown, SimulatorInputs>;
  name: SimulatorFieldName;
  isReadOnly: boolean;
}

export function SliderField({ control, name, isReadOnly }: SliderFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    field: { ref, value: text, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const label = t(`simulator.fields.${name}`);

  function handleBlur(): void {
    const value = parseFieldValue(name, text);
    if (value !== null) onChange(formatFieldValue(name, value));
    setIsFocused(false);
    onBlur();
  }

  return (
    <Column style={styles.field}>
      <Row gap={12} style={styles.inputRow}>
        <Text variant="label" flex={1}>
          {label}
        </Text>
        <TextInput
          ref={ref}
          aria-label={label}
          value={text}
          readOnly={isReadOnly}
          keyboardType="decimal-pad"
          returnKeyType="done"
          autoComplete="off"
          selectTextOnFocus
          maxFontSizeMultiplier={1.3}
          hitSlop={4}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            isReadOnly && styles.readOnlyInput,
            isFocused && styles.focusedInput,
            error && styles.invalidInput,
          ]}
        />
      </Row>
      {error && (
        <Text role="alert" variant="caption" color="red" align="right" style={styles.error}>
          {error.message}
        </Text>
      )}
      <ValueSlider name={name} text={text} isReadOnly={isReadOnly} onChangeText={onChange} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  field: { pointerEvents: 'box-none' },
  input: {
    width: 108,
    minHeight: SIZES.chip,
    paddingHorizontal: 10,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.outline,
    fontFamily: FONTS.semiBold,
    textAlign: 'right',
  },
  readOnlyInput: { borderColor: colors.inset, backgroundColor: colors.inset },
  focusedInput: { borderWidth: 2, borderColor: colors.primary },
  invalidInput: { borderWidth: 2, borderColor: tones.red.text },
  error: { marginTop: 4 },
  // The slider's touch area extends under the input rows, so that all four fields fit below the chart.
  slider: { height: SIZES.touchTarget, marginVertical: -8 },
  inputRow: { zIndex: 1, pointerEvents: 'box-none' },
}));
