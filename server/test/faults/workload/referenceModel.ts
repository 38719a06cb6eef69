import Big from 'big.js';

function sumAmounts(entries) {
  return entries.reduce((sum, { amount }) => sum.plus(amount), new Big(0));
}

/** The bank's books, kept from the server's acknowledgements alone. */
export class ReferenceModel {
  /** Each is `{ payer, amount, bookedAt }`. */
  deposits = [];
  /** Each is `{ id, payer, reference, amount, status, bookedAt }`. `status` is `open` until a final one is known. */
  payments = [];

  listOpenPayments() {
    return this.payments.filter(({ status }) => status === 'open');
  }

  getDepositTotal(payer, time = new Date()) {
    return sumAmounts(this.deposits.filter((deposit) => deposit.payer === payer && deposit.bookedAt <= time));
  }

  /** The balance that the booking system reports in an extract taken at `time`. */
  getBookedBalance(payer, time = new Date()) {
    const debits = this.payments.filter(
      (payment) => payment.payer === payer && payment.status === 'executed' && payment.bookedAt <= time,
    );
    return this.getDepositTotal(payer, time).minus(sumAmounts(debits));
  }

  getAvailableCash(payer) {
    const openPayments = this.listOpenPayments().filter((payment) => payment.payer === payer);
    return this.getBookedBalance(payer).minus(sumAmounts(openPayments));
  }
}
