export const DEMO_STORE_NAMES = { riverside: 'Riverside', oldTown: 'Old Town', westLake: 'West Lake' };

export const DEMO_STAFF = {
  owner: { name: 'Zhou Wei', roleId: 'owner', email: 'owner@baize.test', phone: '+8613900000001' },
  manager: {
    name: 'Wang Jing',
    roleId: 'manager',
    email: 'manager@baize.test',
    phone: '+8613900000002',
    storeKeys: ['riverside'],
  },
  cashier: {
    name: 'Li Na',
    roleId: 'cashier',
    email: 'cashier@baize.test',
    phone: '+8613900000003',
    storeKeys: ['riverside'],
  },
  coach: {
    name: 'Lin Feng',
    roleId: 'coach',
    email: 'coach@baize.test',
    phone: '+8613900000004',
    storeKeys: ['riverside'],
  },
  areaManager: {
    name: 'Xu Lei',
    roleId: 'manager',
    email: 'manager2@baize.test',
    phone: '+8613900000005',
    storeKeys: ['oldTown', 'westLake'],
  },
  secondCashier: {
    name: 'Sun Hao',
    roleId: 'cashier',
    email: 'cashier2@baize.test',
    phone: '+8613900000006',
    storeKeys: ['riverside', 'oldTown'],
  },
  secondCoach: {
    name: 'Gao Yan',
    roleId: 'coach',
    email: 'coach2@baize.test',
    phone: '+8613900000007',
    storeKeys: ['riverside', 'westLake'],
  },
};
