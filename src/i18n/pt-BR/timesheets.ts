export const timesheets = {
  "title": "Horas",
  "entry": "Apontamento",
  "edit": "Editar apontamento",
  "logActivity": "Registrar atividade",
  "fix": "Corrigir",
  "minutes": "{{minutes}} min",
  "onePiece": "1 peça",
  "pieces": "{{quantity}} peças",
  "status": {
    "pending": "Pendente",
    "approved": "Aprovado",
    "rejected": "Rejeitado"
  },
  "kinds": {
    "hourly": "Por hora",
    "daily": "Diária",
    "piecework": "Empreitada"
  },
  "rates": {
    "hourly": "{{rate}} por hora",
    "daily": "{{rate}} por dia",
    "piecework": "{{rate}} por peça"
  },
  "fields": {
    "date": "Data",
    "start": "Início",
    "end": "Fim",
    "break_min": "Intervalo",
    "kind": "Tipo",
    "quantity": "Quantidade",
    "value": "Valor",
    "contract_id": "Contrato",
    "order_id": "Ordem de serviço",
    "notes": "Observações",
    "checkin_lat": "Localização"
  },
  "filters": {
    "status": "Situação",
    "pending": "Pendentes",
    "approved": "Aprovados",
    "rejected": "Rejeitados"
  },
  "list": {
    "empty": {
      "title": "Nenhuma hora registrada",
      "message": "Registre o primeiro trabalho e acompanhe a aprovação por aqui."
    },
    "onlyQueued": {
      "title": "Nada enviado ainda",
      "message": "O que está neste celular aparece aqui depois do envio."
    },
    "upToDate": {
      "title": "Aprovações em dia",
      "message": "Novos apontamentos da equipe aparecem aqui."
    }
  },
  "totals": {
    "filtered": "Total do filtro",
    "approved": "aprovados",
    "pending": "pendentes",
    "paid": "pagos"
  },
  "queue": {
    "title": "Neste celular",
    "states": {
      "queued": "Na fila",
      "sending": "Enviando",
      "failed": "Não enviado"
    },
    "discardTitle": "Descartar este apontamento?",
    "discardMessage": "Ele não foi enviado e será apagado deste celular.",
    "discarded": "Apontamento descartado"
  },
  "review": {
    "approve": "Aprovar",
    "reject": "Rejeitar",
    "selectUnflagged": "Selecionar sem alertas",
    "clearSelection": "Limpar seleção",
    "selectEntry": "Selecionar {{name}}, {{range}}",
    "allFlagged": "Todos os pendentes têm alertas. Confira um a um.",
    "selected_one": "{{count}} selecionado",
    "selected_other": "{{count}} selecionados",
    "approveDone_one": "Apontamento aprovado",
    "approveDone_other": "{{count}} apontamentos aprovados",
    "rejectDone_one": "Apontamento rejeitado",
    "rejectDone_other": "{{count}} apontamentos rejeitados",
    "partial_one": "{{done}}. Um ficou de fora: {{reason}}",
    "partial_other": "{{done}}. {{count}} ficaram de fora: {{reason}}",
    "rejectTitle_one": "Rejeitar apontamento",
    "rejectTitle_other": "Rejeitar {{count}} apontamentos",
    "reason": "Motivo",
    "reasonHint": "A pessoa vê o motivo e pode corrigir e reenviar.",
    "confirmReject": "Confirmar rejeição",
    "reasons": {
      "wrongTime": "Horário incorreto",
      "wrongContract": "Contrato errado",
      "duplicate": "Duplicado",
      "missingDetails": "Faltam detalhes"
    }
  },
  "flags": {
    "far_checkin": {
      "label": "A {{distance}} do local",
      "detail": "Registrado a mais de 500 m do local da OS ou do turno."
    },
    "future_date": {
      "label": "Data futura",
      "detail": "Este dia ainda não chegou."
    },
    "short_daily": {
      "label": "Diária com menos de 6 h",
      "detail": "A diária foi escolhida para um período curto."
    },
    "daily_with_other_entries": {
      "label": "Diária e outros no dia",
      "detail": "Há outro apontamento pago no mesmo dia."
    },
    "hourly_full_day": {
      "label": "Dia inteiro por hora",
      "detail": "6 h ou mais por hora, para quem tem diária."
    },
    "zero_value": {
      "label": "Valor zero",
      "detail": "Confira os valores desta pessoa ou do contrato."
    },
    "over_budget": {
      "label": "Acima do orçamento",
      "detail": "Com ele, o contrato passa do orçamento."
    },
    "long_day": {
      "label": "Mais de 10 h no dia",
      "detail": "Acima do limite de horas extras (CLT, art. 59)."
    },
    "short_rest": {
      "label": "Menos de 11 h de descanso",
      "detail": "Pouco tempo desde a jornada anterior (CLT, art. 66)."
    },
    "missing_break": {
      "label": "Sem 1 h de intervalo",
      "detail": "Mais de 6 h sem o intervalo mínimo (CLT, art. 71)."
    }
  },
  "form": {
    "otherDate": "Outra data",
    "endsNextDay": "Termina no dia seguinte",
    "endsNextDayHint": "Às {{time}} de {{day}}",
    "breaks": {
      "none": "Sem",
      "halfHour": "30 min",
      "hour": "1 h",
      "custom": "Outro"
    },
    "breakMinutes": "Minutos de intervalo",
    "automatic": "Automático",
    "automaticDaily": "A partir de 6 h vale a diária. Você pode trocar.",
    "kindOnSave": "Sem escolha, o tipo é definido ao salvar.",
    "chosenKind": "O valor é calculado ao salvar.",
    "missingRate": {
      "hourly": "Ainda não há valor por hora cadastrado.",
      "daily": "Ainda não há diária cadastrada.",
      "piecework": "Escolha um contrato com valor por peça."
    },
    "linked": "Com vínculo",
    "notesPlaceholder": "O que foi feito?",
    "checkTimes": "Confira os horários",
    "workedTime": "Tempo trabalhado",
    "sent": "Apontamento salvo",
    "queued": "Salvo neste celular. O envio é automático."
  },
  "validation": {
    "endBeforeStart": "O fim precisa ser depois do início, ou no dia seguinte.",
    "breakTooLong": "O intervalo precisa ser menor que o tempo trabalhado.",
    "tooLong": "Um apontamento pode ter no máximo 16 horas.",
    "contractRequired": "A empreitada precisa de um contrato."
  },
  "checkIn": {
    "recorded": "Localização registrada",
    "missing": "Localização não registrada",
    "locating": "Obtendo localização",
    "capture": "Registrar",
    "remove": "Remover",
    "settings": "Ajustes",
    "hints": {
      "granted": "Vai junto com este apontamento.",
      "locating": "Você pode salvar sem esperar.",
      "none": "Opcional. Mostra onde você está.",
      "denied": "Sem permissão. Você pode salvar assim mesmo.",
      "blocked": "Permita nos ajustes ou salve assim mesmo.",
      "unavailable": "Sem sinal de GPS. Você pode salvar assim mesmo."
    }
  },
  "detail": {
    "time": "Horário",
    "worked": "Trabalhado",
    "imported": "importado de planilha",
    "flags": "Vale conferir",
    "rejectedBecause": "Motivo da rejeição: {{reason}}",
    "locked": "Só pode ser alterado se um administrador reabrir.",
    "settled": "Já entrou em um pagamento ou cobrança e não pode ser reaberto.",
    "repeat": "Repetir hoje",
    "resubmit": "Reenviar",
    "resubmitted": "Apontamento reenviado"
  },
  "delete": {
    "title": "Excluir este apontamento?",
    "message": "As horas e o valor deixam de contar. Não dá para desfazer.",
    "done": "Apontamento excluído"
  },
  "reopen": {
    "action": "Reabrir",
    "title": "Reabrir este apontamento?",
    "message": "Ele volta a ficar pendente, pode ser editado e precisa de nova aprovação.",
    "done": "Apontamento reaberto"
  },
  "history": {
    "title": "Histórico",
    "fieldChanged": "{{field}}: houve alteração",
    "actions": {
      "created": "Registrado",
      "updated": "Editado",
      "repriced": "Valor recalculado",
      "approved": "Aprovado",
      "rejected": "Rejeitado",
      "resubmitted": "Reenviado",
      "reopened": "Reaberto"
    }
  },
  "weekSheet": {
    "title": "Quadro da semana",
    "total": "Total da equipe",
    "missing": "Sem registro",
    "filters": {
      "all": "Todos",
      "pending": "A aprovar",
      "missing": "Sem registro"
    },
    "empty": {
      "title": "Ninguém nesta semana",
      "message": "Convide prestadores em Pessoas para acompanhar as horas deles."
    },
    "noMatch": {
      "title": "Ninguém nesta situação",
      "message": "Escolha outro filtro ou outra semana."
    }
  },
  "home": {
    "review": "Revisar",
    "seeHours": "Ver horas",
    "nothingPending": "Nenhum apontamento espera por você",
    "toApprove": "{{count}} para aprovar",
    "flagged_one": "{{count}} pede atenção",
    "flagged_other": "{{count}} pedem atenção",
    "rejected_one": "{{count}} apontamento rejeitado",
    "rejected_other": "{{count}} apontamentos rejeitados",
    "rejectedHint": "Corrija e reenvie para receber"
  }
};
