import type { AxiosInstance } from 'axios';
import type { ApiSchema } from '@/api/types';

export async function postReceipt(httpClient: AxiosInstance, receipt: string): Promise<ApiSchema<'Profile'>> {
  const request: ApiSchema<'ReceiptRequest'> = { receipt };
  return (await httpClient.post<ApiSchema<'ReceiptResponse'>>('/billing/receipt', request)).data.profile;
}
