import type { TemplateCatalog } from '../types.ts';

export const emails: TemplateCatalog['emails'] = {
  check_in: {
    friendly: [
      {
        subject: 'Comment vas-tu, {firstName} ?',
        paragraphs: [
          'En parcourant mon carnet d’adresses, j’ai eu envie de te faire signe. Comment ça va de ton côté ?',
          '{segmentOffer}',
          'Réponds-moi pour me donner de tes nouvelles : je lis chaque message.',
        ],
      },
      {
        subject: 'Un petit bonjour',
        paragraphs: [
          'Pas de newsletter, rien à vendre : juste un bonjour. Quoi de neuf chez toi ?',
          '{segmentOffer}',
          'Même deux lignes de réponse me feraient très plaisir.',
        ],
      },
      {
        subject: 'Quoi de neuf ?',
        paragraphs: [
          'Les semaines filent, et je ne voulais pas en laisser passer une de plus sans prendre de tes nouvelles.',
          '{segmentOffer}',
          'Écris-moi ou appelle-moi quand tu veux.',
        ],
      },
    ],
    formal: [
      {
        subject: 'Comment allez-vous, {firstName} ?',
        paragraphs: [
          'J’espère que vous allez bien. Garder le contact compte beaucoup pour moi, et je souhaitais prendre de vos nouvelles.',
          '{segmentOffer}',
          'Il vous suffit de répondre à cet e-mail : je lis personnellement chaque message.',
        ],
      },
      {
        subject: 'Pour garder le contact',
        paragraphs: [
          'Ceci n’est pas une newsletter, simplement un mot pour savoir comment vous allez.',
          '{segmentOffer}',
          'J’aurais grand plaisir à vous lire, même en quelques lignes.',
        ],
      },
      {
        subject: 'Quelques mots pour vous saluer',
        paragraphs: [
          'Les semaines passent vite, et je ne voulais pas en laisser filer davantage sans vous écrire.',
          '{segmentOffer}',
          'N’hésitez pas à me répondre ou à m’appeler quand cela vous convient.',
        ],
      },
    ],
  },
  thanks: {
    friendly: [
      {
        subject: 'Merci, {firstName}',
        paragraphs: [
          'Je ne le dis pas assez souvent, alors voilà : merci. Mon métier est fait de rencontres, et j’ai de la chance de t’avoir dans mon entourage.',
          '{segmentOffer}',
        ],
      },
      {
        subject: 'Juste pour te dire merci',
        paragraphs: [
          'Cet e-mail n’a qu’un but : te remercier. Travailler à mon compte est bien plus agréable avec des gens comme toi autour de moi.',
          '{segmentOffer}',
        ],
      },
      {
        subject: 'Un grand merci',
        paragraphs: [
          'À courir d’un rendez-vous à l’autre, on en oublie l’essentiel. Alors merci : c’est une vraie chance que nos chemins se soient croisés.',
          '{segmentOffer}',
        ],
      },
    ],
    formal: [
      {
        subject: 'Merci, {firstName}',
        paragraphs: [
          'Je tenais à prendre un instant pour vous remercier. Mon métier repose sur la confiance, et la vôtre compte beaucoup pour moi.',
          '{segmentOffer}',
        ],
      },
      {
        subject: 'Un mot de remerciement',
        paragraphs: [
          'Cet e-mail n’a qu’un but : vous remercier sincèrement. Des relations comme la nôtre font tout le plaisir de mon métier.',
          '{segmentOffer}',
        ],
      },
      {
        subject: 'Avec mes sincères remerciements',
        paragraphs: [
          'Les semaines chargées laissent trop peu de place à l’essentiel. Je me réjouis que nos chemins se soient croisés, et je tenais à vous dire merci.',
          '{segmentOffer}',
        ],
      },
    ],
  },
  meeting: {
    friendly: [
      {
        subject: 'Un café bientôt, {firstName} ?',
        paragraphs: [
          'Les e-mails, c’est bien, mais rien ne vaut une vraie discussion. Ça te dit de prendre un café dans les quinze jours ?',
          'Envoie-moi une ou deux dates qui t’arrangent, je m’adapte.',
        ],
      },
      {
        subject: 'Et si on se voyait ?',
        paragraphs: [
          'Je me garde du temps pour voir les gens que j’apprécie, et tu en fais partie.',
          'Café, déjeuner ou simple appel : choisis ce qui te va et dis-moi quand.',
        ],
      },
      {
        subject: 'Tu aurais une demi-heure ?',
        paragraphs: [
          'J’aimerais savoir ce que tu deviens et ce que tu prépares pour la suite.',
          'Tu aurais une demi-heure dans les semaines qui viennent ? Je te laisse choisir le lieu et l’heure.',
        ],
      },
    ],
    formal: [
      {
        subject: 'Et si nous prenions un café, {firstName} ?',
        paragraphs: [
          'Rien ne remplace une conversation de vive voix. Auriez-vous le temps de prendre un café dans les quinze prochains jours ?',
          'Indiquez-moi simplement une ou deux dates qui vous conviennent, je m’adapterai.',
        ],
      },
      {
        subject: 'Prenons le temps d’échanger',
        paragraphs: [
          'Je réserve du temps pour rencontrer les personnes de mon réseau, et j’aurais grand plaisir à vous voir.',
          'Un café, un déjeuner ou un appel : choisissez ce qui vous convient le mieux.',
        ],
      },
      {
        subject: 'Auriez-vous une demi-heure ?',
        paragraphs: [
          'J’aimerais prendre de vos nouvelles et connaître vos projets pour les mois à venir.',
          'Si vous disposez d’une demi-heure, je vous retrouve volontiers au moment et à l’endroit de votre choix.',
        ],
      },
    ],
  },
  referral_request: {
    friendly: [
      {
        subject: 'Un petit service, {firstName} ?',
        paragraphs: [
          'Dans mon métier, rien ne vaut le bouche-à-oreille. Connais-tu quelqu’un qui pense à vendre ou à acheter ?',
          'Si oui, transfère-lui cet e-mail ou donne-lui mon numéro. Je prendrai soin de son projet.',
          'Merci beaucoup de penser à moi.',
        ],
      },
      {
        subject: 'Un déménagement en vue autour de toi ?',
        paragraphs: [
          'Une naissance, un nouveau poste, des enfants qui quittent le nid : les proches sont toujours les premiers au courant d’un déménagement.',
          'Si ça te fait penser à quelqu’un, tu veux bien lui parler de moi ? Je lui promets des conseils sincères, sans aucune pression.',
        ],
      },
      {
        subject: 'Une estimation pour tes proches',
        paragraphs: [
          'Dans ta famille, au travail ou dans ton voisinage, quelqu’un se demande ce que vaut son logement ?',
          'Passe-lui mes coordonnées : je lui donnerai volontiers un avis sincère, sans engagement.',
        ],
      },
    ],
    formal: [
      {
        subject: 'Puis-je vous demander un petit service ?',
        paragraphs: [
          'Dans mon métier, rien ne compte plus qu’une recommandation. Connaissez-vous une personne qui pense à vendre ou à acheter ?',
          'Si c’est le cas, n’hésitez pas à lui transférer cet e-mail ou à lui transmettre mes coordonnées. Elle sera entre de bonnes mains.',
          'Merci de penser à moi.',
        ],
      },
      {
        subject: 'Un projet immobilier dans votre entourage ?',
        paragraphs: [
          'Une naissance, une mutation, un départ à la retraite : les proches sont toujours les premiers informés d’un déménagement.',
          'Si cela concerne une personne de votre entourage, auriez-vous la gentillesse de lui parler de moi ? Elle recevra des conseils sincères, sans aucune pression.',
        ],
      },
      {
        subject: 'Une estimation pour vos proches',
        paragraphs: [
          'Dans votre famille, parmi vos collègues ou dans votre voisinage, quelqu’un se demande peut-être ce que vaut son logement.',
          'Je lui remettrai volontiers un avis argumenté, sans engagement. N’hésitez pas à lui transmettre mes coordonnées.',
        ],
      },
    ],
  },
};

