import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { HeroCard } from '@/components/Hero';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useSessionState } from '@/session/useSession';

interface LegalSection {
  icon: IconName;
  title: string;
  /** One paragraph on each line. */
  body: string;
}

interface LegalPageProps {
  title: string;
  summary: LegalSection;
  sections: readonly LegalSection[];
}

function SectionCard({ icon, title, body }: LegalSection): ReactNode {
  return (
    <Card gap={10}>
      <Row gap={10}>
        <IconTile icon={icon} tone="emerald" size={32} />
        <Text role="heading" variant="heading" flex={1}>
          {title}
        </Text>
      </Row>
      {body.split('\n').map((paragraph) => (
        <Text key={paragraph} selectable color="secondary" style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

export function LegalPage({ title, summary, sections }: LegalPageProps): ReactNode {
  const isSignedIn = useSessionState().status === 'signedIn';

  function leavePage(): void {
    if (router.canGoBack()) router.back();
    else router.replace(isSignedIn ? '/' : '/sign-in');
  }

  return (
    <Screen header={<Header title={title} onBack={leavePage} />}>
      <HeroCard>
        <Icon name={summary.icon} size={28} color="heroGraphic" />
        <Text role="heading" variant="title" color="onHero">
          {summary.title}
        </Text>
        <Text color="heroCaption" style={styles.paragraph}>
          {summary.body}
        </Text>
      </HeroCard>
      {sections.map((section) => (
        <SectionCard key={section.title} {...section} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ paragraph: { lineHeight: 22 } });
