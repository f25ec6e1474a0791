import { useTranslation } from 'react-i18next';

import { useServices } from '../context/services';
import { showErrorToast, showToast } from './ui';

/** Returns a function that opens the dialler, or copies the number on a device that has none. */
export function usePhoneCall(): (phoneNumber: string) => void {
  const { t } = useTranslation();
  const { clipboard, urlOpener } = useServices();

  async function callPhone(phoneNumber: string): Promise<void> {
    if (await urlOpener.openUrl(`tel:${phoneNumber}`)) return;
    await clipboard.copyText(phoneNumber);
    showToast(t('numberCopied', { number: phoneNumber }));
  }

  return (phoneNumber) => void callPhone(phoneNumber).catch(showErrorToast);
}
