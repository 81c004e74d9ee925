import type { ConnectionMode } from '@unlatch/protocol';
import { useTranslation } from 'react-i18next';
import type { RadioOption } from '../components/RadioList';
import { MODE_ICONS } from '../constants/icons';

const MODES: ConnectionMode[] = ['wifi', 'cloud'];

export function useModeOptions(): RadioOption<ConnectionMode>[] {
  const { t } = useTranslation();
  return MODES.map(mode => ({
    value: mode,
    icon: MODE_ICONS[mode],
    label: t(`common.mode.${mode}`),
    detail: t(`common.modeDetail.${mode}`),
  }));
}
