export const assistant = {
  title: 'Assistente',
  placeholder: 'Pergunte sobre seu trabalho',
  send: 'Enviar pergunta',
  waiting: 'Consultando',
  empty: {
    title: 'Pergunte do seu jeito',
    message:
      'Horas, turnos, ordens e estoque. Eu só consulto o que o seu perfil pode ver e não altero nada.',
  },
  clear: {
    action: 'Limpar conversa',
    title: 'Limpar a conversa?',
    message: 'Suas perguntas e respostas serão apagadas.',
    done: 'Conversa apagada',
  },
};
