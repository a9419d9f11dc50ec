import { useTranslation } from 'react-i18next';
import { saveCategorySchema } from '../../domain/stock/schemas.js';
import { NamedItemSheet } from './NamedItemSheet';

export function CategorySheet({ category, onSaved, onClose }) {
  const { t } = useTranslation();
  return (
    <NamedItemSheet
      commandName="saveCategory"
      schema={saveCategorySchema}
      input={category && { categoryId: category.id }}
      item={category}
      title={t('stock.addCategory')}
      placeholder={t('stock.categoryExample')}
      activeHint={t('stock.categoryInUseHint')}
      onSaved={({ categoryId }) => onSaved?.(categoryId)}
      onClose={onClose}
    />
  );
}
