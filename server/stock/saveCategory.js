import { queryCategories } from '../../domain/queries/stock.js';
import { saveCategorySchema } from '../../domain/stock/schemas.js';
import { assertNameUnused } from './assertNameUnused.js';

async function handleSaveCategory({ documents, services }, input) {
  const { categoryId = services.generateId(), name, active } = input;
  if (input.categoryId) await documents.getRequired(`categories/${categoryId}`);
  assertNameUnused(await documents.list(queryCategories()), { id: categoryId, name });
  documents.set(`categories/${categoryId}`, { name, active });
  return { categoryId };
}

export const saveCategory = { access: 'stock.manage', schema: saveCategorySchema, handler: handleSaveCategory };
