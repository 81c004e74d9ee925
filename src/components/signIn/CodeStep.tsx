import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SignInFlow } from '../../hooks/useSignIn';
import { signInCodeFormSchema } from '../../validation/signInForm';
import { IconBadge } from '../IconBadge';
import { layoutStyles } from '../layoutStyles';
import { Section } from '../Section';
import { StatusMessage } from '../StatusMessage';
import { TextButton } from '../TextButton';
import { TextField } from '../TextField';
import { SignInActions } from './SignInActions';

export function CodeStep({ flow }: { flow: SignInFlow }) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(signInCodeFormSchema),
    defaultValues: { code: '' },
  });
  const submitCode = handleSubmit(({ code }) => flow.verifyCode(code));

  function submitIfComplete(code: string) {
    if (signInCodeFormSchema.safeParse({ code }).success) {
      void submitCode();
    }
  }

  function resendCode() {
    reset();
    void flow.sendCode(flow.email);
  }

  return (
    <>
      <StatusMessage
        graphic={<IconBadge size="hero" icon="email-outline" />}
        title={t('signIn.code.title')}
        message={t('signIn.code.message', { email: flow.email })}
      />
      <Section>
        <TextField
          control={control}
          name="code"
          label={t('signIn.code.label')}
          placeholder={t('signIn.code.placeholder')}
          isMonospace
          selectTextOnFocus
          autoFocus
          autoComplete="one-time-code"
          keyboardType="number-pad"
          onChangeText={submitIfComplete}
        />
        <SignInActions
          flow={flow}
          submitLabel={t('signIn.code.submit')}
          onSubmit={submitCode}
        >
          <View style={layoutStyles.linkRow}>
            <TextButton label={t('signIn.code.resend')} onPress={resendCode} />
            <TextButton
              label={t('signIn.code.changeEmail')}
              onPress={flow.editEmail}
            />
          </View>
        </SignInActions>
      </Section>
    </>
  );
}
