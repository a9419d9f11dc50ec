/** Group-buy platforms. Their names are the locale keys `platforms.<id>`. */
export const PLATFORMS = ['meituan', 'douyin', 'dianping', 'kuaishou', 'amap', 'groupon', 'other'];
