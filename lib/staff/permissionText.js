// i18next reads a dot as nesting, so 'table.operate' has its texts under `permissions.table_operate`.
export function getPermissionText(t, permission) {
  const key = `permissions.${permission.replace('.', '_')}`;
  return { title: t(`${key}.title`), hint: t(`${key}.hint`) };
}
