import { countStock, previewStockCount } from './countStock.js';
import { receivePurchase } from './receivePurchase.js';
import { saveCategory } from './saveCategory.js';
import { saveGoods } from './saveGoods.js';
import { saveWarehouse } from './saveWarehouse.js';
import { getGoodsCosts, listStockMoves } from './stockQueries.js';
import { transferStock } from './transferRequest.js';

export const commands = { saveGoods, saveCategory, saveWarehouse, receivePurchase, countStock, transferStock };
export const queries = { getGoodsCosts, listStockMoves, previewStockCount };
