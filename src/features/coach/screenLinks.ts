import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/colors';
import type { CoachTitle, SetupTitle } from '@domain/coach';

/** Where a suggestion without a contact leads. */
export interface ScreenLink {
  title: SetupTitle | 'coach.findProspect';
  route: string;
  icon: IconName;
  tone: Tone;
}

const SCREEN_LINKS: ScreenLink[] = [
  { title: 'coach.setupContacts', route: '/import', icon: 'people', tone: 'emerald' },
  { title: 'coach.setupProperty', route: '/properties/new', icon: 'home', tone: 'violet' },
  { title: 'coach.setupBuyer', route: '/buyers/new', icon: 'key', tone: 'sky' },
  { title: 'coach.setupLead', route: '/leads/new', icon: 'megaphone', tone: 'amber' },
  { title: 'coach.findProspect', route: '/leads/new', icon: 'trending-up', tone: 'orange' },
];

export function findScreenLink(title: CoachTitle): ScreenLink | undefined {
  return SCREEN_LINKS.find((link) => link.title === title);
}
