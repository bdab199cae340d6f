import type { TemplateCatalog } from '../types.ts';

export const checkInOpeners: TemplateCatalog['checkInOpeners'] = {
  unknown: {
    friendly: [
      'je pensais à toi et j’ai eu envie de t’écrire.',
      'j’espère que tu as la forme.',
      'un petit coucou en passant.',
    ],
    formal: [
      'j’espère que vous allez bien.',
      'je me permets de vous écrire pour garder le contact.',
      'j’espère que tout va bien pour vous.',
    ],
  },
  recent: {
    friendly: ['j’espère que ta semaine se passe bien.', 'un petit coucou en passant.', 'c’est encore moi !'],
    formal: [
      'j’espère que votre semaine se passe bien.',
      'un petit mot pour garder le contact.',
      'j’espère que tout va bien pour vous.',
    ],
  },
  elapsed: {
    friendly: [
      'ça fait {duration} qu’on ne s’est pas parlé.',
      'déjà {duration} depuis notre dernier échange !',
      'le temps file : notre dernier échange remonte à {duration}.',
    ],
    formal: [
      'notre dernier échange remonte à {duration}.',
      'j’espère que tout va bien depuis notre échange d’il y a {duration}.',
      'après {duration}, il était grand temps que je vous écrive.',
    ],
  },
};

export const checkIns: TemplateCatalog['checkIns'] = {
  close: {
    friendly: [
      'Comment vas-tu, pour de vrai ? Raconte-moi tout quand tu as cinq minutes.',
      'Quoi de neuf de ton côté ? Ça me ferait plaisir d’avoir de tes nouvelles.',
      'On s’appelle un de ces jours ? Sans raison particulière, juste pour le plaisir.',
    ],
    formal: [
      'Que devenez-vous ? J’aurais grand plaisir à avoir de vos nouvelles.',
      'Je pense bien à vous. Quelles sont les nouvelles de votre côté ?',
      'Auriez-vous le temps pour un appel ces prochains jours ? Ce serait un plaisir de vous entendre.',
    ],
  },
  client: {
    friendly: [
      'Tout se passe bien chez toi ? Si tu as besoin d’un conseil ou d’un coup de main, tu sais où me trouver.',
      'Comment ça va de ton côté ? À la moindre question immobilière, petite ou grande, écris-moi.',
      'Quoi de neuf ? Et si tu veux savoir où en sont les prix dans ton quartier, il suffit de demander.',
    ],
    formal: [
      'Vous plaisez-vous toujours dans votre logement ? Pour tout conseil immobilier, vous pouvez toujours compter sur moi.',
      'J’aime savoir ce que deviennent mes clients. Puis-je vous être utile en ce moment ?',
      'Quelles sont les nouvelles ? Si un point sur les prix de votre quartier vous intéresse, je vous le prépare volontiers.',
    ],
  },
  partner: {
    friendly: [
      'Comment vont les affaires ? Dis-moi quel type de clients tu cherches en ce moment, j’ouvrirai l’œil.',
      'Comment sens-tu le marché de ton côté ? J’aimerais bien qu’on compare nos impressions.',
      'Sur quoi travailles-tu ces temps-ci ? Si un de tes clients a une question immobilière, je suis là.',
    ],
    formal: [
      'Comment se porte votre activité ? Dites-moi quels clients vous recherchez actuellement : je penserai à vous dès que l’occasion se présentera.',
      'Votre regard sur le marché m’intéresse. Auriez-vous dix minutes pour comparer nos impressions ?',
      'Comment vont les affaires ? Si l’un de vos clients a besoin d’un conseil immobilier, je l’aiderai avec plaisir.',
    ],
  },
  prospect: {
    friendly: [
      'Où en est ton projet immobilier ? Si tu te poses des questions, n’hésite pas.',
      'Ton projet a-t-il avancé ? Rien ne presse, je suis là quand tu veux en parler.',
      'Un petit appel sur ton projet, ça t’aiderait ? Dix minutes suffisent souvent pour y voir plus clair.',
    ],
    formal: [
      'Où en est votre projet immobilier ? Je réponds volontiers à vos questions, sans engagement.',
      'Votre réflexion a-t-elle avancé ? Quel que soit votre calendrier, je peux vous aider à préparer la suite.',
      'Un court appel au sujet de votre projet vous serait-il utile ? Dix minutes suffisent souvent pour y voir plus clair.',
    ],
  },
  wider: {
    friendly: [
      'Qu’est-ce que tu deviens ? Ça me ferait plaisir d’avoir de tes nouvelles.',
      'Comment ça va de ton côté ? Ce serait sympa de prendre le temps de discuter.',
      'Rien de spécial, je me demandais juste comment tu allais. Quoi de neuf ?',
    ],
    formal: [
      'Que devenez-vous ? J’aurais plaisir à avoir de vos nouvelles.',
      'Quelles sont les nouvelles de votre côté ? Ce serait un plaisir d’en parler à l’occasion.',
      'Je n’ai rien à vous demander, sinon de vos nouvelles. Je les lirai avec plaisir.',
    ],
  },
  team: {
    friendly: [
      'Comment avancent tes dossiers ? Fais-moi signe si tu veux un coup de main.',
      'Qu’est-ce qui marche bien en ce moment, et qu’est-ce qui coince ? On peut y réfléchir ensemble.',
      'On se prend un quart d’heure pour faire le tour de tes priorités ?',
    ],
    formal: [
      'Comment avancent vos dossiers ? Dites-moi si je peux vous aider sur l’un d’eux.',
      'Qu’est-ce qui fonctionne bien ces temps-ci, et où un appui vous serait-il utile ? Je me rendrai disponible.',
      'Que diriez-vous d’un quart d’heure pour faire ensemble le tour de vos priorités ?',
    ],
  },
  recruitment: {
    friendly: [
      'Où en est ta réflexion côté pro ? Pose-moi toutes tes questions sur le métier, les bons côtés comme les moins bons.',
      'Envie de savoir à quoi ressemble vraiment mon quotidien ? Je te raconte volontiers autour d’un café.',
      'Comment ça va au travail ? Si l’envie de changer te prend, parlons-en, sans engagement.',
    ],
    formal: [
      'Où en est votre réflexion professionnelle ? Je réponds volontiers à vos questions sur le métier, en toute franchise et en toute discrétion.',
      'Si vous souhaitez découvrir le quotidien de notre métier, je vous le raconte volontiers autour d’un café.',
      'Comment se passe votre activité ? Si vous envisagez un changement, nous pouvons en parler, sans engagement.',
    ],
  },
};
