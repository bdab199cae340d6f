import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZES } from '@/theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable, type PressHandler } from '../Touchable';
import { Field, InputFrame, type FieldProps } from './Field';

interface SelectFieldProps extends FieldProps {
  valueLabel: string | null;
  placeholder?: string;
  leading?: ReactNode;
  icon?: IconName;
  onPress: PressHandler;
  /** Adds a button that empties the field. */
  onClear?: () => void;
}

/** A field whose value is chosen in a sheet. */
export function SelectField({
  valueLabel,
  placeholder,
  leading,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const { t } = useTranslation();
  const text = valueLabel ?? placeholder ?? t('common.choose');
  const canClear = onClear !== undefined && valueLabel !== null;
  return (
    <Field {...fieldProps}>
      <InputFrame hasError={fieldProps.error !== undefined}>
        <Touchable label={`${fieldProps.label}, ${text}`} onPress={onPress} style={styles.value}>
          {leading}
          <Text color={valueLabel === null ? 'secondary' : 'text'} flex={1} numberOfLines={1}>
            {text}
          </Text>
          {!canClear && <Icon name={icon} color="secondary" />}
        </Touchable>
        {canClear && (
          <Touchable
            label={t('common.clearField', { label: fieldProps.label })}
            hitSlop={12}
            onPress={onClear}
          >
            <Icon name="close-circle" color="secondary" />
          </Touchable>
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: SIZES.touchTarget },
});
