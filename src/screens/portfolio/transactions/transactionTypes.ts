import type { IconName } from '../../../components/common/Icon';
import type { Tone } from '../../../constants/colors';
import type { TransactionType } from '../../../services/api/api.generated';

export const TRANSACTION_TYPES: {
  [Type in TransactionType]: { value: Type; label: string; icon: IconName; tone: Tone };
} = {
  buy: { value: 'buy', label: 'Buy', icon: 'add-outline', tone: 'primary' },
  sell: { value: 'sell', label: 'Sell', icon: 'remove-outline', tone: 'primary' },
  dividend: { value: 'dividend', label: 'Dividend', icon: 'cash-outline', tone: 'positive' },
  coupon: { value: 'coupon', label: 'Coupon', icon: 'ticket-outline', tone: 'positive' },
  fee: { value: 'fee', label: 'Fee', icon: 'receipt-outline', tone: 'warning' },
  deposit: { value: 'deposit', label: 'Deposit', icon: 'arrow-down-outline', tone: 'positive' },
  withdrawal: { value: 'withdrawal', label: 'Withdrawal', icon: 'arrow-up-outline', tone: 'neutral' },
  fx: { value: 'fx', label: 'Foreign exchange', icon: 'swap-horizontal-outline', tone: 'primary' },
  maturity: { value: 'maturity', label: 'Maturity', icon: 'calendar-outline', tone: 'primary' },
};
