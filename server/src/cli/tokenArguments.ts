import { InvalidArgumentError } from 'commander';

import type { Schemas } from '../http/apiTypes.js';
import { isUuid } from '../http/formats.js';
import { normalizeLine } from '../text/pastedText.js';

type StaffRole = Schemas['StaffRole'];

export const STAFF_ROLES: StaffRole[] = ['support', 'importer', 'publisher', 'approver'];
export const MAX_LIFETIME_DAYS = 365;
const MAX_NAME_LENGTH = 100;

export function parseStaffName(text: string): string {
  const name = normalizeLine(text);
  if (name === '' || name.length > MAX_NAME_LENGTH) {
    throw new InvalidArgumentError(`Expected 1 to ${MAX_NAME_LENGTH} characters.`);
  }
  return name;
}

function parseRole(text: string): StaffRole {
  const role = STAFF_ROLES.find((candidate) => candidate === text.trim().toLowerCase());
  if (!role) throw new InvalidArgumentError(`"${text}" is not one of ${STAFF_ROLES.join(', ')}.`);
  return role;
}

export function parseRoles(text: string): StaffRole[] {
  return [...new Set(text.split(',').map(parseRole))];
}

export function parseLifetimeDays(text: string): number {
  if (!/^[1-9]\d*$/.test(text) || Number(text) > MAX_LIFETIME_DAYS) {
    throw new InvalidArgumentError(`Expected an integer from 1 to ${MAX_LIFETIME_DAYS}.`);
  }
  return Number(text);
}

export function parseTokenId(text: string): string {
  if (!isUuid(text)) throw new InvalidArgumentError('Expected an ID from list-tokens.');
  return text;
}
