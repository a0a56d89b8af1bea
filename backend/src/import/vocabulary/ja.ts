import type { Synonyms } from './synonyms'

const DAILY_RATE = '日額, 日額料金, 1日料金'
const CLIENT_NAME = '顧客名, お客様名, 氏名'
const SURNAME = '姓, 名字, 苗字'
const ITEM_NAME = '物件名, 商品名, 品名, 機材名, 車両名'

export const ja: Synonyms = {
  headers: {
    items: {
      name: ITEM_NAME,
      category: '分類',
      dailyRate: DAILY_RATE,
      code: '管理番号, 商品コード, 品番',
      deposit: '敷金, デポジット',
      stockQuantity: '在庫数, 在庫',
    },
    clients: {
      name: `${CLIENT_NAME}, 名前, ${SURNAME}, 会社名`,
      legalName: '会社名',
      email: 'メールアドレス, メール',
      phone: '電話番号, 携帯番号',
    },
    bookings: {
      reference: '予約番号, 契約番号',
      client: `${CLIENT_NAME}, 会社名`,
      item: ITEM_NAME,
      start: '開始日, 貸出日',
      end: '終了日, 返却日',
      dailyRate: DAILY_RATE,
      price: '単価',
      rowTotal: '合計, 金額',
      notes: '備考',
    },
  },
  values: { maintenance: '修理中', retired: '廃棄, 売却済み' },
  surnameHeaders: SURNAME,
  ambiguousNameHeaders: '名前',
  headerNotes: '必須, 任意, 円, 税込, 税抜',
  months: {},
}
