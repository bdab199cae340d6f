import type { tasks as english } from '../en/tasks';

export const tasks: typeof english = {
  done: 'Fait',
  snooze: 'Reporter',
  doneLabel: 'Fait : {{name}}',
  snoozeLabel: 'Reporter : {{name}}',
  whatsAppLabel: 'WhatsApp : {{name}}',
  doneToast: 'C’est fait.',
  doneUntilToast: 'C’est fait. {{name}} revient le {{date}}.',
  snoozedToast: 'Reporté au {{date}}.',
  snoozeSubtitle: '{{name}} revient dans…',
  snoozeSubtitleWithoutName: 'Cette action revient dans…',
  dayUnit_one: 'jour',
  dayUnit_other: 'jours',
  pickDate: 'Choisir une date',
  unavailable: {
    missingPhone: 'Ajoutez un numéro',
    missingEmail: 'Ajoutez une adresse e-mail',
    refused: 'A refusé tout contact',
  },
  linkFailed: {
    whatsapp: 'Impossible d’ouvrir WhatsApp sur ce téléphone.',
    call: 'Ce téléphone n’a pas pu lancer l’appel.',
    email: 'Impossible d’ouvrir une messagerie sur ce téléphone.',
  },
  prompt: {
    title: 'Noter cet échange ?',
    subtitle: {
      whatsapp: '{{name}}, sur WhatsApp',
      call: '{{name}}, par téléphone',
      email: '{{name}}, par e-mail',
    },
    note: 'Ajouter une note (facultatif)',
    nextReminder: 'Prochaine relance le',
    confirm: 'Oui, le noter',
    decline: 'Plus tard',
    noAnswer: 'Pas de réponse',
  },
  greeting: {
    friendly: 'Salut {{name}},',
    formal: 'Bonjour {{name}},',
    withoutName: 'Bonjour,',
  },
  checkIn: {
    close: 'je pensais à toi. Comment vas-tu ? Ça me ferait plaisir qu’on se voie bientôt.',
    client:
      'j’espère que vous allez bien. Tout se passe bien chez vous ? Si je peux vous être utile, n’hésitez pas.',
    partner:
      'comment vont les affaires de votre côté ? Je ferais volontiers le point avec vous autour d’un café.',
    prospect: 'où en est votre projet immobilier ? Je réponds volontiers à vos questions, sans engagement.',
    wider: 'je pensais à vous et je voulais prendre de vos nouvelles. Comment allez-vous ?',
    team: 'comment se passe ta semaine ? Dis-moi si je peux te donner un coup de main.',
    recruitment:
      'où en est votre réflexion professionnelle ? J’en parle avec plaisir quand cela vous convient.',
  },
};
