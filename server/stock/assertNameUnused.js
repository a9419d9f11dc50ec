import { DomainError } from '../../domain/errors.js';

/** Refuses `name` if one of `siblings` other than `id` has it, in any letter case. */
export function assertNameUnused(siblings, { id, name }) {
  if (siblings.some((sibling) => sibling.id !== id && sibling.name?.toLowerCase() === name.toLowerCase())) {
    throw new DomainError('STOCK_NAME_TAKEN', `name "${name}" is in use`, { field: 'name', name });
  }
}
