import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BarRow } from '../../../components/charts/BarRow';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { SPACING } from '../../../constants/layout';
import type { MaturityYear } from '../../../services/api/api.generated';

interface MaturityLadderProps {
  ladder: MaturityYear[];
  currency: string;
}

export function MaturityLadder({ ladder, currency }: MaturityLadderProps): ReactElement {
  const allAmounts = ladder.map(({ amount }) => amount);
  return (
    <Card style={styles.card}>
      <AppText role="heading" weight="semibold" style={styles.title}>
        Maturing by year
      </AppText>
      {ladder.map(({ year, amount }) => (
        <BarRow key={year} label={String(year)} amount={amount} currency={currency} allAmounts={allAmounts} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm, marginBottom: SPACING.lg, paddingBottom: SPACING.md },
  title: { marginBottom: SPACING.xs },
});
