import { DomainError } from '../../domain/errors.js';

/** To a member, a deactivated store does not exist. */
export function assertStoreActive({ id, active }) {
  if (!active) throw new DomainError('NOT_FOUND', `store ${id} is not active`);
}
