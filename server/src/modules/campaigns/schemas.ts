import type { ApiPath } from '../../http/openApiContent.ts';

export const campaignsPaths: ApiPath[] = [];
