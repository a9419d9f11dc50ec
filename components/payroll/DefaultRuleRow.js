import { useState } from 'react';
import { getCommissionRulePath } from '../../domain/payroll/paths.js';
import { useFormat } from '../../hooks/useFormat';
import { useDocument } from '../../hooks/useSubscription';
import { formatCommissionRule } from '../../lib/payroll/formatPay';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { CommissionRuleSheet } from './CommissionRuleSheet';

export function DefaultRuleRow() {
  const format = useFormat();
  const { data: rule } = useDocument(getCommissionRulePath(null));
  const [isEditing, setIsEditing] = useState(false);
  if (rule === undefined) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          icon="percent"
          tone="held"
          title={format.t('payroll.defaultRule')}
          subtitle={formatCommissionRule(format, rule)}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isEditing && <CommissionRuleSheet coachId={null} rule={rule} onClose={() => setIsEditing(false)} />}
    </>
  );
}
