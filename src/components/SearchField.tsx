import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RADII, SIZES } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { TextInput } from './forms/TextInput';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap={8} style={styles.field}>
      <Icon name="search-outline" color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <Touchable label={t('common.clearSearch')} hitSlop={12} onPress={() => props.onChangeText('')}>
          <Icon name="close-circle" color="secondary" />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    paddingHorizontal: 12,
    borderRadius: RADII.iconButton,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: { flex: 1, minHeight: SIZES.touchTarget },
}));
