import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { PASSWORD_RULES } from '../../utils/credentialRules';
import { joinLabels } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** Ticks off the password rules as the client types. */
export function PasswordChecklist({ password }: { password: string }): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {PASSWORD_RULES.map((rule) => {
        const isMet = rule.isMet(password);
        const color = isMet ? 'positive' : 'textMuted';
        return (
          <View
            key={rule.code}
            accessible
            role="listitem"
            aria-label={joinLabels(rule.label, isMet ? 'met' : 'not met')}
            style={styles.item}
          >
            <Icon name={isMet ? 'checkmark-circle' : 'ellipse-outline'} size={18} color={color} />
            <AppText variant="label" color={color} style={styles.label}>
              {rule.label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
});
