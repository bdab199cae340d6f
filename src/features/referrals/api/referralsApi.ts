import type { AxiosInstance } from 'axios';
import type { ApiSchema } from '@/api/types';

export type Referral = ApiSchema<'Referral'>;

export async function fetchReferrals(httpClient: AxiosInstance): Promise<Referral[]> {
  return (await httpClient.get<ApiSchema<'ReferralList'>>('/referrals')).data.referrals;
}
