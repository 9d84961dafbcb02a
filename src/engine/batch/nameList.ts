import { MAX_NAME_LENGTH } from '../../../schemas/material';
import { MAX_BATCH_SIZE } from '../../../schemas/nameBatch';
import { AppError } from '../../errors/AppError';

/** Returns one name for each line that is not blank, with its white space tidied. */
export function splitNameList(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]/)
    .map(line => line.replace(/\s+/g, ' ').trim())
    .filter(name => name !== '');
}

export function assertValidNames(names: string[]): void {
  if (names.length === 0) {
    throw new AppError('noNames');
  }
  if (names.length > MAX_BATCH_SIZE) {
    throw new AppError('tooManyNames', {
      nameCount: names.length,
      max: MAX_BATCH_SIZE,
    });
  }
  const longName = names.find(name => name.length > MAX_NAME_LENGTH);
  if (longName) {
    throw new AppError('nameTooLong', {
      start: longName.slice(0, 20),
      max: MAX_NAME_LENGTH,
    });
  }
}
