import { t } from 'i18next';
import { confirmAction } from '@/components/sheets/confirmAction';
import { openMenu } from '@/components/sheets/openMenu';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { FOLLOW_UP_DAYS } from '@domain/pipeline';
import { STAGES, type Property, type Stage } from '@domain/records';
import { STAGE_ICONS, STAGE_TONES } from '../appearance';
import { openSaleSheet } from '../components/SaleSheet';

function getStageCaption(stage: Stage): string {
  const dayCount = FOLLOW_UP_DAYS[stage];
  if (dayCount !== null) return t('pipeline.move.openCaption', { dayCount });
  return t(stage === 'sold' ? 'pipeline.move.soldCaption' : 'pipeline.move.lostCaption');
}

function confirmSaleReversal(stageLabel: string): Promise<boolean> {
  return confirmAction({
    title: t('pipeline.move.revertSaleTitle'),
    message: t('pipeline.move.revertSaleMessage'),
    confirmLabel: t('pipeline.move.revertSale', { stage: stageLabel }),
    cancelLabel: t('pipeline.move.keepSale'),
    isDestructive: true,
  });
}

/** Returns `openStageMenu`, which asks for a stage and moves the property to it. */
export function useMoveStage(): (property: Property) => Promise<void> {
  const submitMutations = useSubmitMutations();

  async function moveProperty(property: Property, stage: Stage): Promise<void> {
    if (stage === 'sold') return openSaleSheet(property);
    if (stage === property.stage) return;
    const stageLabel = t(`terms.stage.${stage}`);
    if (property.stage === 'sold' && !(await confirmSaleReversal(stageLabel))) return;
    await submitMutations([{ type: 'property.changeStage', input: { id: property.id, stage } }], {
      undoMessage: t('pipeline.move.toast', { title: property.title, stage: stageLabel }),
    });
  }

  return (property) =>
    openMenu({
      title: t('pipeline.move.action'),
      subtitle: property.title,
      items: STAGES.map((stage) => ({
        label: t(`terms.stage.${stage}`),
        caption: getStageCaption(stage),
        icon: STAGE_ICONS[stage],
        tone: STAGE_TONES[stage],
        isSelected: stage === property.stage,
        onSelect: () => moveProperty(property, stage),
      })),
    });
}
