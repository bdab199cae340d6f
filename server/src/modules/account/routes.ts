import { Router } from 'express';
import type { Dependencies } from '../../dependencies.ts';

export function createAccountRouter(dependencies: Dependencies): Router {
  void dependencies;
  return Router();
}
