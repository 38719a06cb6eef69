import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  counter,
  children,
}: FieldProps & { counter?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="label" weight="medium" style={styles.label}>
          {label}
        </AppText>
        {counter !== undefined && (
          <AppText variant="caption" color="textMuted" isTabular>
            {counter}
          </AppText>
        )}
      </View>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="footnote" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
