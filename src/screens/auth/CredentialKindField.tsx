import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Notice } from '../../components/common/Notice';
import { Touchable } from '../../components/common/Touchable';
import { Field } from '../../components/forms/Field';
import { RADIUS, SIZES, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import type { CredentialKind } from '../../services/api/api.generated';

const LABEL = 'What do you need?';

const OPTIONS = [
  { kind: 'password', label: 'Password', icon: 'key-outline' },
  { kind: 'pin', label: 'PIN', icon: 'keypad-outline' },
] as const;

/** By the kind of lockout, the consequence of choosing the other kind. */
const OTHER_KIND_WARNINGS: Record<CredentialKind, string> = {
  password: 'A temporary PIN won’t unlock your account. Request a temporary password first.',
  pin: 'A temporary password unlocks your account, but your PIN stays the same. If you’ve forgotten it, choose PIN.',
};

interface CredentialKindFieldProps {
  value: CredentialKind;
  lockoutKind: CredentialKind | null;
  onChange: (kind: CredentialKind) => void;
}

export function CredentialKindField({
  value,
  lockoutKind,
  onChange,
}: CredentialKindFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Field label={LABEL}>
      <View role="radiogroup" aria-label={LABEL} style={styles.options}>
        {OPTIONS.map(({ kind, label, icon }) => {
          const isSelected = kind === value;
          return (
            <Touchable
              key={kind}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(kind)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Icon name={icon} color={isSelected ? 'primary' : 'textMuted'} />
              <AppText weight={isSelected ? 'semibold' : 'medium'} color={isSelected ? 'primary' : 'text'}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {lockoutKind !== null && lockoutKind !== value && (
        <Notice kind="warning" message={OTHER_KIND_WARNINGS[lockoutKind]} style={styles.warning} />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    minWidth: '47%',
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  selected: { backgroundColor: colors.primaryTint, borderWidth: 2, borderColor: colors.primary },
  warning: { marginTop: SPACING.xs },
}));
