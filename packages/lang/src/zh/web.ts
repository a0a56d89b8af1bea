export const web = {
  skipToContent: '跳到正文',
  moreActionsFor: '{{name}}的更多操作',
  showOptions: '显示选项',
  hideOptions: '隐藏选项',
  noSelection: '未选择',
  resetFilters: '重置',
  sort: { ascending: '{{label}}（升序）', descending: '{{label}}（降序）' },
  paging: {
    range: '第 {{first}} 至 {{last}} 行',
    previous: '上一页',
    next: '下一页',
    failed: '无法加载更多，请重试。',
  },
  notFound: { title: '找不到页面', hint: '此页面不存在，或您无权访问。', action: '前往首页' },
  error: {
    title: '无法显示此页面',
    unexpected: '出了点问题，重新加载通常可以解决。',
    outdated: 'Rentlark 可能已更新。请重新加载以获取最新版本。',
    offline: '此页面尚未保存到本设备。请在联网后重新加载。',
    reload: '重新加载',
  },
}
