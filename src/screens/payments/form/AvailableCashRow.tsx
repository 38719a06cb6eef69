import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Icon } from '../../../components/common/Icon';
import { MoneyText } from '../../../components/common/MoneyText';
import { Skeleton } from '../../../components/common/Skeleton';
import { Touchable } from '../../../components/common/Touchable';
import { Divider } from '../../../components/lists/Divider';
import { MoneyRow } from '../../../components/lists/MoneyRow';
import { RADIUS, SPACING } from '../../../constants/layout';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import type { LiveCash } from './useLiveCash';

/** The live available cash, which expands to show how it is made up. */
export function AvailableCashRow({
  balance,
  isLive,
  currency,
}: LiveCash & { currency: string }): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const moneyProps = { currency, isAlwaysVisible: true };

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        accessibilityHint="Shows how this figure is made up"
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <AppText variant="label" color="textMuted">
          Available
        </AppText>
        {isLive ? <Badge label="Live" tone="positive" hasDot /> : <Badge label="Not live" tone="warning" />}
        <View style={styles.figure}>
          {balance || !isLive ? (
            <MoneyText {...moneyProps} amount={balance?.availableCash ?? null} weight="semibold" />
          ) : (
            <Skeleton width={88} />
          )}
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="inputBorder" />
        </View>
      </Touchable>
      {isExpanded && (
        <View style={styles.breakdown}>
          <MoneyRow {...moneyProps} label="Account balance" amount={balance?.ledgerBalance ?? null} />
          <Divider />
          <MoneyRow {...moneyProps} label="Less reserved" amount={balance?.reservedAmount ?? null} />
          <Divider />
          <MoneyRow {...moneyProps} label="Less open payments" amount={balance?.openPaymentsAmount ?? null} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-start',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginLeft: 'auto' },
  breakdown: {
    marginBottom: SPACING.lg,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
}));
