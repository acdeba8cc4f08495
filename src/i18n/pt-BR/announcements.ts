export const announcements = {
  title: 'Comunicados',
  detailTitle: 'Comunicado',
  new: 'Novo',
  readBy: 'Lido por {{readCount}} de {{total}}',
  receipts: {
    read: 'Já leram',
    unread: 'Ainda não leram',
  },
  fields: {
    title: 'Título',
    body: 'Mensagem',
  },
  create: {
    title: 'Novo comunicado',
    submit: 'Publicar',
    done: 'Comunicado publicado',
    notice: 'Toda a equipe é notificada, e você acompanha quem leu.',
  },
  edit: {
    title: 'Editar comunicado',
    submit: 'Salvar',
    done: 'Comunicado salvo',
    notice: 'A equipe não é notificada de novo, e as leituras são mantidas.',
  },
  delete: {
    title: 'Excluir o comunicado?',
    message: 'Ele some para toda a equipe, junto com o registro de quem leu.',
    done: 'Comunicado excluído',
  },
  empty: {
    title: 'Nenhum comunicado',
    author: 'Avise toda a equipe de uma vez e veja quem leu.',
    reader: 'Os avisos da empresa aparecem aqui.',
  },
};
