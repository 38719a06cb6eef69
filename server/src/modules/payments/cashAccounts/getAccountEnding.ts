const ENDING_LENGTH = 4;

export function getAccountEnding(ibanOrAccount: string): string {
  return ibanOrAccount.replaceAll(/[^A-Za-z0-9]/g, '').slice(-ENDING_LENGTH);
}
