/** Exchange lists these top-level folders although they hold no mail. One row for each language. */
const NOT_MAIL = [
  "calendar|contacts|tasks|notes|journal|outbox|conversation history|sync issues|suggested contacts",
  "kalender|kontakte|aufgaben|notizen|journal|postausgang|unterhaltungsverlauf|synchronisierungsprobleme",
  "calendrier|contacts|tâches|notes|journal|boîte d'envoi|historique des conversations|problèmes de synchronisation",
  "calendario|contactos|tareas|notas|diario|bandeja de salida|historial de conversaciones|problemas de sincronización",
  "calendario|contatti|attività|note|diario|posta in uscita|cronologia conversazioni|problemi di sincronizzazione",
  "calendário|contatos|contactos|tarefas|anotações|notas|diário|caixa de saída|problemas de sincronização",
  "agenda|contactpersonen|taken|notities|logboek|postvak uit|gesprekgeschiedenis|synchronisatieproblemen",
  "kalender|kontakter|uppgifter|anteckningar|journal|utkorg|konversationshistorik|synkroniseringsproblem",
  "календарь|контакты|задачи|заметки|дневник|исходящие|журнал бесед|ошибки синхронизации",
].map((names) => new Set(names.split("|")));

const topName = (entry) => (entry.parent[0] ?? entry.name).normalize("NFC").toLowerCase();

/** Only the mailbox's own language counts: in a German one, "Tasks" is a folder that its owner made for mail. */
export const withoutExchangeExtras = (entries) => {
  const topNames = [...new Set(entries.map(topName))];
  const matches = (names) => topNames.filter((name) => names.has(name)).length;
  const hidden = NOT_MAIL.reduce((best, names) => (matches(names) > matches(best) ? names : best));
  return entries.filter((entry) => !hidden.has(topName(entry)));
};
