import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Notice } from '../common/Notice';

interface FormErrorNoticeProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
}

/** Shows the failure of a form's last submission that belongs to no field. */
export function FormErrorNotice<Values extends FieldValues, Output>({
  control,
}: FormErrorNoticeProps<Values, Output>): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message === undefined ? null : <Notice kind="error" message={message} />;
}
