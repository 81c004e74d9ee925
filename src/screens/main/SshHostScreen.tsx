import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DestructiveRow } from '../../components/DestructiveRow';
import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { TextField } from '../../components/TextField';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDevice } from '../../hooks/useDevice';
import { useFormHeader } from '../../hooks/useFormHeader';
import { useSshHost } from '../../hooks/useSshHost';
import { useUnsavedEditsGuard } from '../../hooks/useUnsavedEditsGuard';
import type { ScreenProps } from '../../navigation/routes';
import { selectSshHosts } from '../../store/selectors/deviceSelectors';
import { deleteSshHost, saveSshHost } from '../../store/thunks/deviceThunks';
import { createSshHostFormSchema } from '../../validation/sshHostForm';

export function SshHostScreen({ route }: ScreenProps<'SshHost'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { deviceId, sshHostId } = route.params;
  const device = useDevice(deviceId);
  const sshHost = useSshHost(sshHostId);
  const deviceHosts = useAppSelector(state => selectSshHosts(state, deviceId));
  const otherLabels = deviceHosts
    .filter(host => host !== sshHost)
    .map(host => host.label);
  const { label = '', hostname = '', user = '' } = sshHost ?? {};
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createSshHostFormSchema(otherLabels)),
    defaultValues: { label, hostname, user },
  });

  // If the storage write fails, the host stays in memory and UnsavedStateLayout offers the retry.
  const submitForm = handleSubmit(values => {
    setIsSubmitted(true);
    void dispatch(saveSshHost(deviceId, values, sshHostId));
  });

  const isNewHost = sshHostId === undefined;
  const isDeleted = !device || (!isNewHost && !sshHost);
  const isClosing = isSubmitted || isDeleted;
  const hasUnsavedEdits = formState.isDirty && !isClosing;
  useUnsavedEditsGuard(hasUnsavedEdits);
  useCloseScreen(isClosing);
  useFormHeader({
    title: t(isNewHost ? 'sshHosts.addTitle' : 'sshHosts.editTitle'),
    canSave: hasUnsavedEdits,
    onSave: submitForm,
  });

  return (
    <StackScreen>
      <Section footnote={t('sshHosts.passwordNote')}>
        <TextField
          control={control}
          name="label"
          label={t('sshHosts.label')}
          placeholder={t('sshHosts.labelPlaceholder')}
          autoFocus={isNewHost}
          autoCapitalize="sentences"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('hostname')}
        />
        <TextField
          control={control}
          name="hostname"
          label={t('sshHosts.hostname')}
          placeholder={t('sshHosts.hostnamePlaceholder')}
          isMonospace
          keyboardType="url"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('user')}
        />
        <TextField
          control={control}
          name="user"
          label={t('sshHosts.user')}
          placeholder={t('sshHosts.userPlaceholder')}
          isMonospace
          onSubmitEditing={() => submitForm()}
        />
      </Section>
      {sshHost && (
        <ListGroup>
          <DestructiveRow
            icon="trash-can-outline"
            label={t('sshHosts.delete.action')}
            title={t('sshHosts.delete.title', { label })}
            message={t('sshHosts.delete.message')}
            confirmLabel={t('sshHosts.delete.confirm')}
            onConfirm={() => dispatch(deleteSshHost(sshHost.id))}
          />
        </ListGroup>
      )}
    </StackScreen>
  );
}
