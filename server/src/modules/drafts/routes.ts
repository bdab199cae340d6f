import { Router } from 'express';
import type { Dependencies } from '../../dependencies.ts';

export function createDraftsRouter(dependencies: Dependencies): Router {
  void dependencies;
  return Router();
}
