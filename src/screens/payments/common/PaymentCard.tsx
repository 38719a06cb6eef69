import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { MoneyText } from '../../../components/common/MoneyText';
import { DetailRow } from '../../../components/lists/DetailRow';
import { MoneyRow } from '../../../components/lists/MoneyRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SPACING } from '../../../constants/layout';
import type { Payment } from '../../../services/api/api.generated';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { PaymentStatusBadge } from './PaymentStatusBadge';
import { formatBankDetails } from './paymentText';

/** A payment's amount, beneficiary and terms. A draft always shows its amounts, for the client to check. */
export function PaymentCard({ payment }: { payment: Payment }): ReactElement {
  const { beneficiary, currency, debitCurrency, exchangeRate, isDebitIndicative } = payment;
  const isDraft = payment.status === 'draft';
  const accountName = payment.portfolioName ?? `Account ending ${payment.accountEnding}`;

  return (
    <RowGroup>
      <View>
        <View style={styles.headline}>
          <MoneyText amount={payment.amount} currency={currency} variant="amount" isAlwaysVisible={isDraft} />
          <AppText color="textMuted" align="center">
            to <AppText weight="semibold">{beneficiary.name}</AppText>
          </AppText>
          {!isDraft && (
            <View style={styles.status}>
              <PaymentStatusBadge status={payment.status} />
            </View>
          )}
        </View>
        <DetailRow
          label={beneficiary.iban === null ? 'Account' : 'IBAN'}
          value={formatBankDetails(beneficiary)}
        />
      </View>
      {beneficiary.bic !== null && <DetailRow label="BIC" value={beneficiary.bic} />}
      <DetailRow label="From" value={joinDetails(accountName, debitCurrency)} />
      {exchangeRate !== null && (
        <MoneyRow
          label="Cost"
          badge={isDebitIndicative && <Badge label="Indicative" tone="neutral" />}
          amount={payment.debitAmount}
          currency={debitCurrency}
          isAlwaysVisible={isDraft}
        />
      )}
      {exchangeRate !== null && (
        <DetailRow label="Rate" value={`1 ${currency} = ${exchangeRate} ${debitCurrency}`} />
      )}
      <DetailRow label="Reference" value={payment.reference} />
      <DetailRow label="Execution date" value={formatDate(payment.executionDate, 'weekdayDate')} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  status: { marginTop: SPACING.sm },
});
