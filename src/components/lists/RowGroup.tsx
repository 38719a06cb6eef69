import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from '../common/Card';
import { Divider } from './Divider';

interface RowGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A few rows that share one card. Use `GroupedList` for a list of unbounded length. */
export function RowGroup({ style, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.card, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: 0 },
});
