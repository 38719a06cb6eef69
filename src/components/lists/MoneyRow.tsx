import type { ComponentProps, ReactElement } from 'react';

import { MoneyText } from '../common/MoneyText';
import { DetailRow } from './DetailRow';

type MoneyRowProps = Omit<ComponentProps<typeof DetailRow>, 'value'> & ComponentProps<typeof MoneyText>;

/** A `DetailRow` whose value is an amount. */
export function MoneyRow({ label, badge, isTotal, ...moneyProps }: MoneyRowProps): ReactElement {
  return (
    <DetailRow
      label={label}
      badge={badge}
      isTotal={isTotal}
      value={<MoneyText variant="label" weight={isTotal ? 'semibold' : 'medium'} {...moneyProps} />}
    />
  );
}
