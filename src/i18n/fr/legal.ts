import type { legal as english } from '../en/legal';

export const legal: typeof english = {
  privacy: {
    title: 'Confidentialité',
    summary: {
      title: 'Votre réseau reste le vôtre',
      body: 'Il est hébergé en Europe, aucun autre agent ne peut le voir, et vous pouvez l’exporter ou le supprimer à tout moment.',
    },
    storedData: {
      title: 'Ce que Keyfolk conserve',
      body: 'Votre compte : l’identifiant, le nom et l’e-mail fournis à la connexion, vos objectifs, votre langue, votre pays, votre fuseau horaire, votre offre et vos achats, ainsi qu’un jeton de notification si vous les autorisez. Keyfolk ne voit jamais votre mot de passe.\nVotre activité : les contacts, échanges, notes, tâches, biens, piges, acquéreurs et campagnes que vous ajoutez. Ils servent à faire fonctionner l’application pour vous.',
    },
    hosting: {
      title: 'Où sont vos données',
      body: 'Dans une base hébergée en Europe, où chaque compte est isolé des autres.\nVotre téléphone en garde une copie pour fonctionner hors ligne. Elle est effacée quand vous vous déconnectez.',
    },
    addressBook: {
      title: 'Votre répertoire',
      body: 'Keyfolk ne le lit que lors d’un import, avec votre autorisation, et ne le modifie jamais. Seules les personnes cochées sont enregistrées, avec leur nom, leur numéro, leur e-mail et leur anniversaire.',
    },
    messages: {
      title: 'Messages et campagnes',
      body: 'Les messages WhatsApp, les appels et les e-mails individuels s’ouvrent dans vos propres applications, qui reçoivent le numéro ou l’adresse et le texte préparé. Keyfolk ne peut pas lire vos conversations.\nLe coach et les brouillons reposent sur les règles et les modèles de Keyfolk. Aucun service d’IA externe ne reçoit vos données.\nLes campagnes passent par un serveur de messagerie, à raison d’un message par personne, avec un lien de désinscription. Une désinscription est conservée même si vous supprimez le contact.',
    },
    referrals: {
      title: 'Parrainage',
      body: 'Si vous vous inscrivez avec un code, la personne qui vous l’a donné voit votre prénom, votre initiale, la date de votre inscription et celle de votre premier abonnement, et rien d’autre.',
    },
    crashReports: {
      title: 'Rapports de plantage',
      body: 'Ils sont désactivés sans votre accord, et vous pouvez changer d’avis dans les réglages. Ils sont envoyés à Firebase Crashlytics, un service de Google qui peut les traiter hors d’Europe. Ils contiennent des détails techniques et l’identifiant de votre compte, sans aucune donnée de vos contacts.',
    },
    rights: {
      title: 'Vos droits',
      body: 'Le RGPD vous permet de consulter, de rectifier, de récupérer et d’effacer vos données. Vous pouvez modifier vos fiches dans l’application et tout exporter en un fichier depuis l’onglet Plus. Vous pouvez aussi saisir votre autorité de protection des données, la CNIL en France.',
    },
    deletion: {
      title: 'Suppression du compte',
      body: 'Vos données sont conservées jusqu’à ce que vous les supprimiez. Supprimer votre compte ferme aussitôt toutes vos sessions, bloque la connexion, arrête les campagnes en attente et efface les données de Keyfolk de votre téléphone.\nVos données sont effacées de la base après 7 jours, et des sauvegardes sous 30 jours.',
    },
  },
  terms: {
    title: 'Conditions d’utilisation',
    summary: {
      title: 'Keyfolk, en clair',
      body: 'Keyfolk aide les agents immobiliers indépendants à entretenir leur réseau. Voici ce qui est inclus, et ce qui relève de vous.',
    },
    plans: {
      title: 'Essai et offres',
      body: 'Chaque compte commence par {{trialDays}} jours de Pro, sans rien payer. L’offre gratuite comprend ensuite {{contactLimit}} contacts et leurs relances.\nPro lève cette limite et ajoute le pipeline, la pige, les acquéreurs, le simulateur, les statistiques et le coach, avec {{aiUseLimit}} brouillons IA et {{emailLimit}} e-mails de campagne par mois. L’offre Illimité supprime ces deux plafonds mensuels.\nLes offres payantes sont mensuelles ou annuelles. Le prix est affiché avant l’achat.',
    },
    planEnd: {
      title: 'À la fin d’une offre',
      body: 'Rien n’est supprimé. Vos contacts restent modifiables et les modules Pro passent en lecture seule. Vous pouvez ajouter un contact tant que vous en avez moins de {{contactLimit}}.',
    },
    referrals: {
      title: 'Parrainage',
      body: 'Une personne qui crée un compte avec votre code bénéficie de {{referredTrialDays}} jours d’essai. Son premier achat vous offre un mois de Pro, une seule fois par personne. Vous ne pouvez pas vous parrainer vous-même.',
    },
    contacts: {
      title: 'Les personnes contactées',
      body: 'Vous choisissez qui ajouter et quoi envoyer : il vous revient donc d’obtenir leur accord quand la loi l’exige. Avant une campagne, vous confirmez que ses destinataires ont accepté de recevoir vos messages.\nDès que vous enregistrez le refus d’une personne, Keyfolk arrête les tâches, les suggestions et les campagnes qui la concernent.',
    },
    suggestions: {
      title: 'Suggestions et chiffres',
      body: 'Les brouillons, les scores, les rapprochements et les simulations découlent de ce que vous saisissez. Ce sont des aides, et non un conseil juridique ou une promesse de ventes. Relisez un brouillon avant de l’envoyer.',
    },
    offline: {
      title: 'Hors ligne',
      body: 'Une modification faite hors ligne n’existe que sur votre téléphone jusqu’à sa synchronisation. L’IA, les campagnes et les achats nécessitent une connexion.',
    },
    leaving: {
      title: 'Quitter Keyfolk',
      body: 'Quelle que soit votre offre, vous pouvez à tout moment exporter vos données et supprimer votre compte depuis l’application.',
    },
  },
};
