import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInFlow } from '../../hooks/useSignIn';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { TextButton } from '../TextButton';
import { CloudErrorBanner } from './CloudErrorBanner';

interface SignInActionsProps extends PropsWithChildren {
  flow: SignInFlow;
  submitLabel: string;
  onSubmit(): void;
}

/** The last outcome and the submit button. During an operation, Cancel replaces `children`. */
export function SignInActions({
  flow,
  submitLabel,
  onSubmit,
  children,
}: SignInActionsProps) {
  const { t } = useTranslation();
  const { operation, outcome, cancelOperation } = flow;
  return (
    <>
      {outcome === 'resent' && (
        <Banner
          tone="success"
          icon="email-check-outline"
          title={t('signIn.resent.title')}
          message={t('signIn.resent.message')}
        />
      )}
      {outcome && outcome !== 'resent' && <CloudErrorBanner code={outcome} />}
      <Button
        label={operation ? t(`signIn.progress.${operation}`) : submitLabel}
        isBusy={operation !== null}
        onPress={onSubmit}
      />
      {operation ? (
        <TextButton label={t('common.cancel')} onPress={cancelOperation} />
      ) : (
        children
      )}
    </>
  );
}
