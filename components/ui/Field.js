import { Column } from './Column';
import { Text } from './Text';

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }) {
  return (
    <Column gap="xxs">
      {label && <Text variant="control">{label}</Text>}
      {children}
      {error || hint ? (
        <Text variant="meta" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      ) : null}
    </Column>
  );
}
