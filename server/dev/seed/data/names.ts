export const FIRST_NAMES =
  `Adèle Adrien Agathe Alexandre Alice Amélie Amine Anaïs Arnaud Aurélie Baptiste Benoît
  Bruno Capucine Caroline Cédric Céline Charlotte Chloé Christophe Clément Damien Delphine Denis Diane Édouard
  Émilie Emma Étienne Fabien Fanny Farid Fatou Florence François Gaëlle Grégoire Guillaume Hélène Ibrahim Jeanne
  Jérôme Joséphine Justine Laure Laurent Leïla Loïc Louise Maëlle Manon Margaux Mathieu Maxime Mehdi Mélanie
  Myriam Nicolas Noémie Océane Pascal Pauline Quentin Rachid Raphaël Rémi Sabine Salomé Samir Sébastien Simon
  Solène Sonia Stéphane Sylvie Théo Thibault Valérie Victor Vincent Xavier Yann Zoé`.split(/\s+/);

export const LAST_NAMES =
  `Adam Allard Amrani Arnoux Bailly Barbier Baron Belkacem Besson Bonnet Bouchard Boulanger
  Bourgeois Boyer Breton Brunet Caron Carpentier Chevalier Chauvin Colin Collet Cordier Coulibaly Courtois
  Delmas Deschamps Diallo Dubois Dufour Dumas Dupuis Duval Fabre Fernandez Ferreira Fleury Forestier Fournier
  Gaillard Garcia Gauthier Germain Giraud Gomez Guérin Guichard Guyot Hamon Hoarau Hubert Huet Jacquet Joly
  Joubert Klein Lacroix Langlois Laporte Lebrun Leclerc Lecœur Lefèvre Legrand Lemaire Lemoine Leroux Lopez
  Maillard Mallet Mansouri Marchal Martinez Masson Ménard Meunier Meyer Michaud Millet Monnier Moulin Muller
  Navarro Ndiaye Noël Pasquier Pelletier Pereira Perrot Picard Pichon Poirier Poulain Prévost Raynaud Rey
  Rivière Robin Rocher Rolland Rossi Rousseau Royer Sanchez Sauvage Schmitt Tanguy Tessier Texier Traoré
  Vaillant Vallet Verdier Vidal Voisin Weber Ziani`.split(/\s+/);
