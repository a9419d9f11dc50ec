import * as approvals from './approvals/index.js';
import * as attendance from './attendance/index.js';
import * as audit from './audit/index.js';
import * as bookings from './bookings/index.js';
import * as checkout from './checkout/index.js';
import * as closing from './closing/index.js';
import * as imports from './imports/index.js';
import * as insights from './insights/index.js';
import * as members from './members/index.js';
import * as payroll from './payroll/index.js';
import * as portal from './portal/index.js';
import * as promotions from './promotions/index.js';
import * as reports from './reports/index.js';
import * as sessions from './sessions/index.js';
import * as setup from './setup/index.js';
import * as staff from './staff/index.js';
import * as stock from './stock/index.js';
import * as tables from './tables/index.js';
import * as vouchers from './vouchers/index.js';

const features = [
  approvals,
  attendance,
  audit,
  bookings,
  checkout,
  closing,
  imports,
  insights,
  members,
  payroll,
  portal,
  promotions,
  reports,
  sessions,
  setup,
  staff,
  stock,
  tables,
  vouchers,
];

export const commands = Object.assign({}, ...features.map((feature) => feature.commands));
export const queries = Object.assign({}, ...features.map((feature) => feature.queries));
