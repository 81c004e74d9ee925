import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SignInFlow } from '../../hooks/useSignIn';
import { emailFormSchema } from '../../validation/signInForm';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { Section } from '../Section';
import { StatusMessage } from '../StatusMessage';
import { TextField } from '../TextField';
import { SignInActions } from './SignInActions';

export function EmailStep({ flow }: { flow: SignInFlow }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: flow.email },
  });
  const submitEmail = handleSubmit(({ email }) => flow.sendCode(email));

  return (
    <>
      <StatusMessage
        graphic={<IconBadge size="hero" icon="cloud-lock-outline" />}
        title={t('signIn.email.title')}
        message={t('signIn.email.message')}
      />
      <Section>
        <TextField
          control={control}
          name="email"
          label={t('signIn.email.label')}
          placeholder={t('signIn.email.placeholder')}
          autoFocus
          autoComplete="email"
          keyboardType="email-address"
          returnKeyType="send"
          onSubmitEditing={() => submitEmail()}
        />
        <SignInActions
          flow={flow}
          submitLabel={t('signIn.email.submit')}
          onSubmit={submitEmail}
        >
          <AppText variant="detail" color="muted" isCentered>
            {t('signIn.email.privacy')}
          </AppText>
        </SignInActions>
      </Section>
    </>
  );
}
