import { listAuditFacts } from '../../lib/audit/listAuditFacts';
import { getPermissionText } from '../../lib/staff/permissionText';
import { useStaff } from '../../providers/StaffContext';
import { useAssignmentText } from '../staff/useAssignmentText';
import { useFormat } from '../useFormat';

/** Returns a function that puts an audit entry into words.  */
export function useAuditText() {
  const { t, formatMoney, formatDate, formatMonth, formatDateTime } = useFormat();
  const { chainStores } = useStaff();
  const { getRoleName, getStoreNames } = useAssignmentText();
  const formatters = {
    text: String,
    money: formatMoney,
    date: (date) => formatDate(date, 'long'),
    month: formatMonth,
    method: (method) => t(`paymentMethods.${method}`),
    decision: (decision) => t(`audit.decisions.${decision}`),
    role: getRoleName,
    stores: (storeIds) => getStoreNames({ storeIds }),
    permissions: (permissions) =>
      permissions.map((permission) => getPermissionText(t, permission).title).join(t('staff.listSeparator')),
  };

  return function describeEntry(entry) {
    const getStaffName = (userId) => entry.staffNames[userId];
    const store = chainStores.find(({ id }) => id === entry.storeId);
    return {
      action: t([`commands.${entry.commandName}`, 'audit.otherAction']),
      userName: entry.userName ?? getStaffName(entry.userId) ?? t('audit.member'),
      storeName: store?.name,
      time: formatDateTime(entry.at, store?.timezone),
      facts: listAuditFacts(entry, { ...formatters, staff: getStaffName }),
    };
  };
}
