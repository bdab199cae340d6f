import { Router } from 'express';
import type { Dependencies } from '../../dependencies.ts';

export function createCampaignsRouter(dependencies: Dependencies): Router {
  void dependencies;
  return Router();
}
