import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useBottomInset } from '@/components/bottomInsets';
import { Button } from '@/components/Button';
import { TextField } from '@/components/forms/TextField';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { SheetHost } from '@/components/sheets/SheetHost';
import { Text } from '@/components/Text';
import { useServices } from '@/runtime';
import { useSessionState } from '@/session/useSession';
import { REFERRED_TRIAL_DAYS, TRIAL_DAYS } from '@domain/entitlements';
import { PrivacyNotice } from '../components/PrivacyNotice';
import { SignInBanner, type SignInNotice } from '../components/SignInBanner';
import { SignInHero } from '../components/SignInHero';
import { useIsConnected } from '../hooks/useIsConnected';
import { MAX_REFERRAL_INPUT_LENGTH, useReferralCode } from '../hooks/useReferralCode';
import { useSignIn } from '../hooks/useSignIn';

/** The window heights from which the whole illustration fits above the form. */
const MIN_WINDOW_HEIGHTS = { shortForm: 760, longForm: 840 };
/** Keeps the referral field's message and the sign-in button above the keyboard. */
const KEYBOARD_OFFSET = 140;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { identityProvider } = useServices();
  const { status } = useSessionState();
  const { height } = useWindowDimensions();
  const paddingBottom = useBottomInset();
  const isConnected = useIsConnected();
  const [referralCode, setReferralCode] = useReferralCode();
  const { isBusy, failure, signIn, clearFailure } = useSignIn();
  const isCodeRejected = failure === 'unknown_referral_code' || failure === 'self_referral';

  function getNotice(): SignInNotice | null {
    if (!isConnected) return 'offline';
    if (failure !== null) return isCodeRejected ? null : failure;
    return status === 'expired' ? 'expired' : null;
  }

  function handleCodeChange(text: string): void {
    setReferralCode(text);
    clearFailure();
  }

  const notice = getNotice();
  const formSize = notice === null && referralCode === null ? 'shortForm' : 'longForm';

  return (
    <SheetHost>
      <Screen isScrollable={false}>
        <KeyboardAwareScrollView
          bounces={false}
          bottomOffset={KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <SignInHero isCompact={height < MIN_WINDOW_HEIGHTS[formSize]} />
          <Column gap={16} justify="space-between" style={[styles.body, { paddingBottom }]}>
            <Column gap={10}>
              <Text role="heading" variant="display">
                {t('auth.title')}
              </Text>
              <Text color="secondary">{t('auth.subtitle')}</Text>
            </Column>
            <Column gap={12}>
              {notice !== null && <SignInBanner notice={notice} />}
              {referralCode !== null && (
                <TextField
                  label={t('auth.referralCode')}
                  hint={t('auth.referralHint', { referredDays: REFERRED_TRIAL_DAYS, usualDays: TRIAL_DAYS })}
                  error={isCodeRejected ? t(`errors.${failure}`) : undefined}
                  placeholder={t('common.optional')}
                  value={referralCode}
                  onChangeText={handleCodeChange}
                  maxLength={MAX_REFERRAL_INPUT_LENGTH}
                  autoFocus={referralCode === ''}
                  autoCapitalize="characters"
                  autoCorrect={false}
                  readOnly={isBusy}
                />
              )}
              <Column gap={4}>
                <Button
                  label={identityProvider.buttonLabel ?? t('auth.signIn')}
                  onPress={() => signIn(referralCode)}
                  isBusy={isBusy}
                  disabled={!isConnected}
                />
                {referralCode === null && (
                  <Button
                    variant="text"
                    icon="gift-outline"
                    label={t('auth.enterReferralCode')}
                    onPress={() => setReferralCode('')}
                    disabled={isBusy}
                  />
                )}
              </Column>
              <PrivacyNotice />
            </Column>
          </Column>
        </KeyboardAwareScrollView>
      </Screen>
    </SheetHost>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  body: { flexGrow: 1, paddingTop: 24, paddingHorizontal: 24 },
});
