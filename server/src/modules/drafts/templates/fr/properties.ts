import type { TemplateCatalog } from '../types.ts';

export const sellerUpdates: TemplateCatalog['sellerUpdates'] = {
  prospect: {
    friendly: [
      'as-tu repensé à la vente de {ownProperty} ? Je peux passer te donner une idée de sa valeur, sans engagement.',
      'où en es-tu de ton projet pour {ownProperty} ? On parle prix et calendrier quand tu veux.',
      'si tu penses toujours à vendre {ownProperty}, le plus simple est de commencer par une estimation. On cale un créneau ?',
    ],
    formal: [
      'avez-vous pu réfléchir à la vente de {ownProperty} ? Je peux passer vous donner un avis de valeur, sans engagement.',
      'où en est votre projet pour {ownProperty} ? Nous pouvons parler prix et calendrier quand cela vous convient.',
      'si vous envisagez toujours de vendre {ownProperty}, une estimation vous donnerait une base solide pour décider. Souhaitez-vous que nous fixions un rendez-vous ?',
    ],
  },
  valuation: {
    friendly: [
      'as-tu des questions sur l’estimation de {ownProperty} ? On peut tout regarder ensemble.',
      'on s’appelle pour parler de l’estimation de {ownProperty} ? J’aimerais savoir ce que tu as en tête.',
      'une estimation, c’est encore mieux avec un plan d’action. Quand peut-on parler de la suite pour {ownProperty} ?',
    ],
    formal: [
      'avez-vous des questions sur l’estimation de {ownProperty} ? Je vous la détaille volontiers point par point.',
      'auriez-vous quelques minutes pour parler de l’estimation de {ownProperty} ? Je tiens à bien comprendre vos attentes.',
      'au-delà de l’estimation, j’aimerais vous présenter ma façon d’aborder la vente de {ownProperty}. Quel moment vous conviendrait ?',
    ],
  },
  mandate: {
    friendly: [
      'j’aimerais faire le point avec toi sur la vente de {ownProperty}. Quand as-tu dix minutes pour un appel ?',
      'on fait le bilan de la vente de {ownProperty} ? On verra ce qui fonctionne et ce qu’on peut ajuster.',
      'c’est le moment de faire le point sur {ownProperty} : où on en est, et ce qu’on prévoit ensuite. Quel jour t’arrange ?',
    ],
    formal: [
      'j’aimerais faire le point avec vous sur la vente de {ownProperty}. Quand auriez-vous dix minutes pour un appel ?',
      'je vous propose un bilan de la commercialisation de {ownProperty} : ce qui fonctionne, et ce que nous pourrions ajuster. Quel jour vous conviendrait ?',
      'je tiens à ce que vous sachiez toujours où en est la vente de {ownProperty}. Seriez-vous disponible pour un point ces prochains jours ?',
    ],
  },
  offer: {
    friendly: [
      'on peut parler de l’offre sur {ownProperty} ? Dis-moi quand tu es disponible et je t’appelle.',
      'que penses-tu de l’offre sur {ownProperty} ? Si un point n’est pas clair, on le reprend ensemble.',
      'dans une offre, il n’y a pas que le prix. On prend dix minutes pour regarder les conditions et les délais pour {ownProperty} ?',
    ],
    formal: [
      'j’aimerais échanger avec vous au sujet de l’offre sur {ownProperty}. Quand puis-je vous appeler ?',
      'avez-vous des questions concernant l’offre sur {ownProperty} ? Je reprends volontiers chaque point avec vous.',
      'dans une offre, les conditions et les délais comptent autant que le prix. Pouvons-nous prendre dix minutes pour examiner celle qui porte sur {ownProperty} ?',
    ],
  },
  agreement: {
    friendly: [
      'dernière ligne droite pour {ownProperty} ! As-tu des questions avant la signature de l’acte ?',
      'on fait le tour de ce qu’il reste à faire avant la vente définitive de {ownProperty} ? Ce sera rapide.',
      'entre le compromis et l’acte, le temps peut sembler long. À la moindre question sur la vente de {ownProperty}, appelle-moi.',
    ],
    formal: [
      'la vente de {ownProperty} entre dans sa dernière étape. Avez-vous des questions avant la signature de l’acte ?',
      'je vous propose de passer en revue les dernières démarches avant la vente définitive de {ownProperty}. Quel moment vous conviendrait ?',
      'je reste à vos côtés jusqu’à la signature de l’acte de vente de {ownProperty}. N’hésitez pas à m’appeler pour toute question sur un document ou un délai.',
    ],
  },
};

export const propertyMatch: TemplateCatalog['propertyMatch'] = {
  friendly: [
    'j’ai un bien qui m’a fait penser à ta recherche : {listing}, à {price}. Ça te dit de le visiter ?',
    'voilà qui pourrait te plaire : {listing}, au prix de {price}. Je t’envoie les détails ?',
    'que dirais-tu d’{listing}, à {price} ? Si ça te tente, donne-moi tes disponibilités pour une visite.',
  ],
  formal: [
    'j’ai un bien qui pourrait correspondre à votre recherche : {listing}, à {price}. Souhaitez-vous le visiter ?',
    'en pensant à votre recherche, j’aimerais vous proposer {listing}, au prix de {price}. Puis-je vous envoyer le descriptif ?',
    'je m’occupe de la vente d’{listing}, à {price}, et j’ai pensé à vous. Si ce bien vous intéresse, quand seriez-vous disponible pour une visite ?',
  ],
};
