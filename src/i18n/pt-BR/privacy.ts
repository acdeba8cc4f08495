export const privacy = {
  personalData: 'Meus dados',
  download: {
    title: 'Uma cópia do que é seu',
    text_one: 'Sua conta e tudo o que está ligado a você em {{company}}, em um arquivo.',
    text_other:
      'Sua conta e tudo o que está ligado a você nas suas {{count}} empresas, em um arquivo.',
    password: 'Sua senha',
    fileName: 'meus-dados-prumo',
    action: 'Baixar meus dados',
  },
  effects: {
    title: 'Como funciona a exclusão',
    erased: {
      title: 'O que é apagado',
      text: 'Em todas as suas empresas: nome, e-mail, senha, sessões, chave Pix, locais de check-in, observações, comentários, notificações, conversas com o assistente e turnos futuros.',
    },
    kept: {
      title: 'O que fica',
      text: 'Horas e valores, como “Usuário removido”. Antes, a empresa pode exportar seus apontamentos e repasses, que ela precisa guardar.',
    },
    deadline: {
      title: 'Quando',
      text: 'Você tem 7 dias para desistir. Depois disso é definitivo, e fica pronto em até 15 dias do pedido. Nenhum administrador pode impedir.',
    },
  },
  request: {
    open: 'Pedir exclusão dos dados',
    title: 'Excluir meus dados',
    submit: 'Confirmar pedido',
    sent: 'Pedido de exclusão enviado',
    password: 'Confirme com a sua senha',
    onlyAdmin:
      'Só você administra {{companies}}. Nomeie outro administrador ou confirme o encerramento.',
    nameSuccessor: 'Nomear administrador',
    closeCompany: 'Encerrar a empresa',
    closeCompanyHint: 'Na exclusão, toda a equipe perde o acesso.',
  },
  anonymization: {
    title: 'Excluir dados pessoais',
    message:
      'Use quando a pessoa pedir. Como ela não tem conta, o pedido é feito por você. Nome, e-mail, observações e turnos futuros são apagados; horas e valores ficam.',
    exportFirst:
      'Antes, exporte os registros que a empresa precisa guardar e pague o que estiver em aberto.',
    warning: 'A exclusão é imediata e não pode ser desfeita.',
    submit: 'Excluir agora',
    done: 'Dados excluídos',
  },
  own: {
    status: 'Exclusão pedida',
    dueOn: 'Seus dados serão excluídos até',
    withdrawableUntil: 'Você pode desistir até {{instant}}. Baixe seus dados antes disso.',
    withdraw: 'Desistir do pedido',
    withdrawn: 'Pedido retirado',
  },
  requests: {
    title: 'Exclusão de dados',
    notice: 'A exclusão acontece sozinha, 7 dias após o pedido. Horas e valores ficam, sem o nome.',
    open: { title: 'Em andamento', subtitle: 'Pediu em {{instant}}' },
    completed: { title: 'Concluídos', subtitle: 'Excluído em {{instant}}' },
    exportBy:
      'Até {{instant}}, exporte os registros que a empresa precisa guardar e pague o que estiver em aberto.',
    records: { time: 'Apontamentos', payment: 'Repasses' },
    empty: {
      title: 'Nenhum pedido de exclusão',
      message: 'Quando alguém pedir pelo Perfil, você recebe um aviso e exporta os registros aqui.',
    },
  },
  policy: {
    title: 'Privacidade',
    headline: 'Só o que o trabalho pede',
    summary:
      'A empresa para a qual você trabalha usa o Prumo para organizar, aprovar e pagar serviços, e é a responsável pelos seus dados (LGPD). O app não tem anúncios nem rastreamento de uso.',
    sections: {
      collected: 'O que é guardado, e até quando',
      shared: 'Quem tem acesso',
      rights: 'Seus direitos',
    },
    topics: {
      account: {
        title: 'Conta',
        text: 'Nome, e-mail, idioma e a senha, guardada de forma irreversível. Até você pedir a exclusão.',
      },
      work: {
        title: 'Trabalho',
        text: 'Apontamentos, turnos, ordens, comentários e pedidos de material. Na exclusão, observações e comentários são apagados; horas e valores ficam, sem o seu nome.',
      },
      location: {
        title: 'Localização',
        text: 'Um ponto por apontamento, só com a sua permissão e com o formulário aberto. Nunca em segundo plano. Até você pedir a exclusão.',
      },
      payment: {
        title: 'Pagamento',
        text: 'Seus valores de hora e diária e seus repasses ficam com a empresa. A chave Pix fica até você removê-la.',
      },
      devices: {
        title: 'Aparelhos',
        text: 'O nome do aparelho e o endereço de notificações, até você sair ou ficar 30 dias sem usar. O celular guarda as últimas telas até você sair, e os registros não enviados até o envio.',
      },
      assistant: {
        title: 'Assistente',
        text: 'Suas perguntas e as respostas, por 90 dias ou até você limpar. São processadas no servidor do Prumo, sem serviço externo.',
      },
      imports: {
        title: 'Planilhas importadas',
        text: 'O arquivo não é guardado. As linhas com erro ficam por 7 dias.',
      },
      activity: {
        title: 'Atividade',
        text: 'Quem mudou o quê, suas notificações e os comunicados que você leu. Na exclusão, só fica o histórico de mudanças, sem os seus dados pessoais.',
      },
      company: {
        title: 'Sua empresa',
        text: 'Administradores e escritório veem seus apontamentos, com valor e local. Só administradores veem sua chave Pix e seus repasses. Colegas de uma ordem veem seu nome e seus comentários. Outras empresas não veem nada.',
      },
      maps: {
        title: 'Google Maps',
        text: 'Ao abrir um mapa, o Google recebe a área exibida e dados técnicos do aparelho, como o endereço IP.',
      },
      crashes: {
        title: 'Firebase Crashlytics',
        text: 'Se o app falhar, o Google recebe um relatório técnico com o modelo do aparelho e um identificador da instalação, sem seu nome, e-mail ou registros.',
      },
      access: {
        title: 'Ver e corrigir',
        text: 'Baixe tudo em Perfil › Meus dados. Seu nome e sua chave Pix você altera no Perfil.',
      },
      deletion: {
        title: 'Excluir',
        text: 'Peça em Perfil › Meus dados; fica pronto em até 15 dias. Se você não tem mais acesso, fale com a empresa.',
      },
    },
  },
};