export const segmentOffers: TemplateCatalog['segmentOffers'] = {
  close: {
    friendly: 'Et si je peux t’aider, en immobilier ou pour toute autre chose, tu sais où me trouver.',
    formal:
      'Si je peux vous aider, en immobilier comme pour toute autre chose, il vous suffit de me le dire.',
  },
  client: {
    friendly:
      'Si tu as une question sur ton logement, ou envie de savoir où en sont les prix dans ton quartier, il suffit de demander.',
    formal:
      'Pour toute question sur votre logement ou sur l’évolution des prix dans votre quartier, vous pouvez toujours compter sur moi.',
  },
  partner: {
    friendly: 'Dis-moi quel type de clients tu cherches en ce moment, j’ouvrirai l’œil.',
    formal:
      'Dites-moi quels clients vous recherchez actuellement : je penserai à vous dès que l’occasion se présentera.',
  },
  prospect: {
    friendly: 'Où que tu en sois dans ton projet immobilier, on peut en parler, sans engagement.',
    formal:
      'Quel que soit l’avancement de votre projet immobilier, j’en parle volontiers avec vous, sans engagement.',
  },
  wider: {
    friendly: 'Si une question immobilière se pose un jour, pour toi ou pour un proche, je suis là.',
    formal:
      'Si une question immobilière se pose un jour, pour vous ou pour un proche, j’y répondrai volontiers.',
  },
  team: {
    friendly: 'Si tu veux un coup de main ou un deuxième avis sur un dossier, ma porte est toujours ouverte.',
    formal: 'Si vous souhaitez un appui ou un second avis sur un dossier, je me rendrai disponible.',
  },
  recruitment: {
    friendly: 'Si le métier t’intrigue, pose-moi toutes tes questions.',
    formal: 'Si vous avez des questions sur notre métier, j’y répondrai volontiers, en toute discrétion.',
  },
};
