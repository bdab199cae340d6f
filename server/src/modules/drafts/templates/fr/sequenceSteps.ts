import type { TemplateCatalog } from '../types.ts';

export const sequenceSteps: TemplateCatalog['sequenceSteps'] = {
  'postsale.satisfaction': {
    friendly: [
      'comment ça va, maintenant que la vente de {ownProperty} est derrière toi ? Dis-moi franchement ce que tu en as pensé.',
      'tu as pu souffler depuis la signature ? S’il reste un détail à régler, dis-le-moi et on s’en occupe.',
      'merci encore de m’avoir confié {ownProperty}. Y a-t-il quelque chose que j’aurais pu mieux faire ? Tu peux tout me dire !',
    ],
    formal: [
      'maintenant que la vente de {ownProperty} est conclue, je voulais m’assurer que tout s’est déroulé comme vous l’espériez. Votre avis m’est précieux.',
      'j’espère que tout se passe bien depuis la signature. S’il reste une question ou une formalité, je vous aide volontiers.',
      'merci encore de m’avoir confié la vente de {ownProperty}. Y a-t-il quelque chose que j’aurais pu mieux faire ?',
    ],
  },
  'postsale.referral': {
    friendly: [
      'ça a été un vrai plaisir de vendre {ownProperty} avec toi. Si quelqu’un de ton entourage pense à déménager, tu lui donnes mon numéro ?',
      'si mon accompagnement t’a plu, le plus beau des mercis, c’est d’en parler autour de toi. Tu penses à quelqu’un ?',
      'une vente donne souvent des idées aux amis et aux voisins ! Si on te pose des questions sur la tienne, n’hésite pas à parler de moi.',
    ],
    formal: [
      'j’ai eu grand plaisir à vous accompagner dans la vente de {ownProperty}. Si l’un de vos proches a un projet, accepteriez-vous de lui transmettre mes coordonnées ?',
      'si mon accompagnement vous a donné satisfaction, votre recommandation compterait beaucoup pour moi. Une personne de votre entourage a-t-elle un projet immobilier ?',
      'une vente suscite souvent des questions chez les amis et les voisins. Si l’on vous interroge sur la vôtre, je les conseillerai avec le même soin.',
    ],
  },
  'postsale.anniversary': {
    friendly: [
      'déjà un an qu’on a vendu {ownProperty} ! Comment s’est passée cette année ? Raconte-moi.',
      'un an depuis la signature, tu y crois ? J’espère que ce nouveau chapitre tient toutes ses promesses.',
      'la vente de {ownProperty} a un an, et ça m’a fait penser à toi. Un café pour fêter ça ?',
    ],
    formal: [
      'voilà déjà un an que la vente de {ownProperty} a été signée. J’espère que cette année a été belle, et j’aurais plaisir à avoir de vos nouvelles.',
      'un an a passé depuis la signature, et je tenais à vous remercier encore de votre confiance. Comment allez-vous ?',
      'le premier anniversaire de la vente de {ownProperty} est une belle occasion de vous saluer. Je reste à votre disposition pour vos futurs projets.',
    ],
  },
  'prospecting.introduction': {
    friendly: [
      '{selfIntroduction}. J’ai trouvé ton numéro sur ton annonce. Quelques conseils pour ta vente, ça t’intéresse ? Si tu préfères que je ne t’écrive plus, réponds simplement STOP.',
      '{selfIntroduction}. Ton numéro figurait sur ton annonce, qui a retenu mon attention. Je sais que tu vends en direct, et je réponds volontiers à tes questions. Si ça ne t’intéresse pas, réponds STOP et je ne t’écrirai plus.',
      '{selfIntroduction}. Je t’écris au numéro indiqué sur ton annonce. Aurais-tu cinq minutes pour me parler de ta vente ? Pour ne plus recevoir de message, réponds STOP.',
    ],
    formal: [
      '{selfIntroduction}. J’ai trouvé votre numéro sur votre annonce. Puis-je vous envoyer quelques conseils pratiques pour votre vente ? Si vous préférez que je ne vous écrive plus, répondez simplement STOP.',
      '{selfIntroduction}. Votre numéro figurait sur votre annonce, que j’ai lue avec intérêt. Je respecte votre choix de vendre entre particuliers, et je réponds volontiers à vos questions. Pour que je ne vous écrive plus, répondez STOP.',
      '{selfIntroduction}. Je vous écris au numéro indiqué sur votre annonce. Auriez-vous cinq minutes pour me parler de votre vente ? Pour ne plus recevoir de message, répondez STOP.',
    ],
  },
  'prospecting.checklist': {
    friendly: [
      'voici ce que les acquéreurs demandent en général : titre de propriété, diagnostics, dernière taxe foncière, factures de travaux et, s’il y a lieu, documents de copropriété. Fais-moi signe s’il t’en manque !',
      'une astuce qui peut te faire gagner des semaines : prépare ton dossier avant la première offre. Il te faut le titre de propriété, les diagnostics, la taxe foncière, les factures de travaux et les éventuels documents de copropriété. Tu veux un coup de main ?',
      'un petit pense-bête pour ta vente :\n- titre de propriété\n- diagnostics, dont le DPE\n- dernière taxe foncière\n- factures de travaux\n- documents de copropriété, s’il y a lieu\nÀ la moindre question, écris-moi.',
    ],
    formal: [
      'voici les documents que les acquéreurs demandent en général : titre de propriété, diagnostics, dernier avis de taxe foncière, factures de travaux et, le cas échéant, documents de copropriété. S’il vous en manque un, je peux vous indiquer comment l’obtenir.',
      'un dossier complet peut faire gagner des semaines une fois l’offre reçue. Il réunit le titre de propriété, les diagnostics, la taxe foncière, les factures de travaux et les éventuels documents de copropriété. Je vérifie volontiers le vôtre.',
      'si cela peut vous aider, voici les pièces à réunir pour votre vente :\n- titre de propriété\n- diagnostics, dont le DPE\n- dernier avis de taxe foncière\n- factures de travaux\n- documents de copropriété, le cas échéant\nJe réponds volontiers à vos questions.',
    ],
  },
  'prospecting.firstWeek': {
    friendly: [
      'comment s’est passée la semaine pour ta vente ? Des appels, des visites sérieuses ?',
      'ton annonce a-t-elle fait réagir cette semaine ? Dis-moi quels retours tu as eus, je te dirai ce que j’en pense.',
      'les débuts d’une annonce en disent long. As-tu autant d’appels que tu l’espérais ?',
    ],
    formal: [
      'comment s’est passée la semaine pour votre vente ? Les appels ont-ils donné lieu à des visites sérieuses ?',
      'votre annonce a-t-elle suscité de l’intérêt cette semaine ? Si vous souhaitez me faire part des retours, je vous dirai volontiers ce que j’en pense.',
      'les premiers retours sur une annonce en disent long. Sont-ils à la hauteur de vos attentes ?',
    ],
  },
  'prospecting.valuation': {
    friendly: [
      'un deuxième avis sur ton prix, ça t’aiderait ? Je t’offre une estimation, et tu en fais ce que tu veux.',
      'envie de savoir comment ton prix se situe par rapport aux dernières ventes du quartier ? Je peux passer regarder ça avec toi, gratuitement.',
      'une estimation solide, c’est ton meilleur argument quand un acquéreur négocie. Je te l’offre volontiers. Quel jour t’arrange ?',
    ],
    formal: [
      'un second avis sur votre prix vous serait-il utile ? Je vous propose une estimation offerte, sans engagement.',
      'souhaitez-vous savoir comment votre prix se situe par rapport aux dernières ventes du quartier ? Une courte visite me suffit pour vous remettre une estimation gratuite.',
      'une estimation argumentée est votre meilleur atout dans une négociation. Je vous l’offre volontiers. Quel jour vous conviendrait ?',
    ],
  },
  'prospecting.firstMonth': {
    friendly: [
      'un mois a passé : où en est ta vente ? Si c’est plus lent que prévu, j’ai deux ou trois pistes à te proposer.',
      'au bout d’un mois, c’est le bon moment pour un bilan : appels, visites, offres. On regarde ça ensemble ?',
      'tu cherches toujours ton acquéreur ? Après un mois, de nouvelles photos ou un texte revu peuvent tout changer. Je peux y jeter un œil.',
    ],
    formal: [
      'un mois a passé : où en est votre vente ? Si elle avance moins vite que prévu, je peux vous suggérer deux ou trois ajustements.',
      'au bout d’un mois, un bilan des appels, des visites et des offres est souvent éclairant. Souhaitez-vous que nous le fassions ensemble ?',
      'cherchez-vous toujours votre acquéreur ? Après un mois, de nouvelles photos ou un texte revu peuvent relancer l’intérêt. Je vous donne volontiers mon avis.',
    ],
  },
  'prospecting.plan': {
    friendly: [
      'si ton bien est toujours en vente, j’aimerais te montrer comment je le relancerais : prix, présentation, acquéreurs à viser. Tu as une demi-heure ?',
      'deux mois à gérer une vente, ça prend de l’énergie. Je te prépare un plan d’action ? Libre à toi de le suivre ou non.',
      'ton bien est toujours en vente ? Accorde-moi une demi-heure et je te montre ce que je ferais dans les 30 prochains jours.',
    ],
    formal: [
      'si votre bien est toujours en vente, j’aimerais vous présenter un plan de relance : prix, présentation, acquéreurs à viser. Auriez-vous une demi-heure ?',
      'gérer une vente pendant deux mois demande beaucoup de temps. Puis-je vous préparer un plan de commercialisation ? Vous resterez entièrement libre d’y donner suite ou non.',
      'votre bien est-il toujours en vente ? En une demi-heure, je peux vous montrer précisément ce que je ferais dans les 30 prochains jours.',
    ],
  },
  'prospecting.lastRequest': {
    friendly: [
      'c’est mon dernier message, promis ! Si tu as vendu, bravo. Sinon, on regarde ensemble comment je peux t’aider ?',
      'je ne veux pas encombrer ton téléphone, alors je m’arrête là. Si tu veux un coup de main pour ta vente, maintenant ou plus tard, un message suffit.',
      'trois mois ont passé, alors je te pose la question une dernière fois : veux-tu que je prenne le relais ? Dans tous les cas, je te souhaite une belle vente.',
    ],
    formal: [
      'ce message sera le dernier. Si vous avez vendu, toutes mes félicitations. Sinon, souhaitez-vous que nous voyions ensemble comment je peux vous aider ?',
      'je ne voudrais pas vous importuner, je ne vous écrirai donc plus. Si vous souhaitez un accompagnement, maintenant ou plus tard, un message suffira.',
      'trois mois ont passé, et je me permets de vous le demander une dernière fois : souhaitez-vous me confier votre vente ? Quelle que soit votre décision, je vous souhaite une pleine réussite.',
    ],
  },
};
