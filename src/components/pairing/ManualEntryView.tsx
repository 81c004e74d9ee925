import type { ConnectionMode } from '@unlatch/protocol';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PairingTarget } from '../../types/pairing';
import type { ManualPairingFormInput } from '../../validation/pairingInput';
import { Button } from '../Button';
import { Section } from '../Section';
import { TextField } from '../TextField';
import { PairingLayout } from './PairingLayout';
import { StepHeading } from './StepHeading';

interface ManualEntryViewProps {
  form: UseFormReturn<ManualPairingFormInput, unknown, PairingTarget>;
  mode: ConnectionMode;
  onTarget(target: PairingTarget): void;
  onScan(): void;
}

export function ManualEntryView({
  form,
  mode,
  onTarget,
  onScan,
}: ManualEntryViewProps) {
  const { t } = useTranslation();
  const submitForm = form.handleSubmit(target => onTarget(target));
  const hasAddressField = mode === 'wifi';
  const fieldProps = {
    control: form.control,
    isMonospace: true,
    returnKeyType: 'go',
    onSubmitEditing: () => submitForm(),
  } as const;

  return (
    <PairingLayout step="scan">
      <StepHeading
        title={t('pairing.manual.title')}
        message={t('pairing.manual.message')}
      />
      <Section
        footnote={hasAddressField ? t('pairing.manual.addressHint') : undefined}
      >
        <TextField
          {...fieldProps}
          name="code"
          label={t('pairing.manual.code')}
          placeholder={t('pairing.manual.codePlaceholder')}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          keyboardType="ascii-capable"
        />
        {hasAddressField && (
          <TextField
            {...fieldProps}
            name="address"
            label={t('pairing.manual.address')}
            placeholder={t('pairing.manual.addressPlaceholder')}
            keyboardType="numbers-and-punctuation"
          />
        )}
      </Section>
      {/* The keyboard would cover these buttons in the footer. */}
      <Section>
        <Button label={t('pairing.manual.submit')} onPress={submitForm} />
        <Button
          variant="secondary"
          icon="qrcode-scan"
          label={t('pairing.manual.scanInstead')}
          onPress={onScan}
        />
      </Section>
    </PairingLayout>
  );
}
