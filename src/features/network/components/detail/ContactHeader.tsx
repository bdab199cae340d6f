import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { HeaderRow } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/theme/useTheme';
import { goBack } from '@/utils/navigation';
import type { Contact } from '@domain/records';
import { openContactEditor } from '../../contactRoutes';
import { useContactMenu } from '../../hooks/useContactMenu';

/** The scroll offsets between which each part fades in. */
const BACKGROUND_FADE_RANGE = [0, 40];
const TITLE_FADE_RANGE = [60, 84];

interface ContactHeaderProps {
  contact: Contact;
  scrollOffset: SharedValue<number>;
  onDelete: () => Promise<void>;
}

/** Overlays the content. It becomes opaque and shows the name when the content scrolls under it. */
export function ContactHeader({ contact, scrollOffset, onDelete }: ContactHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openContactMenu = useContactMenu(contact, onDelete);
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), BACKGROUND_FADE_RANGE, [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), TITLE_FADE_RANGE, [0, 1], 'clamp'),
  }));
  return (
    <View style={styles.header}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]} />
      <HeaderRow>
        <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />
        <Animated.View aria-hidden style={[styles.title, titleStyle]}>
          <Text variant="heading" numberOfLines={1}>
            {contact.name}
          </Text>
        </Animated.View>
        <IconButton
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => openContactEditor(contact.id)}
        />
        <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={openContactMenu} />
      </HeaderRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  background: { backgroundColor: colors.page, borderBottomWidth: 1, borderColor: colors.border },
  title: { flex: 1 },
}));
