export const profile = {
  title: 'Perfil',
  notifications: 'Notificações',
  pixKey: 'Chave Pix',
  personalData: 'Meus dados',
  privacy: 'Privacidade',
  theme: 'Tema',
  themes: {
    system: 'Automático',
    dark: 'Escuro',
    light: 'Claro',
  },
  language: 'Idioma',
  languages: {
    'pt-BR': 'Português',
    en: 'English',
  },
  name: {
    title: 'Alterar nome',
    hint: 'É assim que a equipe da {{company}} vê você.',
  },
  password: {
    title: 'Alterar senha',
    current: 'Senha atual',
    notice: 'A senha vale para todas as suas empresas. Seus outros aparelhos serão desconectados.',
  },
  devices: {
    title: 'Aparelhos conectados',
    message: 'Não reconhece algum? Desconecte-o e altere sua senha.',
    unnamed: 'Aparelho sem nome',
    current: 'Este aparelho',
    lastUsed: 'Usado em {{instant}}',
    signOut: 'Desconectar',
    signOutTitle: 'Desconectar {{name}}?',
    signOutMessage: 'Esse aparelho vai precisar da sua senha para entrar de novo.',
    signedOut: 'Aparelho desconectado',
  },
  companies: {
    title: 'Trocar de empresa',
    current: 'Atual',
    message: 'Trabalha para outra empresa que usa o Prumo? Peça um convite para este mesmo e-mail.',
  },
  about: {
    title: 'Sobre',
    version: 'Versão',
    companyCode: 'Código da empresa',
    server: 'Servidor',
    notice:
      'O Prumo registra horas para gestão e cobrança. Não é um registrador de jornada certificado (Portaria MTP 671/2021), e suas faturas não são notas fiscais.',
  },
  help: {
    title: 'Ajuda',
    offline: {
      question: 'Posso apontar horas sem sinal?',
      answer:
        'Pode. O apontamento fica guardado no celular e é enviado quando a conexão voltar, com o app aberto. Se for recusado, ele aparece em Horas com o motivo, para você corrigir.',
    },
    dailyRate: {
      question: 'Quando vale a diária?',
      answer:
        'A partir de 6 horas trabalhadas, uma vez por dia, se você tiver uma diária cadastrada. Você pode trocar o tipo antes de salvar.',
    },
    nightWork: {
      question: 'E se o trabalho passar da meia-noite?',
      answer:
        'Informe o início e o fim normalmente e confirme que terminou no dia seguinte. As horas contam na data do início.',
    },
    correction: {
      question: 'Como corrijo um apontamento?',
      answer:
        'Abra-o em Horas e edite, enquanto estiver pendente ou rejeitado. Depois de aprovado, só um administrador pode reabri-lo.',
    },
    location: {
      question: 'O app acompanha minha localização?',
      answer:
        'Não. Com a sua permissão, ela é lida só enquanto o formulário de apontamento está aberto. Sem permissão, o apontamento é salvo sem local.',
    },
    lostPhone: {
      question: 'Perdi o celular. O que faço?',
      answer:
        'Entre em outro aparelho e altere sua senha no Perfil. Todos os outros aparelhos são desconectados na hora.',
    },
    invitation: {
      question: 'O convite não chegou. E agora?',
      answer:
        'Peça para a pessoa olhar o spam. Em Mais › Pessoas, você pode corrigir o e-mail ou reenviar o convite. Só o código mais recente funciona.',
    },
    rates: {
      question: 'Como reajusto o valor de alguém?',
      answer:
        'Abra a pessoa, altere os valores e escolha a data de início. Os apontamentos pendentes a partir dela são recalculados; os aprovados não mudam.',
    },
    deactivation: {
      question: 'Alguém saiu da empresa. O que faço?',
      answer:
        'Abra a pessoa e escolha Desativar. O app mostra os turnos, as ordens e os valores pendentes antes de encerrar o acesso.',
    },
    deletion: {
      question: 'Alguém pediu a exclusão dos dados. O que faço?',
      answer:
        'Quem tem conta pede em Perfil › Meus dados. Se a pessoa nunca aceitou o convite, abra o cadastro dela e escolha Excluir dados pessoais. Se tem conta e já foi desativada, fale com o suporte do Prumo.',
    },
  },
};
