import { MAX_REQUEST_BYTES } from '../../domain/commands.js';
import { DomainError } from '../../domain/errors.js';
import { validateInput } from '../../domain/schemas.js';

const MAX_REPORTED_ISSUES = 20;

export function parseInput(schema, input, maxBytes = MAX_REQUEST_BYTES) {
  const byteCount = Buffer.byteLength(JSON.stringify(input ?? null));
  if (byteCount > maxBytes) {
    throw new DomainError('REQUEST_TOO_LARGE', `input size ${byteCount} exceeds ${maxBytes} bytes`);
  }
  const { data, issues } = validateInput(schema, input);
  if (issues.length > 0) {
    const reportedIssues = issues.slice(0, MAX_REPORTED_ISSUES);
    const causes = reportedIssues.map(({ field, reason }) => `${field}: ${reason}`).join(', ');
    throw new DomainError('INVALID_INPUT', `input is invalid (${causes})`, { issues: reportedIssues });
  }
  return data;
}

/** Looks `name` up in a command or query table and validates `input` against its schema. */
export function parseRequest(definitions, name, input, auth) {
  if (!auth) throw new DomainError('UNAUTHENTICATED', `${name} requires a signed-in account`);
  if (typeof name !== 'string' || !Object.hasOwn(definitions, name)) {
    throw new DomainError('UNKNOWN_OPERATION', `no command or query is named ${JSON.stringify(name)}`);
  }
  const definition = definitions[name];
  return { definition, input: parseInput(definition.schema, input ?? {}, definition.maxBytes) };
}
