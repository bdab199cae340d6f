import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '@/theme/tokens';
import { goBack } from '@/utils/navigation';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** `tab` has a large title and no button. `back` and `close` name the button that leaves the screen. */
  variant?: 'tab' | 'back' | 'close';
  onBack?: () => void;
  /** Icon buttons at the far end. */
  children?: ReactNode;
}

/** The top row of a screen, below the status bar. */
export function HeaderRow({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Row
      gap={10}
      style={{ paddingTop: insets.top + 12, paddingBottom: 12, paddingHorizontal: SPACING.gutter }}
    >
      {children}
    </Row>
  );
}

export function Header({
  title,
  subtitle,
  variant = 'back',
  onBack = goBack,
  children,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderRow>
      {variant === 'back' && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      {variant === 'close' && <IconButton icon="close" label={t('common.close')} onPress={onBack} />}
      <Column flex={1} justify="center" style={{ minHeight: SIZES.touchTarget }}>
        {title !== undefined && (
          <Text role="heading" variant={variant === 'tab' ? 'title' : 'heading'} numberOfLines={1}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </HeaderRow>
  );
}
