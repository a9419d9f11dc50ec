import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useFormField';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Row';
import { CategorySheet } from './CategorySheet';

/** Pressing the chosen category again leaves the goods without one. */
export function CategoryField({ categories }) {
  const { t } = useTranslation();
  const { value: categoryId, error, setValue } = useFormField('categoryId');
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Field label={t('stock.category')} error={error}>
      <Row wrap style={{ rowGap: 0 }}>
        {categories
          .filter(({ id, active }) => active || id === categoryId)
          .map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === categoryId}
              onPress={() => setValue(id === categoryId ? null : id)}
            />
          ))}
        <Chip icon="plus" label={t('stock.addCategory')} onPress={() => setIsAdding(true)} />
      </Row>
      {isAdding && <CategorySheet onSaved={setValue} onClose={() => setIsAdding(false)} />}
    </Field>
  );
}
