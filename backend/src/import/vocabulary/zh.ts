import type { Synonyms } from './synonyms'

const DAILY_RATE = '日租金, 日租价, 每日租金'
const CLIENT_NAME = '客户名称, 客户姓名, 姓名, 承租人'
const SURNAME = '姓, 姓氏'
const ITEM_NAME = '物品名称, 商品名称, 设备名称, 品名'

export const zh: Synonyms = {
  headers: {
    items: {
      name: ITEM_NAME,
      category: '类别, 分类',
      dailyRate: DAILY_RATE,
      code: '资产编号, 货号',
      stockQuantity: '库存',
    },
    clients: {
      name: `${CLIENT_NAME}, 名称, ${SURNAME}`,
      email: '电子邮箱, 邮箱',
      phone: '联系电话, 手机号, 手机',
      taxId: '纳税人识别号',
    },
    bookings: {
      reference: '订单号, 合同编号',
      client: CLIENT_NAME,
      item: `${ITEM_NAME}, 车牌号`,
      start: '开始日期, 起租日期',
      end: '结束日期, 归还日期',
      dailyRate: DAILY_RATE,
      price: '单价',
      rowTotal: '合计, 金额',
    },
  },
  values: { maintenance: '维修中', retired: '停用, 已售' },
  surnameHeaders: SURNAME,
  headerNotes: '必填, 选填, 元',
  months: {},
}
