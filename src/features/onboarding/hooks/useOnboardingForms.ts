import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { createAmountSchema, nameSchema } from '@/components/forms/fieldSchemas';
import { useFormatters } from '@/i18n/formatters';
import type { Profile } from '@domain/records';

const nameFormSchema = z.object({ displayName: nameSchema });
export const targetsFormSchema = z.object({
  yearlyTarget: createAmountSchema(),
  avgCommission: createAmountSchema(),
});

export type NameValues = z.output<typeof nameFormSchema>;
export type TargetValues = z.output<typeof targetsFormSchema>;
export type NameForm = UseFormReturn<NameValues>;
export type TargetsForm = UseFormReturn<z.input<typeof targetsFormSchema>, unknown, TargetValues>;

/** The forms outlive their steps, so that going back keeps what was typed. */
export function useOnboardingForms(profile: Profile): { nameForm: NameForm; targetsForm: TargetsForm } {
  const { formatNumber } = useFormatters();
  const nameForm = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { displayName: profile.displayName },
  });
  const targetsForm = useForm({
    resolver: zodResolver(targetsFormSchema),
    defaultValues: {
      yearlyTarget: formatNumber(profile.yearlyTarget),
      avgCommission: formatNumber(profile.avgCommission),
    },
  });
  return { nameForm, targetsForm };
}
