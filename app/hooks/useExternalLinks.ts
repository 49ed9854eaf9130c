import { useTranslation } from 'react-i18next';

import { api, type Config, useGetConfigQuery } from '@app/api';
import { useToast } from '@app/components/Toast';
import { useErrorMessage } from '@app/i18n';
import { useAppDispatch } from '@app/redux';
import { useServices } from '@app/services';
import { formatPhone } from '@app/utils/numberFormats';

interface ExternalLinks {
  callPhone: (phone: string) => Promise<void>;
  callSupport: () => Promise<void>;
  openPrivacyNotice: () => Promise<void>;
}

/** Opens the dialer or the browser, and shows a toast when that fails. */
export function useExternalLinks(): ExternalLinks {
  const { t, i18n } = useTranslation();
  const { system } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { data: cachedConfig } = useGetConfigQuery();

  async function loadConfig(): Promise<Config | undefined> {
    if (cachedConfig) {
      return cachedConfig;
    }
    const { data, error } = await dispatch(
      api.endpoints.getConfig.initiate(undefined, { subscribe: false }),
    );
    if (!data) {
      showToast(getErrorMessage(error));
    }
    return data;
  }

  const callPhone = (phone: string): Promise<void> =>
    system
      .openUrl(`tel:${phone}`)
      .catch(() =>
        showToast(t('common.cannotCall', { phone: formatPhone(phone) })),
      );

  async function callSupport(): Promise<void> {
    const config = await loadConfig();
    if (config) {
      await callPhone(config.supportPhone);
    }
  }

  async function openPrivacyNotice(): Promise<void> {
    const config = await loadConfig();
    if (config) {
      await system
        .openUrl(`${config.privacyPolicyUrl}?language=${i18n.language}`)
        .catch(() => showToast(t('common.cannotOpenLink')));
    }
  }

  return { callPhone, callSupport, openPrivacyNotice };
}
