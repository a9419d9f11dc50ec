import { DomainError } from '../errors.js';

export const MAX_FILE_MEGABYTES = 5;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 200;
/** Rows per transaction. It keeps a batch of members, with its index entries, within Firestore's request limit. */
export const IMPORT_BATCH_SIZE = 200;

/** The encodings that a user can choose when a short CSV file is detected wrongly. */
export const TEXT_ENCODINGS = ['UTF-8', 'GB18030', 'Big5', 'windows-1252'];

const CODE_HEADERS = ['券码', '券号', '团购券码', '验证码', 'voucher code', 'voucher', 'redemption code', 'code'];
const SETTLE_VALUE_HEADERS = ['商家应得', '到手金额', '结算价', '结算金额', 'settle value', 'platform pays', 'payout'];

/**
 * For each kind: the permission that it needs, the actions that a row can end in, and its fields. `headers` are the
 * column titles that a field is known by, best first. A title that ends in `*` may be followed by a store's name.
 */
export const IMPORT_KINDS = {
  goods: {
    access: 'stock.manage',
    actions: ['added', 'changed', 'unchanged', 'refused'],
    fields: {
      name: {
        isRequired: true,
        headers: ['name', 'item name', 'product name', 'product', 'item', '商品名称', '名称', '商品'],
      },
      price: {
        isRequired: true,
        headers: ['price', 'default price', 'selling price', '售价', '零售价', '价格', '单价'],
      },
      variation: { headers: ['variation name', 'option 1 value', 'variation', '规格'] },
      category: { headers: ['category', 'categories', '分类', '类别', '商品分类'] },
      memberPrice: { headers: ['member price', '会员价', '会员价格'] },
      cost: { headers: ['cost', 'default unit cost', 'unit cost', '成本', '成本价', '进价', '进货价'] },
      barcode: { headers: ['barcode', 'gtin', 'ean', 'upc', '条码', '条形码', '商品条码'] },
      qty: { headers: ['in stock', 'current quantity*', 'stock', 'quantity', 'qty', '库存', '库存数量', '数量'] },
      warnLevel: { headers: ['low stock', 'stock alert count*', 'warning level', '库存预警', '预警值', '库存下限'] },
      tracksStock: { headers: ['track stock', '管理库存'] },
    },
  },
  members: {
    access: 'member.adjust',
    actions: ['added', 'unchanged', 'refused'],
    fields: {
      name: {
        isRequired: true,
        headers: ['name', 'member name', 'customer name', 'full name', '会员姓名', '姓名', '会员名称', '名称'],
      },
      phone: {
        isRequired: true,
        headers: ['phone', 'phone number', 'mobile', 'tel', '手机号', '手机号码', '手机', '电话'],
      },
      balance: { headers: ['balance', 'card balance', '余额', '总余额', '卡余额', '储值余额', '账户余额'] },
      bonusBalance: { headers: ['bonus', 'bonus balance', '赠送余额', '赠送金额', '赠金'] },
      points: { headers: ['points', 'points balance', '积分', '可用积分'] },
      lifetimeSpend: { headers: ['lifetime spend', 'total spent', 'total spend', '累计消费', '消费总额'] },
    },
  },
  vouchers: {
    access: 'voucher.manage',
    needsPlatform: true,
    actions: ['added', 'unchanged', 'refused'],
    fields: {
      code: { isRequired: true, headers: CODE_HEADERS },
      dealName: { headers: ['deal', 'deal name', '项目名称', '订单商品', '团购项目', '商品名称'] },
      faceValue: { headers: ['face value', 'value', 'price', '面值', '售价', '售卖金额'] },
      settleValue: { headers: SETTLE_VALUE_HEADERS },
      platform: { headers: ['platform', '平台'] },
    },
  },
  statement: {
    access: 'voucher.manage',
    needsPlatform: true,
    actions: ['paid', 'differs', 'unchanged', 'refused', 'missing'],
    fields: {
      code: { isRequired: true, headers: CODE_HEADERS },
      amount: { isRequired: true, headers: [...SETTLE_VALUE_HEADERS, 'net amount', 'amount paid', 'amount', '金额'] },
      entryType: { headers: ['流水类型', '交易类型', 'transaction type', 'type of entry', 'type', '类型'] },
    },
  },
};

export const IMPORT_ACCESS = [...new Set(Object.values(IMPORT_KINDS).map(({ access }) => access))];

/** The actions that write something. */
export const WRITING_ACTIONS = ['added', 'changed', 'paid', 'differs'];

export function assertFileSize(byteCount) {
  if (byteCount <= MAX_FILE_BYTES) return;
  throw new DomainError('IMPORT_FILE_TOO_LARGE', `file size ${byteCount} exceeds ${MAX_FILE_BYTES} bytes`, {
    limit: MAX_FILE_MEGABYTES,
  });
}
