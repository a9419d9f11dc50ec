import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormField } from '../../hooks/useFormField';
import { stockSizes } from '../../lib/design/stock';
import { spacing } from '../../lib/design/tokens';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const CARD_STYLE = { paddingVertical: spacing.xs };
const NAME_ROW_STYLE = { marginLeft: -spacing.sm };

/** One goods item of a stock form, with its quantity in the field `qtyName`. `children` are further fields. */
export function StockLine({ goods, detail, qtyName, qtyLabel, onRemove, children }) {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField(qtyName);
  return (
    <Card isSubtle style={CARD_STYLE}>
      <Field error={error}>
        <Row gap="none" style={NAME_ROW_STYLE}>
          <IconButton
            icon="x"
            isPlain
            color="muted"
            label={t('stock.removeLine', { name: goods.name })}
            onPress={onRemove}
          />
          <Column gap="none" fill>
            <Text variant="strong">{goods.name}</Text>
            {detail && (
              <Text variant="meta" color="muted">
                {detail}
              </Text>
            )}
          </Column>
          <View style={{ width: stockSizes.qtyInputWidth }}>
            <Input
              label={`${qtyLabel}, ${goods.name}`}
              value={value}
              isInvalid={Boolean(error)}
              inputMode="numeric"
              onChangeText={setValue}
            />
          </View>
        </Row>
      </Field>
      {children}
    </Card>
  );
}
