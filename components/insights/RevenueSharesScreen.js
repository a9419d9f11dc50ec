import { useTranslation } from 'react-i18next';
import { saveSharesSchema } from '../../domain/insights/schemas.js';
import { compareAmounts, sumAmounts } from '../../domain/money.js';
import { amountSchema } from '../../domain/schemas.js';
import { useFormat } from '../../hooks/useFormat';
import { useFormField } from '../../hooks/useFormField';
import { spacing } from '../../lib/design/tokens';
import { useStaff } from '../../providers/StaffContext';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { ValueRow } from '../ui/ValueRow';
import { FinanceSettingsScreen } from './FinanceSettingsScreen';

function SharesField() {
  const { t, formatPercent } = useFormat();
  const { value: shares, error, setValue } = useFormField('shares');
  const totalPct = sumAmounts(shares.map(({ percent }) => amountSchema.safeParse(percent).data ?? 0));
  return (
    <>
      {shares.map((share, index) => (
        <Row key={index} align="flex-start">
          <Column style={{ flex: 2 }}>
            <TextField name={`shares.${index}.name`} label={t('insights.shares.name', { number: index + 1 })} />
          </Column>
          <Column fill>
            <TextField name={`shares.${index}.percent`} label={t('insights.shares.percent')} inputMode="decimal" />
          </Column>
          <Column style={{ paddingTop: spacing.xl }}>
            <IconButton
              icon="trash-2"
              isPlain
              color="muted"
              label={t('insights.shares.remove', { number: index + 1 })}
              onPress={() => setValue(shares.filter((other) => other !== share))}
            />
          </Column>
        </Row>
      ))}
      <ValueRow
        isTotal
        label={t('common.total')}
        value={formatPercent(totalPct)}
        color={compareAmounts(totalPct, 100) === 0 ? 'accent' : 'warning'}
      />
      <Field hint={t('insights.shares.hint')} error={error} />
      <Button
        variant="secondary"
        icon="plus"
        label={t('insights.shares.add')}
        onPress={() => setValue([...shares, { name: '', percent: '' }])}
      />
    </>
  );
}

export function RevenueSharesScreen() {
  const { t } = useTranslation();
  const { user } = useStaff();
  const defaultShares = [user.name, t('insights.shares.staffPool'), t('insights.shares.reserve')].map((name) => ({
    name,
    percent: '',
  }));
  return (
    <FinanceSettingsScreen
      title={t('insights.settings.revenue_split')}
      commandName="saveRevenueShares"
      schema={saveSharesSchema}
      getInitialValues={({ shares }) => ({ shares: shares ?? defaultShares })}
    >
      <SharesField />
    </FinanceSettingsScreen>
  );
}
