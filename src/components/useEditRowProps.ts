import { useTranslation } from 'react-i18next';

import { useConnectivity } from '../context/connectivity';

/** Props for a row that writes to the server. While offline they disable it and state the reason. */
export function useEditRowProps(): { isDisabled?: boolean; subtitle?: string } {
  const { t } = useTranslation();
  return useConnectivity().isOnline ? {} : { isDisabled: true, subtitle: t('offlineEditing') };
}
