export const notifications = {
  title: 'Notificações',
  bell_one: 'Notificações, {{count}} não lida',
  bell_other: 'Notificações, {{count}} não lidas',
  unread: 'Não lida',
  markAll: 'Marcar todas como lidas',
  markedAll: 'Todas marcadas como lidas',
  filters: {
    all: 'Todas',
    unread: 'Não lidas',
  },
  empty: {
    all: {
      title: 'Nenhuma notificação',
      message: 'Aprovações, turnos, ordens de serviço e comunicados aparecem aqui.',
    },
    unread: {
      title: 'Tudo em dia',
      message: 'Você já leu todas as notificações.',
    },
  },
  permission: {
    undetermined: {
      title: 'Receba alertas neste celular',
      message: 'Veja as novidades na hora, em qualquer tela do Prumo.',
      action: 'Ativar alertas',
    },
    blocked: {
      title: 'Alertas bloqueados neste celular',
      message: 'As notificações continuam chegando na lista do app.',
      action: 'Abrir ajustes do celular',
    },
  },
  settings: {
    title: 'Ajustes de notificações',
    kinds: 'Avisar sobre',
    mutedHint: 'O que você desliga continua na lista, sem alerta e sem contar no sino.',
    device: 'Neste celular',
    timer: 'Lembrete do cronômetro',
    timerHint: 'Avisa se ele ficar ligado por muito tempo',
  },
  kinds: {
    approval_pending: {
      label: 'Aprovações pendentes',
      hint: 'Horas e pedidos à espera de decisão',
    },
    order_update: {
      label: 'Ordens de serviço',
      hint: 'Atribuições, andamento e comentários',
    },
    announcement: {
      label: 'Comunicados',
      hint: 'Avisos da empresa',
    },
    event: {
      label: 'Outras novidades',
      hint: 'Horas, turnos, repasses e estoque',
    },
  },
};
