import type { AxiosInstance } from 'axios';
import type { ApiSchema } from '@/api/types';

export type Campaign = ApiSchema<'Campaign'>;
export type CampaignContent = ApiSchema<'CampaignContent'>;
export type CampaignDetail = ApiSchema<'CampaignDetail'>;
export type CampaignRecipient = ApiSchema<'CampaignRecipient'>;

export async function fetchCampaigns(httpClient: AxiosInstance): Promise<Campaign[]> {
  return (await httpClient.get<ApiSchema<'CampaignList'>>('/campaigns')).data.campaigns;
}

export async function fetchCampaign(httpClient: AxiosInstance, id: string): Promise<CampaignDetail> {
  return (await httpClient.get<CampaignDetail>(`/campaigns/${encodeURIComponent(id)}`)).data;
}

export async function fetchUnsubscribedEmails(httpClient: AxiosInstance): Promise<string[]> {
  return (await httpClient.get<ApiSchema<'UnsubscribedEmails'>>('/unsubscribed-emails')).data.emails;
}

export async function putDraft(
  httpClient: AxiosInstance,
  id: string,
  content: CampaignContent,
): Promise<void> {
  await httpClient.put(`/campaigns/${id}`, content);
}

export async function deleteDraft(httpClient: AxiosInstance, id: string): Promise<void> {
  await httpClient.delete(`/campaigns/${id}`);
}

export async function postCampaign(
  httpClient: AxiosInstance,
  request: ApiSchema<'SendCampaignRequest'>,
): Promise<CampaignDetail> {
  return (await httpClient.post<CampaignDetail>('/campaigns', request)).data;
}

export async function postRetry(httpClient: AxiosInstance, id: string): Promise<CampaignDetail> {
  return (await httpClient.post<CampaignDetail>(`/campaigns/${id}/retry`)).data;
}
