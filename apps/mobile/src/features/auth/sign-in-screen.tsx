import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { SegmentedControl } from '../../components/segmented-control';
import type { EmailLinkRequest } from '../../services/api/types';
import { spacing } from '../../shared/theme';
import { CheckEmailScreen } from './check-email-screen';
import { SignInFields } from './sign-in-fields';
import { SignInHero } from './sign-in-hero';
import { useSignInForm } from './use-sign-in-form';

const MODES = [
  { value: 'signIn', label: 'Sign in' },
  { value: 'signUp', label: 'Sign up' },
] as const;

export function SignInScreen(): ReactNode {
  const [sentLink, setSentLink] = useState<EmailLinkRequest | null>(null);
  const form = useSignInForm(setSentLink);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (sentLink) return <CheckEmailScreen linkRequest={sentLink} onBack={() => setSentLink(null)} />;

  const { mode, changeMode, submitAction, pendingAction } = form;
  const linkAction = mode === 'signUp' ? 'sendSignUpLink' : 'sendSignInLink';
  const primaryAction = (
    <>
      {form.errorNotice}
      <Button
        label={mode === 'signUp' ? 'Create account' : 'Sign in'}
        isLoading={pendingAction === mode}
        onPress={() => submitAction(mode)}
      />
    </>
  );
  return (
    // The keyboard would cover the button below the fields, so it moves to the pinned footer.
    <Screen footer={isKeyboardVisible && primaryAction}>
      <SignInHero />
      <SegmentedControl
        label="Sign in or sign up"
        segments={MODES}
        value={mode}
        onChange={changeMode}
      />
      <SignInFields form={form} />
      <View style={styles.actions}>
        {!isKeyboardVisible && primaryAction}
        <Button
          label="Email me a link instead"
          variant="tonal"
          icon={Mail}
          isLoading={pendingAction === linkAction}
          onPress={() => submitAction(linkAction)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingTop: spacing.sm },
});
