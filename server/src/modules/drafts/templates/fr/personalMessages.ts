import type { TemplateCatalog } from '../types.ts';

export const personalMessages: TemplateCatalog['personalMessages'] = {
  thanks: {
    friendly: [
      'je voulais juste te dire un grand merci. Ça compte beaucoup d’avoir des gens comme toi autour de moi.',
      'je ne le dis pas assez souvent, alors voilà : merci. Si je peux faire quoi que ce soit pour toi, dis-le-moi.',
      'un petit message qui n’a qu’un but : te remercier. C’est une vraie chance que nos chemins se soient croisés.',
    ],
    formal: [
      'je tenais simplement à vous remercier de votre confiance. Elle compte beaucoup pour moi.',
      'ces quelques mots pour vous dire un sincère merci. Si je peux un jour vous être utile, n’hésitez pas.',
      'je prends un instant pour vous remercier. Des relations comme la nôtre font tout le plaisir de mon métier.',
    ],
  },
  introduction_thanks: {
    friendly: [
      'merci beaucoup pour la mise en relation. Parler de moi, c’est le plus beau compliment que tu puisses me faire.',
      'je te dois un grand merci pour ta recommandation. Ça fait vraiment la différence. Le prochain café est pour moi !',
      'merci d’avoir pensé à moi pour cette mise en relation. Si je peux te rendre la pareille, dis-le-moi.',
    ],
    formal: [
      'un grand merci pour cette mise en relation. Dans mon métier, une recommandation est le plus beau des compliments.',
      'je tenais à vous remercier personnellement d’avoir transmis mon nom. Votre confiance me touche, et je ferai tout pour en être digne.',
      'merci pour votre recommandation. Si je peux un jour vous rendre la pareille, ce sera avec grand plaisir.',
    ],
  },
  meeting: {
    friendly: [
      'ça te dit de prendre un café bientôt ? Donne-moi le jour qui t’arrange, je m’adapte.',
      'et si on déjeunait ensemble la semaine prochaine ? On aurait le temps de discuter tranquillement.',
      'les messages, c’est bien, mais se voir, c’est mieux. Tu aurais une demi-heure ces prochains jours ?',
    ],
    formal: [
      'auriez-vous le temps de prendre un café ces prochains jours ? Indiquez-moi ce qui vous arrange, je m’adapterai.',
      'j’aurais grand plaisir à déjeuner avec vous. Un jour de la semaine prochaine vous conviendrait-il ?',
      'j’aimerais échanger avec vous de vive voix. Auriez-vous une demi-heure, au moment et à l’endroit de votre choix ?',
    ],
  },
  referral_request: {
    friendly: [
      'j’ai un petit service à te demander : connais-tu quelqu’un qui pense à vendre ou à acheter ? Donne-lui mon numéro, je prendrai soin de son projet.',
      'dans mon métier, rien ne vaut le bouche-à-oreille. Si tu entends parler d’un projet de déménagement, tu penses à moi ?',
      'quelqu’un autour de toi se demande ce que vaut son logement ? Je lui donne volontiers un avis sincère, sans engagement.',
    ],
    formal: [
      'puis-je vous demander un petit service ? Si une personne de votre entourage pense à vendre ou à acheter, n’hésitez pas à lui transmettre mes coordonnées. Elle sera entre de bonnes mains.',
      'dans mon métier, rien ne compte plus qu’une recommandation. Si vous entendez parler d’un projet immobilier, auriez-vous la gentillesse de penser à moi ?',
      'une personne de votre entourage se demande-t-elle ce que vaut son logement ? Je lui donnerai volontiers un avis sincère, sans engagement.',
    ],
  },
  birthday: {
    friendly: [
      'joyeux anniversaire ! Je te souhaite une très belle journée avec ceux que tu aimes.',
      'bon anniversaire ! Je te souhaite une année pleine de bonnes nouvelles et, en attendant, une belle part de gâteau.',
      'impossible de laisser passer ton anniversaire sans un petit mot. Profite bien de ta journée !',
    ],
    formal: [
      'je vous souhaite un très joyeux anniversaire, et une année pleine de santé et de bonheur.',
      'joyeux anniversaire ! Je vous souhaite une belle journée, en bonne compagnie.',
      'tous mes vœux pour votre anniversaire. Que cette nouvelle année vous apporte tout ce que vous en espérez.',
    ],
  },
};
