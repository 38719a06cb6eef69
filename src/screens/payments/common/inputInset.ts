/** The width that the gutters, a card and a field's frame take from an input, on both sides together. */
export const INPUT_INSET = 92;
