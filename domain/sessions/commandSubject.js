/** The name of the table, goods, coach, member or package that a command is about; `session` is the one before it. */
export function getCommandSubject(session, { input, records }) {
  const { table, goods, coach, member, sessionPackage } = records;
  const line = session?.lines.find(({ id }) => id === input.lineId);
  return table?.label ?? (goods ?? coach ?? member ?? sessionPackage ?? line)?.name ?? null;
}
