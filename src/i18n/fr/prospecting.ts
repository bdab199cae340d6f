import type { prospecting as english } from '../en/prospecting';

export const prospecting: typeof english = {
  summary_zero: 'Aucun particulier suivi',
  summary_one: '{{count}} particulier · {{dueCount}} à relancer',
  summary_other: '{{count}} particuliers · {{dueCount}} à relancer',
  add: 'Ajouter une pige',
  addFirst: 'Ajouter votre première pige',
  searchPlaceholder: 'Nom, téléphone ou adresse',
  emptyTitle: 'De l’annonce au mandat',
  emptyMessage: 'Ajoutez un vendeur particulier : sept étapes sur 90 jours, chacune avec son message prêt.',
  missingTitle: 'Cette pige n’existe plus',
  status: { active: 'En cours', converted: 'En mandat', closed: 'Sans suite' },
  emptyStatus: {
    active: {
      title: 'Aucune pige en cours',
      message: 'Une annonce de particulier ? Ajoutez son vendeur pour lancer le suivi.',
    },
    converted: {
      title: 'Pas encore de mandat',
      message: 'Les particuliers qui vous confient un mandat apparaissent ici.',
    },
    closed: {
      title: 'Aucune pige sans suite',
      message: 'Les piges arrivent ici quand vous les classez, ou après 90 jours.',
    },
  },
  privateSeller: 'Vendeur particulier',
  day: 'jour',
  dayProgress: 'Jour {{day}}/{{dayCount}}',
  sequenceTitle: 'Suivi sur 90 jours',
  call: 'Appeler {{name}}',
  showAdvice: 'Voir tous les conseils et messages',
  hideAdvice: 'Ne voir que le prochain conseil',
  outcome: {
    converted: 'Mandat signé le {{date}}',
    expired: 'Pas de mandat après 90 jours',
    noStepsLeft: 'Plus aucune étape',
    closedHint: 'Si la situation change, vous pouvez encore passer cette pige en mandat.',
  },
  openProperty: 'Ouvrir le bien',
  openContact: 'Ouvrir le contact',
  consent: {
    label: 'Accord pour une prise de contact ?',
    status: { unknown: 'Pas demandé', granted: 'Accord', refused: 'Refus' },
    date: 'Accord donné le',
    record: 'Noter son accord',
    recordShort: 'Noter',
    unknown: 'Aucun accord noté',
    granted: 'Accord de contact le {{date}}',
    refused: 'Refus de contact le {{date}}',
    refusedCaption: 'Classe aussi cette pige sans suite',
    frenchNotice: 'Sauf par courrier postal, le démarchage exige un accord préalable.',
    savedToast: 'Réponse notée.',
  },
  form: {
    newTitle: 'Nouvelle pige',
    editTitle: 'Modifier la pige',
    listing: 'Adresse de l’annonce',
    listingPlaceholder: '88 rue Garibaldi, Lyon',
    price: 'Prix affiché',
    startDate: 'Début du suivi',
    duplicateHint: '{{name}} fait déjà partie de votre réseau. Cette pige utilisera ce contact.',
    futureDateError: 'Choisissez aujourd’hui ou une date passée.',
    expiredDateError: 'Choisissez une date dans les 90 derniers jours.',
    refusedError: 'Cette personne a demandé à ne pas être contactée.',
    activeLeadError: 'Cette personne a déjà une pige en cours à cette adresse.',
    save: 'Enregistrer la pige',
    createdToast: 'Pige enregistrée. Sept étapes sont prévues.',
    savedToast: 'Pige enregistrée.',
  },
  conversion: {
    action: 'Passer en mandat',
    toast: 'Mandat ajouté à votre pipeline.',
    alreadyConverted: 'Cette pige était déjà passée en mandat. Le voici.',
  },
  closure: {
    action: 'Classer',
    subtitle: 'Choisissez un motif. Le suivi s’arrêtera.',
    reasons: {
      not_interested: 'Ne donne pas suite',
      sold_privately: 'Vendu entre particuliers',
      other_agent: 'Mandat signé ailleurs',
      do_not_contact: 'Refuse tout contact',
    },
    toast: 'Pige classée sans suite.',
  },
  deletion: {
    action: 'Supprimer la pige',
    title: 'Supprimer cette pige ?',
    message: 'Ses sept étapes seront supprimées. {{name}} reste dans votre réseau.',
    toast: 'Pige supprimée.',
  },
  introduction: {
    title: 'Se présenter',
    advice: 'Dites qui vous êtes et respectez son choix de vendre en direct. Ne parlez pas encore de mandat.',
    message: {
      formal:
        'je m’appelle {{agentName}} et je travaille dans l’immobilier, à mon compte. J’ai trouvé votre numéro dans votre annonce ({{address}}). Je respecte votre choix de vendre entre particuliers et je réponds volontiers à vos questions, sans engagement. Pour ne plus recevoir de message de ma part, répondez simplement STOP.',
      friendly:
        'c’est {{agentName}}, je travaille dans l’immobilier, à mon compte. J’ai vu ton numéro dans ton annonce ({{address}}). Je respecte ton choix de vendre entre particuliers et je réponds volontiers à tes questions. Si tu préfères que je ne t’en reparle pas, réponds simplement STOP.',
    },
  },
  checklist: {
    title: 'Lister les documents',
    advice:
      'Rendez service avant de demander. Un dossier incomplet retarde bien des ventes entre particuliers.',
    message: {
      formal:
        'voici les documents que les acquéreurs et le notaire vous demanderont :\n- le titre de propriété\n- le DPE et les autres diagnostics\n- le dernier avis de taxe foncière\n- les factures de travaux\n- en copropriété, le règlement, les charges et les PV d’assemblée\nS’il vous en manque un, je peux vous dire où l’obtenir.',
      friendly:
        'voici les documents que les acquéreurs et le notaire te demanderont :\n- le titre de propriété\n- le DPE et les autres diagnostics\n- le dernier avis de taxe foncière\n- les factures de travaux\n- en copropriété, le règlement, les charges et les PV d’assemblée\nS’il t’en manque un, je peux te dire où l’obtenir.',
    },
  },
  firstWeek: {
    title: 'Faire un premier point',
    advice:
      'La première semaine apporte le plus d’appels. Demandez combien ont donné une visite, puis écoutez.',
    message: {
      formal:
        'comment démarre votre vente ? Les appels ont-ils donné des visites sérieuses ? Si cela vous aide, je peux vous transmettre les questions que je pose pour vérifier un financement.',
      friendly:
        'comment démarre ta vente ? Les appels ont donné des visites sérieuses ? Si ça t’aide, je peux te transmettre les questions que je pose pour vérifier un financement.',
    },
  },
  valuation: {
    title: 'Offrir une estimation',
    advice:
      'Après deux semaines, la plupart des vendeurs doutent de leur prix. Apportez les ventes récentes du quartier.',
    message: {
      formal:
        'un second avis sur votre prix vous serait-il utile ? Je peux estimer votre bien à partir des ventes récentes du quartier. C’est offert, cela prend une demi-heure, et l’avis de valeur vous reste quoi que vous décidiez.',
      friendly:
        'un second avis sur ton prix te serait utile ? Je peux estimer ton bien à partir des ventes récentes du quartier. Ça prend une demi-heure, et l’avis de valeur te reste quoi que tu décides.',
    },
  },
  firstMonth: {
    title: 'Faire le bilan du mois',
    advice:
      'Après un mois, une annonce est moins vue. Reprenez ensemble les appels, les visites et les offres.',
    message: {
      formal:
        'au bout d’un mois, une annonce attire souvent moins l’attention. Les visites et les offres sont-elles à la hauteur de vos attentes ? Je regarde volontiers avec vous ce qui ferait revenir les acquéreurs.',
      friendly:
        'au bout d’un mois, une annonce attire souvent moins l’attention. Les visites et les offres sont à la hauteur de tes attentes ? Je regarde volontiers avec toi ce qui ferait revenir les acquéreurs.',
    },
  },
  plan: {
    title: 'Proposer un plan',
    advice:
      'Vendre sans aide finit par lasser. Proposez un plan daté : photos, prix, acquéreurs, comptes rendus.',
    message: {
      formal:
        'si votre bien est toujours en vente, j’aimerais vous montrer comment je le vendrais : nouvelles photos, juste prix, acquéreurs au financement vérifié et comptes rendus réguliers. Auriez-vous une demi-heure cette semaine ?',
      friendly:
        'si ton bien est toujours en vente, j’aimerais te montrer comment je le vendrais : nouvelles photos, juste prix, acquéreurs au financement vérifié et comptes rendus réguliers. Aurais-tu une demi-heure cette semaine ?',
    },
  },
  lastRequest: {
    title: 'Relancer une dernière fois',
    advice: 'Demandez clairement le mandat. Si c’est non, remerciez et laissez la porte ouverte.',
    message: {
      formal:
        'c’est mon dernier message au sujet de votre vente. Si vous avez trouvé un acquéreur, félicitations ! Sinon, accepteriez-vous de me la confier ? Dans tous les cas, merci pour votre temps, et gardez mon numéro.',
      friendly:
        'c’est mon dernier message au sujet de ta vente. Si tu as trouvé un acquéreur, félicitations ! Sinon, veux-tu me la confier ? Dans tous les cas, tu sais où me trouver.',
    },
  },
};
