export const session = {
  tenantEntry: {
    title: 'Do turno ao pagamento, tudo no prumo.',
    message: 'Horas, agenda, ordens de serviço e financeiro da sua equipe de campo.',
    field: 'Domínio ou código da empresa',
    placeholder: 'suaempresa.com.br',
    submit: 'Continuar',
  },
  signIn: {
    title: 'Entrar na {{name}}',
    email: 'E-mail',
    password: 'Senha',
    submit: 'Entrar',
    expired: 'Sua sessão expirou. Entre de novo; seus registros continuam guardados.',
  },
};
