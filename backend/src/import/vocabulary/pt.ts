import type { Synonyms } from './synonyms'

const DAILY_RATE = 'valor da diária, preço por dia, valor por dia, preço diário'
const CLIENT_NAME = 'nome do cliente, cliente, locatário'
const SURNAME = 'sobrenome'
const ITEM_NAME = 'nome do item, artigo, produto, equipamento, veículo, imóvel'

export const pt: Synonyms = {
  headers: {
    items: {
      name: ITEM_NAME,
      dailyRate: `${DAILY_RATE}, preço, valor`,
      code: 'código do item, patrimônio',
      stockQuantity: 'estoque, qtd',
      weeklyRate: 'preço por semana, valor semanal',
      monthlyRate: 'preço por mês, valor mensal',
    },
    clients: {
      name: `${CLIENT_NAME}, nome completo, ${SURNAME}, razão social`,
      phone: 'celular, telemóvel',
      address: 'morada',
      taxId: 'CPF/CNPJ, CNPJ, CPF',
      postcode: 'CEP',
    },
    bookings: {
      reference: 'número da reserva, número do contrato',
      client: CLIENT_NAME,
      item: `${ITEM_NAME}, placa`,
      start: 'data de início, retirada',
      end: 'data de término, data de fim, término, devolução',
      quantity: 'qtd',
      dailyRate: DAILY_RATE,
      price: 'preço unitário, valor unitário, aluguel',
      rowTotal: 'valor total, valor',
    },
  },
  surnameHeaders: SURNAME,
  ambiguousNameHeaders: 'nome',
  values: {
    available: 'ativo, alugado',
    maintenance: 'em manutenção, conserto',
    retired: 'inativo',
    requested: 'pendente, orçamento',
    completed: 'concluído, devolvido',
  },
  headerNotes: 'obrigatório',
  months: {},
}
