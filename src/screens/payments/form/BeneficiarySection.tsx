import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Icon } from '../../../components/common/Icon';
import { IconDisc } from '../../../components/common/IconDisc';
import { Touchable } from '../../../components/common/Touchable';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SPACING } from '../../../constants/layout';
import type { Beneficiary } from '../../../services/api/api.generated';
import type { Option } from '../../../types/option';
import { BeneficiaryFields } from '../beneficiaries/BeneficiaryFields';
import { formatBankDetails } from '../common/paymentText';
import { NEW_BENEFICIARY_ID, type PaymentValues } from './paymentSchema';
import { PickerRow } from './PickerRow';

const NEW_BENEFICIARY_OPTION = {
  value: NEW_BENEFICIARY_ID,
  label: 'New beneficiary',
  description: 'Enter their bank details',
};

function createOption(beneficiary: Beneficiary): Option<string> {
  return { value: beneficiary.id, label: beneficiary.name, description: formatBankDetails(beneficiary) };
}

export function BeneficiarySection({ beneficiaries }: { beneficiaries: Beneficiary[] }): ReactElement {
  const { control, setFocus } = useFormContext<PaymentValues>();
  const { field, fieldState } = useController({ control, name: 'beneficiaryId' });
  const { field: shouldSave } = useController({ control, name: 'shouldSaveBeneficiary' });
  const savedBeneficiary = beneficiaries.find(({ id }) => id === field.value);
  const isNew = field.value === NEW_BENEFICIARY_ID;

  return (
    <RowGroup>
      {(beneficiaries.length > 0 || !isNew) && (
        <PickerRow
          label="Pay to"
          placeholder="Choose a beneficiary"
          missingOptionError="That beneficiary has been deleted. Choose who to pay"
          leading={
            savedBeneficiary ? (
              <Avatar name={savedBeneficiary.name} />
            ) : (
              <IconDisc icon={isNew ? 'person-add-outline' : 'person-outline'} />
            )
          }
          options={[NEW_BENEFICIARY_OPTION, ...beneficiaries.map(createOption)]}
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      )}
      {isNew && <BeneficiaryFields onComplete={() => setFocus('amount')} />}
      {isNew && (
        <Touchable
          role="checkbox"
          aria-checked={shouldSave.value}
          onPress={() => shouldSave.onChange(!shouldSave.value)}
          style={styles.saveRow}
        >
          <AppText weight="medium" style={styles.saveLabel}>
            Save for next time
          </AppText>
          <Icon
            name={shouldSave.value ? 'checkbox' : 'square-outline'}
            size={24}
            color={shouldSave.value ? 'primary' : 'inputBorder'}
          />
        </Touchable>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  saveRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  saveLabel: { flex: 1 },
});
