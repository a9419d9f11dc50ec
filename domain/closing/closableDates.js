import { getArchiveCutoffDate } from '../archive/archiveCutoff.js';
import { DomainError } from '../errors.js';

/** The ledger of an archived date has moved, so its close can be neither computed nor undone. */
export function assertDateClosable(date, today) {
  if (date > today) throw new DomainError('DAY_IN_FUTURE', `date ${date} is after today ${today}`, { date });
  const cutoffDate = getArchiveCutoffDate(today);
  if (date < cutoffDate) {
    throw new DomainError('DAY_ARCHIVED', `date ${date} is before the archive cutoff ${cutoffDate}`, { date });
  }
}
