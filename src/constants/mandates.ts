/** The label of each of the API's mandates. */
export const MANDATE_LABELS = {
  advisory: 'Advisory',
  discretionary: 'Discretionary',
  execution: 'Execution only',
} as const;
