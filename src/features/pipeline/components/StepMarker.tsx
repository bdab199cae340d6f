import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TIMELINE_MARKER_SIZE } from '@/components/Timeline';
import { RADII } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import type { Task } from '@domain/records';
import { PROSPECTING_STEPS } from '@domain/sequences';
import { POST_SALE_STEP_ICONS } from '../appearance';
import { isPostSaleStepTitle } from '../sequenceSteps';

const TILE_PROPS = { shape: 'round', size: TIMELINE_MARKER_SIZE } as const;

interface StepMarkerProps {
  step: Pick<Task, 'title' | 'status'>;
  isCurrent?: boolean;
}

/** A pending post-sale step shows its icon, and a pending prospecting step its day. */
export function StepMarker({ step, isCurrent }: StepMarkerProps): ReactNode {
  const { tones } = useTheme();
  if (step.status === 'done') return <IconTile icon="checkmark" tone="emerald" {...TILE_PROPS} />;
  if (step.status === 'skipped') return <IconTile icon="remove" {...TILE_PROPS} />;
  if (isPostSaleStepTitle(step.title))
    return <IconTile {...POST_SALE_STEP_ICONS[step.title]} {...TILE_PROPS} />;
  const tone = isCurrent ? 'amber' : 'slate';
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles.marker, { backgroundColor: tones[tone].fill }]}
    >
      <Text variant="badge" color={tone} allowFontScaling={false}>
        {PROSPECTING_STEPS.find(({ title }) => title === step.title)?.day}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: { width: TIMELINE_MARKER_SIZE, height: TIMELINE_MARKER_SIZE, borderRadius: RADII.round },
});
