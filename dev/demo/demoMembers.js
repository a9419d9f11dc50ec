// prettier-ignore
const MEMBER_NAMES = [
  'Chen Yu', 'Zhao Min', '王建国', 'Liu Yang', '李思远', 'Huang Lei', '张晓东', 'Daniel Wu', '刘佳', 'Zheng Kai',
  '陈志强', 'Sophie Tan', '杨帆', 'He Jun', '赵雪', 'Marcus Lee', '黄子轩', 'Luo Qing', '周敏', 'Tang Hao',
  '吴磊', 'Emma Clarke', '徐静怡', 'Song Jia', '孙浩然', 'Han Dong', '马超', 'Kevin Zhang', '朱琳', 'Feng Yi',
  '胡文博', 'Cao Rui', '郭涛', 'Oliver Grant', '何雨桐', 'Deng Chao', '高翔', 'Xie Na', '林晓峰', 'Grace Ho',
  '罗成', 'Pan Wei', '郑凯文', 'Yuan Bo', '梁静', 'Ethan Park', '谢天', 'Jiang Xin', '宋子豪', 'Cai Ming',
  '唐诗', 'Lucas Meyer', '许峰', 'Du Juan', '韩梅', 'Ye Fan', '曾毅', 'Nina Rossi', '欧阳明', 'Shen Yue',
];
const PHONE_PREFIXES = ['138', '135', '186', '150', '177', '159'];

/** In the order in which they joined. */
export const DEMO_MEMBERS = MEMBER_NAMES.map((name, index) => ({
  name,
  phone: `+86${PHONE_PREFIXES[index % PHONE_PREFIXES.length]}${57102468 + index * 370_913}`,
}));
