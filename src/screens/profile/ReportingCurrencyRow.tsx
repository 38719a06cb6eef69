import { useState, type ReactElement } from 'react';

import { showErrorMessage, showSuccessMessage } from '../../components/modals/flashMessages';
import { OptionSheet } from '../../components/modals/OptionSheet';
import type { Profile } from '../../services/api/api.generated';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useUpdateSettingsMutation } from '../../services/api/profileApi';
import { listCurrencyOptions } from '../../utils/listCurrencyOptions';
import { SettingRow } from './SettingRow';

export function ReportingCurrencyRow({ profile }: { profile: Profile | undefined }): ReactElement {
  const [updateSettings, { isLoading: isSaving }] = useUpdateSettingsMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentCurrency = profile?.settings.reportingCurrency;

  async function saveCurrency(reportingCurrency: string): Promise<void> {
    if (reportingCurrency === currentCurrency) return;

    const { error } = await updateSettings({ reportingCurrency });
    if (error) showErrorMessage(`We couldn’t change your currency. ${getErrorMessage(error)}`);
    else showSuccessMessage(`Your figures are now shown in ${reportingCurrency}`);
  }

  return (
    <>
      <SettingRow
        icon="cash-outline"
        title="Reporting currency"
        value={isSaving ? 'Saving…' : currentCurrency}
        needsConnection
        isDisabled={!profile || isSaving}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title="Reporting currency"
        options={listCurrencyOptions(profile?.availableCurrencies ?? [])}
        value={currentCurrency}
        onChange={(currency) => void saveCurrency(currency)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
