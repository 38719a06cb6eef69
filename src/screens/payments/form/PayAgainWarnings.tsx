import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '../../../components/common/Notice';
import { SPACING } from '../../../constants/layout';
import type { Beneficiary, Payment } from '../../../services/api/api.generated';
import { isPaymentInProgress } from '../common/isPaymentInProgress';
import { formatBankDetails } from '../common/paymentText';

interface PayAgainWarningsProps {
  sourcePayment: Payment;
  beneficiaries: Beneficiary[];
}

export function PayAgainWarnings({ sourcePayment, beneficiaries }: PayAgainWarningsProps): ReactElement {
  const beneficiary = beneficiaries.find(({ id }) => id === sourcePayment.beneficiaryId);
  const haveDetailsChanged =
    beneficiary !== undefined &&
    formatBankDetails(beneficiary) !== formatBankDetails(sourcePayment.beneficiary);

  return (
    <>
      {isPaymentInProgress(sourcePayment) && (
        <Notice
          kind="warning"
          title="This will be a second payment."
          message="Your earlier one is still in progress."
          style={styles.warning}
        />
      )}
      {haveDetailsChanged && (
        <Notice
          kind="warning"
          title="The bank details have changed."
          message={`Your earlier payment to ${sourcePayment.beneficiary.name} used a different account.`}
          style={styles.warning}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warning: { marginBottom: SPACING.md },
});
