import accounts from './accounts.json';
import approvals from './approvals.json';
import attendance from './attendance.json';
import audit from './audit.json';
import bookings from './bookings.json';
import checkout from './checkout.json';
import closing from './closing.json';
import common from './common.json';
import counter from './counter.json';
import imports from './imports.json';
import insights from './insights.json';
import members from './members.json';
import payroll from './payroll.json';
import portal from './portal.json';
import promotions from './promotions.json';
import reports from './reports.json';
import staff from './staff.json';
import stock from './stock.json';
import tableSetup from './tableSetup.json';
import vouchers from './vouchers.json';

export const bundles = [
  accounts,
  approvals,
  attendance,
  audit,
  bookings,
  checkout,
  closing,
  common,
  counter,
  imports,
  insights,
  members,
  payroll,
  portal,
  promotions,
  reports,
  staff,
  stock,
  tableSetup,
  vouchers,
];
