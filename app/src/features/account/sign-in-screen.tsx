import { CODE_LENGTH } from '@travel-safety/domain/input/sign-in';
import { router, useFocusEffect } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { contactMessages } from '../../i18n/contacts';
import { useMessages } from '../../i18n/language-context';
import { signInMessages } from '../../i18n/sign-in';
import { useIsSignedIn } from '../../state/account/account-store';
import { Button } from '../../ui/button';
import { ChoiceGroup } from '../../ui/choice-group';
import { EmptyState } from '../../ui/empty-state';
import { navigateBack } from '../../ui/navigate-back';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { spacing, typography } from '../../ui/theme';
import { useNextRoute } from '../../ui/use-next-route';
import { WrapRow } from '../../ui/wrap-row';
import { LegalLinks } from '../../widgets/legal-links';
import { type SignInForm, useSignInForm } from './use-sign-in-form';

function AddressStep({ form }: { form: SignInForm }): ReactElement {
  const t = useMessages(signInMessages);
  const { phone, phoneHint } = useMessages(contactMessages);
  const isEmail = form.channel === 'email';
  return (
    <>
      <EmptyState icon={KeyRound} title={t.introTitle} body={t.introBody} />
      <ChoiceGroup
        label={t.channel}
        value={form.channel}
        options={[
          { value: 'email', label: t.email },
          { value: 'sms', label: 'SMS' },
        ]}
        onChange={form.selectChannel}
      />
      <TextField
        key={form.channel}
        label={isEmail ? t.emailAddress : phone}
        hint={isEmail ? undefined : phoneHint}
        error={form.error}
        value={form.addressText}
        inputMode={isEmail ? 'email' : 'tel'}
        autoComplete={isEmail ? 'email' : 'tel'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={form.changeAddressText}
        onSubmitEditing={form.sendCode}
      />
      <Text variant="detail" color="textMuted">
        {t.privacyNote}
      </Text>
      <LegalLinks />
    </>
  );
}

function CodeStep({ form, address }: { form: SignInForm; address: string }): ReactElement {
  const t = useMessages(signInMessages);
  return (
    <>
      <Notice tone="info" icon={MailCheck} title={t.codeTitle} body={t.codeSent(address)} isAnnounced />
      <TextField
        label={t.code}
        error={form.error}
        value={form.codeText}
        placeholder={'·'.repeat(CODE_LENGTH)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
        onChangeText={form.changeCodeText}
        onSubmitEditing={form.submitCode}
      />
      <WrapRow>
        <Button variant="plain" label={t.resend} isDisabled={form.isBusy} onPress={form.sendCode} />
        <Button
          variant="plain"
          label={t.changeAddress[form.channel]}
          isDisabled={form.isBusy}
          onPress={form.editAddress}
        />
      </WrapRow>
    </>
  );
}

/** Once she is signed in, continues to the route's `next` parameter, or without it returns. */
export function SignInScreen(): ReactElement {
  const t = useMessages(signInMessages);
  const form = useSignInForm();
  const nextRoute = useNextRoute();
  const isSignedIn = useIsSignedIn();

  useFocusEffect(
    useCallback(() => {
      if (!isSignedIn) return;
      if (nextRoute) router.dismissTo(nextRoute);
      else navigateBack();
    }, [isSignedIn, nextRoute]),
  );

  const footer = form.sentAddress ? (
    <Button label={t.title} isBusy={form.isBusy} onPress={form.submitCode} />
  ) : (
    <Button label={t.sendCode} isBusy={form.isBusy} onPress={form.sendCode} />
  );
  return (
    <Screen title={t.title} footer={footer}>
      {form.sentAddress ? <CodeStep form={form} address={form.sentAddress} /> : <AddressStep form={form} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: typography.display.fontSize, letterSpacing: spacing.sm, textAlign: 'center' },
});
